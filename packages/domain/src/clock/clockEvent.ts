import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import canonicalize from 'canonicalize';

import type { Coordinates, Geofence } from '../sites/site';

export const INITIAL_PREV_HASH = '0'.repeat(64);

export interface ClockLocation extends Coordinates {
  accuracyM: number;
  isMocked: boolean;
}

export interface ClockDevice {
  deviceId: string;
  deviceModel: string;
  osVersion: string;
  appVersion: string;
}

/** The hashed fields. Location fields are null without a fix; device fields when `source` is `auto`. */
export interface ClockEventFields {
  /** `${shiftId}_${type}` */
  id: string;
  agencyId: string;
  shiftId: string;
  staffUserId: string;
  /** Index in the worker's chain, from 1. */
  sequence: number;
  type: 'in' | 'out';
  source: 'device' | 'auto';
  /** The time of record. For `source: 'auto'` it is the shift's `endAt`. */
  serverTime: number;
  /** When the server wrote the event. */
  recordedAt: number;
  deviceTime: number | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  isMocked: boolean | null;
  /** The site's geofence at `recordedAt`. */
  geofence: Geofence;
  deviceId: string | null;
  deviceModel: string | null;
  osVersion: string | null;
  appVersion: string | null;
}

export interface ClockEvent extends ClockEventFields {
  prevHash: string;
  hash: string;
}

/** The last event of one worker's chain in one agency. The document id is `staffUserId`. */
export interface ChainHead {
  staffUserId: string;
  sequence: number;
  hash: string;
  /** The shift that the worker is clocked in to. */
  activeShiftId: string | null;
}

/** Returns the lower-case hex SHA-256 of `prevHash` followed by the RFC 8785 JSON of `fields`. */
export function calculateEventHash(prevHash: string, fields: ClockEventFields): string {
  return bytesToHex(sha256(prevHash + String(canonicalize(fields))));
}
