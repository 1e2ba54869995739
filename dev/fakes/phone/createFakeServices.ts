import type { FirebaseClient, Services } from '@dutymark/mobile/src/services/services';
import { noop } from 'es-toolkit';

import { fakeAddressSearch } from './fakeAddressSearch';
import { createFakeLocationService } from './fakeLocationService';
import { createFakePushService } from './fakePushService';
import { appendOutput, type PhoneStore } from './phoneState';

/** Returns the fakes that the preview and the screen tests share; each adds storage and views. */
export function createFakeServices(
  phone: PhoneStore,
  firebase: FirebaseClient,
): Omit<Services, 'storage' | 'SiteMap' | 'dateTimePicker'> {
  function takeIncomingUrl(): string | null {
    const { incomingUrl } = phone.getState();
    phone.setState({ incomingUrl: null });
    return incomingUrl;
  }

  return {
    firebase,
    addressSearch: fakeAddressSearch,
    location: createFakeLocationService(phone),
    push: createFakePushService(phone, firebase.functions),
    device: {
      getDeviceInfo: () =>
        Promise.resolve({
          deviceId: 'fake-device',
          deviceModel: 'Pixel 8',
          osVersion: 'Android 15',
          appVersion: '1.0.0',
        }),
      getTimezone: () => phone.getState().timezone,
      is24HourClock: () => phone.getState().is24HourClock,
      hideSplashScreen: noop,
    },
    connectivity: {
      subscribe: (listener) =>
        phone.subscribe((state) => state.isOnline, listener, { fireImmediately: true }),
    },
    share: {
      shareText: ({ message }) => appendOutput(phone, 'sharedTexts', message),
      shareCsv: (file) => appendOutput(phone, 'sharedFiles', file),
    },
    haptics: { playEffect: (effect) => void appendOutput(phone, 'hapticEffects', effect) },
    links: {
      getInitialUrl: () => Promise.resolve(takeIncomingUrl()),
      subscribe: (listener) =>
        phone.subscribe(
          (state) => state.incomingUrl,
          (url) => {
            if (url !== null) {
              takeIncomingUrl();
              listener(url);
            }
          },
        ),
      openUrl: (url) => appendOutput(phone, 'openedUrls', url),
      openDirections: ({ lat, lng }) => appendOutput(phone, 'openedUrls', `geo:${lat},${lng}`),
    },
  };
}
