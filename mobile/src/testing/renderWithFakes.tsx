import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from '../../../dev/connectToEmulators';
import { LOOPBACK_HOST } from '../../../dev/environment';
import { createFakeServices } from '../../../dev/fakes/phone/createFakeServices';
import { createPhoneStore } from '../../../dev/fakes/phone/phoneState';
import { createFirebaseClient } from '../data/createFirebaseClient';
import { dateTimePickerService } from '../services/native/dateTimePickerService';
import { GeofenceDiagram } from '../services/native/GeofenceDiagram';
import { ServicesContext } from '../services/ServicesContext';
import { SheetHost } from '../ui/SheetHost';
import { createMemoryStorage } from './createMemoryStorage';
import { renderWithTextCheck } from './renderWithTextCheck';

configure({ asyncUtilTimeout: 30_000 });

// React Query's five-minute garbage collection timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
});

afterEach(async () => {
  await cleanupAsync();
  await Promise.all(getApps().map(deleteApp));
});

/** Renders the result of `createElement(services)` and returns the fake phone's store. */
export function renderWithFakes(createElement, phoneState = {}) {
  // A sheet warns that its scroll view has no native handle, which no view has in Jest.
  jest.spyOn(console, 'warn').mockImplementation();
  const phone = createPhoneStore(phoneState);
  const persistence = getReactNativePersistence(createMemoryStorage());
  const firebase = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, persistence);
  connectToEmulators(firebase, LOOPBACK_HOST);
  const services = {
    ...createFakeServices(phone, firebase),
    storage: createMemoryStorage(),
    SiteMap: GeofenceDiagram,
    dateTimePicker: dateTimePickerService,
  };
  renderWithTextCheck(createElement(services));
  return phone;
}

/** Renders `element` under the providers that `App` gives to the ui kit. */
export function renderComponent(element) {
  return renderWithFakes((services) => (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SheetHost>{element}</SheetHost>
      </GestureHandlerRootView>
    </ServicesContext>
  ));
}
