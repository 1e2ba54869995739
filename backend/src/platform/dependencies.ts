import type { PushPayload } from '@dutymark/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { BillingService } from '../billing/billingService';

export interface TimeProvider {
  getNow(): Promise<number>;
}

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

export interface PushSender {
  send(token: string, payload: PushPayload): Promise<void>;
}

export interface LinkConfig {
  /** URL at which `serveLinkPage` is reachable, without a trailing slash. */
  baseUrl: string;
  appleTeamId: string;
  androidCertificateFingerprints: string[];
  appStoreUrl: string;
  playStoreUrl: string;
}

/** The services that an entry point passes to `createFunctions`. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  timeProvider: TimeProvider;
  mailer: Mailer;
  /** Null while no push vendor is configured. */
  pushSender: PushSender | null;
  billingService: BillingService;
  linkConfig: LinkConfig;
}
