export { changeTrialTier } from './changeTrialTier';
export { getManageUrl } from './getManageUrl';
export { refreshPlan } from './refreshPlan';
export { startSubscription } from './startSubscription';
