import '../setEmulatorVariables';

import { createSmtpMailer } from '@dutymark/backend/src/platform/createSmtpMailer';
import type { Dependencies } from '@dutymark/backend/src/platform/dependencies';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { FUNCTIONS_URL, LOOPBACK_HOST, PORTS, PREVIEW_URL, PROJECT_ID } from '../environment';
import { createFakeBillingService } from '../fakes/server/fakeBillingService';
import { createFakePushSender } from '../fakes/server/fakePushSender';
import { createSettableTimeProvider } from '../fakes/server/settableTimeProvider';

const app = initializeApp({ projectId: PROJECT_ID });
const firestore = getFirestore(app);

// Each emulated function can run in its own process, so the fakes keep their state in Firestore.
export const devDependencies = {
  firestore,
  auth: getAuth(app),
  timeProvider: createSettableTimeProvider(firestore),
  mailer: createSmtpMailer(
    `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    'Dutymark <hello@dutymark.test>',
  ),
  pushSender: createFakePushSender(firestore),
  billingService: createFakeBillingService(firestore),
  linkConfig: {
    baseUrl: `${FUNCTIONS_URL}/serveLinkPage`,
    appleTeamId: 'DEVTEAM000',
    androidCertificateFingerprints: ['00:00'],
    appStoreUrl: PREVIEW_URL,
    playStoreUrl: PREVIEW_URL,
  },
} satisfies Dependencies;
