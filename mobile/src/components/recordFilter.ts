/** Selects shifts or timesheet lines. A null field matches every record. */
export interface RecordFilter {
  staffUserId: string | null;
  siteId: string | null;
}

export const EMPTY_FILTER: RecordFilter = { staffUserId: null, siteId: null };

export function filterRecords<Item extends RecordFilter>(
  records: Item[],
  { staffUserId, siteId }: RecordFilter,
): Item[] {
  return records.filter(
    (record) =>
      (staffUserId === null || record.staffUserId === staffUserId) &&
      (siteId === null || record.siteId === siteId),
  );
}
