import { createFirebaseClient } from '@dutymark/mobile/src/data/createFirebaseClient';
import type { Services } from '@dutymark/mobile/src/services/services';
import { omit } from 'es-toolkit';
import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from '../../connectToEmulators';
import { LOOPBACK_HOST } from '../../environment';
import { createFakeServices } from '../../fakes/phone/createFakeServices';
import { createPhoneStore, type PhoneState, type PhoneStore } from '../../fakes/phone/phoneState';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewMap } from './PreviewMap';

export interface PhoneControls {
  store: PhoneStore;
  signIn(email: string, password: string): Promise<void>;
}

declare global {
  interface Window {
    /** The interface that the panel and the acceptance tests use. */
    devPhone?: PhoneControls;
  }
}

const STATE_STORAGE_KEY = 'devPhoneState';

// The state outlives a page reload, so a reload acts as an app restart on the same phone.
const storedState = JSON.parse(
  sessionStorage.getItem(STATE_STORAGE_KEY) ?? '{}',
) as Partial<PhoneState>;
const store = createPhoneStore(storedState);
window.addEventListener('pagehide', () => {
  const state = omit(store.getState(), ['locationWatchCount', 'sharedFiles']);
  sessionStorage.setItem(STATE_STORAGE_KEY, JSON.stringify(state));
});

const firebase = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence);
connectToEmulators(firebase, LOOPBACK_HOST);

window.devPhone = {
  store,
  async signIn(email, password) {
    await signInWithEmailAndPassword(firebase.auth, email, password);
  },
};

export const previewServices: Services = {
  ...createFakeServices(store, firebase),
  storage: {
    getItem: (key) => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
  },
  SiteMap: PreviewMap,
  dateTimePicker: { presentation: 'inline', Picker: PreviewDateTimePicker },
};
