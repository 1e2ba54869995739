/**
 * Every write to a shift, timesheet line or membership must include `writtenAt`, because admins'
 * lists follow the latest writes by that field. It orders writes and is not a time of record, so it
 * is the system time of the write itself and not the `now` at which the call began.
 */
export function addWriteTime<const Fields extends object>(fields: Fields): Fields {
  return { ...fields, writtenAt: Date.now() };
}
