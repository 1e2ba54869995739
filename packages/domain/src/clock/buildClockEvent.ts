import type { AssignedShift } from '../shifts/shift';
import { calculateDistanceM } from '../sites/distance';
import type { Geofence } from '../sites/site';
import {
  calculateEventHash,
  INITIAL_PREV_HASH,
  type ChainHead,
  type ClockDevice,
  type ClockEvent,
  type ClockEventFields,
  type ClockLocation,
} from './clockEvent';

/** What the phone reports with a clock-in or clock-out. */
export interface DeviceReading {
  deviceTime: number;
  location: ClockLocation | null;
  device: ClockDevice;
}

export interface ClockEventDraft {
  type: ClockEvent['type'];
  shift: AssignedShift;
  geofence: Geofence;
  /** Null for an automatic clock-out. */
  reading: DeviceReading | null;
}

const NULL_LOCATION = { lat: null, lng: null, accuracyM: null, isMocked: null };
const NULL_DEVICE = { deviceId: null, deviceModel: null, osVersion: null, appVersion: null };

export function getClockEventId(shiftId: string, type: ClockEvent['type']): string {
  return `${shiftId}_${type}`;
}

/** Returns the hashed event that follows `head`, which is undefined for an empty chain. */
export function buildClockEvent(
  { type, shift, geofence, reading }: ClockEventDraft,
  head: ChainHead | undefined,
  now: number,
): ClockEvent {
  const location = reading?.location ?? null;
  const prevHash = head?.hash ?? INITIAL_PREV_HASH;
  const fields: ClockEventFields = {
    id: getClockEventId(shift.id, type),
    agencyId: shift.agencyId,
    shiftId: shift.id,
    staffUserId: shift.staffUserId,
    sequence: (head?.sequence ?? 0) + 1,
    type,
    source: reading === null ? 'auto' : 'device',
    serverTime: reading === null ? shift.endAt : now,
    recordedAt: now,
    deviceTime: reading?.deviceTime ?? null,
    ...(location ?? NULL_LOCATION),
    distanceM: location && calculateDistanceM(geofence, location),
    geofence: { lat: geofence.lat, lng: geofence.lng, radiusM: geofence.radiusM },
    ...(reading?.device ?? NULL_DEVICE),
  };
  return { ...fields, prevHash, hash: calculateEventHash(prevHash, fields) };
}

/** Returns the head of the chain whose last event is `event`. */
export function buildChainHead(event: ClockEvent): ChainHead {
  const { staffUserId, sequence, hash, type, shiftId } = event;
  return { staffUserId, sequence, hash, activeShiftId: type === 'in' ? shiftId : null };
}
