export { acceptInvite } from './acceptInvite';
export { deleteAccount } from './deleteAccount';
export { getInvite } from './getInvite';
export { getServerTime } from './getServerTime';
export { redeemSignInLink } from './redeemSignInLink';
export { registerAgency } from './registerAgency';
export { releasePushToken } from './releasePushToken';
export { requestSignInLink } from './requestSignInLink';
