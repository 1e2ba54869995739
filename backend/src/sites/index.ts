export { archiveSite } from './archiveSite';
export { restoreSite } from './restoreSite';
export { saveSite } from './saveSite';
