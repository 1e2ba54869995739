import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createFirebaseClient } from './data/createFirebaseClient';
import { coordinateSearch } from './services/coordinateSearch';
import { createConnectivityService } from './services/native/createConnectivityService';
import { createKeychainStorage } from './services/native/createKeychainStorage';
import { createLocationService } from './services/native/createLocationService';
import { createPushService } from './services/native/createPushService';
import { dateTimePickerService } from './services/native/dateTimePickerService';
import { deviceService } from './services/native/deviceService';
import { hapticsService } from './services/native/hapticsService';
import { linkService } from './services/native/linkService';
import { shareService } from './services/native/shareService';
import { SiteMap } from './services/native/SiteMap';
import type { Services } from './services/services';

/** Call once, at the top level of an entry point: it registers the background notification handler. */
export function createNativeServices(firebaseOptions: FirebaseOptions): Services {
  const storage = createAsyncStorage('dutymark');
  const persistence = getReactNativePersistence(createKeychainStorage(storage));
  return {
    firebase: createFirebaseClient(firebaseOptions, persistence),
    storage,
    device: deviceService,
    connectivity: createConnectivityService(),
    location: createLocationService(),
    push: createPushService(storage),
    share: shareService,
    haptics: hapticsService,
    links: linkService,
    addressSearch: coordinateSearch,
    SiteMap,
    dateTimePicker: dateTimePickerService,
  };
}
