export { exportAuditLog } from './exportAuditLog';
export { verifyAuditChain } from './verifyAuditChain';
