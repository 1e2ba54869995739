import {
  formatCoordinates,
  formatDistance,
  formatDuration,
  formatLocalDate,
  formatTimeWithSeconds,
  getLocalDate,
  SECOND_MS,
  type ClockEvent,
  type TimeFormat,
} from '@dutymark/domain';

import { getEventCoordinates } from './clockEventText';

/** Display text by field label, by section title. Null means that the event has no such value. */
type EventRecord = Record<string, Record<string, string | null>>;

function formatNullable<Value>(value: Value | null, format: (value: Value) => string) {
  return value === null ? null : format(value);
}

function formatDrift(driftMs: number): string {
  const seconds = Math.round(Math.abs(driftMs) / SECOND_MS);
  if (seconds === 0) {
    return 'None';
  }
  const amount = seconds < 60 ? `${seconds}s` : formatDuration(Math.floor(seconds / 60));
  return `${amount} ${driftMs > 0 ? 'fast' : 'slow'}`;
}

export function formatEventRecord(event: ClockEvent, timeFormat: TimeFormat): EventRecord {
  const { serverTime, recordedAt, deviceTime, geofence } = event;

  function formatInstant(instant: number): string {
    const date = formatLocalDate(getLocalDate(instant, timeFormat.timezone), 'withYear');
    return `${date}, ${formatTimeWithSeconds(instant, timeFormat)}`;
  }

  return {
    Time: {
      'Server time': formatInstant(serverTime),
      Recorded: recordedAt === serverTime ? null : formatInstant(recordedAt),
      'Phone time': formatNullable(deviceTime, formatInstant),
      'Phone clock drift': formatNullable(deviceTime, (time) => formatDrift(time - recordedAt)),
    },
    Location: {
      'Phone location': formatNullable(getEventCoordinates(event), formatCoordinates) ?? 'None',
      Accuracy: formatNullable(event.accuracyM, (accuracyM) => `±${formatDistance(accuracyM)}`),
      'Distance from site': formatNullable(event.distanceM, formatDistance),
      'Reported as simulated': formatNullable(event.isMocked, (isMocked) =>
        isMocked ? 'Yes' : 'No',
      ),
      'Site location': formatCoordinates(geofence),
      'Site radius': formatDistance(geofence.radiusM),
    },
    Phone: {
      Model: event.deviceModel,
      System: event.osVersion,
      'App version': event.appVersion,
      'Device ID': event.deviceId,
    },
    Chain: {
      'Record number': String(event.sequence),
      Hash: event.hash,
      'Previous hash': event.prevHash,
    },
  };
}
