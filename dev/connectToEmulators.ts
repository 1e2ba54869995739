import type { FirebaseClient } from '@dutymark/mobile/src/services/services';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { PORTS, PROJECT_ID } from './environment';

export const EMULATOR_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo' };

export function connectToEmulators(
  { auth, firestore, functions }: FirebaseClient,
  host: string,
): void {
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  lite.connectFirestoreEmulator(lite.getFirestore(firestore.app), host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
}
