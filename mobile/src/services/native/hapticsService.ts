import { trigger } from 'react-native-haptic-feedback';

import type { HapticsService } from '../services';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const hapticsService: HapticsService = {
  playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]),
};
