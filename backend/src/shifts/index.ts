export { cancelShift } from './cancelShift';
export { claimShift } from './claimShift';
export { copyWeek } from './copyWeek';
export { createShifts } from './createShifts';
export { reportAbsence } from './reportAbsence';
export { updateShift } from './updateShift';
export { withdrawAbsence } from './withdrawAbsence';
