import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret } from 'firebase-functions/params';

import { createInvoiceBillingService } from './billing/createInvoiceBillingService';
import { parseConfig } from './config';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './platform/createSmtpMailer';
import type { Dependencies } from './platform/dependencies';

function createDependencies(): Dependencies {
  const config = parseConfig(process.env);
  const app = initializeApp();
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    timeProvider: { getNow: () => Promise.resolve(Date.now()) },
    mailer,
    pushSender: null,
    billingService: createInvoiceBillingService({
      mailer,
      billingEmail: config.BILLING_EMAIL,
      manageUrl: config.BILLING_MANAGE_URL,
    }),
    linkConfig: {
      baseUrl: config.LINK_BASE_URL,
      appleTeamId: config.APPLE_TEAM_ID,
      androidCertificateFingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
      appStoreUrl: config.APP_STORE_URL,
      playStoreUrl: config.PLAY_STORE_URL,
    },
  };
}

let dependencies: Dependencies;

setGlobalOptions({ secrets: [defineSecret('SMTP_URL')] });
// Validates the configuration before an instance runs its first handler, but not during deployment.
onInit(() => {
  dependencies = createDependencies();
});

export default createFunctions(() => dependencies);
