import { NativeModules } from 'react-native';

import { hapticsService } from './hapticsService';

jest.mock('react-native-haptic-feedback', () => {
  jest.requireActual('react-native').NativeModules.RNHapticFeedback = { trigger: jest.fn() };
  return jest.requireActual('react-native-haptic-feedback');
});

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s, subject to the system setting', (effect, expectedType) => {
  hapticsService.playEffect(effect);

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    expectedType,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
