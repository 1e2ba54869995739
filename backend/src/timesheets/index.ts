export { addAdjustment } from './addAdjustment';
export { approveTimesheetLines } from './approveTimesheetLines';
export { createCorrectionLine } from './createCorrectionLine';
export { createTimeRequest } from './createTimeRequest';
export { exportPayrollSummary } from './exportPayrollSummary';
export { exportSiteSummary } from './exportSiteSummary';
export { exportTimesheet } from './exportTimesheet';
export { resolveTimeRequest } from './resolveTimeRequest';
