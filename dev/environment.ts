export const PROJECT_ID = 'demo-dutymark';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulator ports are also in firebase.dev.json. */
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, smtp: 2525, preview: 5173 };

export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
export const AUTH_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}`;
export const FIRESTORE_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}`;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;

/** Points the Admin SDK at the emulators and keeps it and the Firebase CLI on loopback. */
export const EMULATOR_VARIABLES = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};
