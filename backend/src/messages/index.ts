export { sendMessage } from './sendMessage';
export { setAlertEmail } from './setAlertEmail';
