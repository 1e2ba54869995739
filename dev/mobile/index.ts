import 'react-native-get-random-values';

import { createNativeServices } from '@dutymark/mobile/src/createNativeServices';
import { registerApp } from '@dutymark/mobile/src/registerApp';
import type { LocationService } from '@dutymark/mobile/src/services/locationService';
import { TurboModuleRegistry, type TurboModule } from 'react-native';
import DeviceInfo from 'react-native-device-info';

import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from '../connectToEmulators';
import { fakeAddressSearch } from '../fakes/phone/fakeAddressSearch';
import { createDevPushService } from './createDevPushService';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Returns the development computer's address as this phone or simulator reaches it. */
function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return new URL(sourceCode.getConstants().scriptURL).hostname;
}

/** A simulator can report its location as mocked, and the server refuses such a clock-in. */
function clearMockedFlag(location: LocationService): LocationService {
  return {
    ...location,
    watchPosition: (onFix, onError) =>
      location.watchPosition((fix) => onFix({ ...fix, isMocked: false }), onError),
  };
}

const services = createNativeServices(EMULATOR_FIREBASE_OPTIONS);
connectToEmulators(services.firebase, getMetroHost());

registerApp({
  ...services,
  addressSearch: fakeAddressSearch,
  location: DeviceInfo.isEmulatorSync() ? clearMockedFlag(services.location) : services.location,
  push: createDevPushService(services, `fake-push-token-${DeviceInfo.getUniqueIdSync()}`),
});
