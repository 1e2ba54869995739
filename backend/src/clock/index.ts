export { addNote } from './addNote';
export { clockIn } from './clockIn';
export { clockOut } from './clockOut';
export { createAttendanceReport } from './createAttendanceReport';
export { rejectAttendanceReport } from './rejectAttendanceReport';
