import {
  formatDistance,
  isInsideGeofence,
  type ClockEvent,
  type Coordinates,
} from '@dutymark/domain';
import type { Tone } from '@dutymark/theme';
import { compact } from 'es-toolkit';

export function getEventCoordinates({ lat, lng }: ClockEvent): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function getEventStyle(event: ClockEvent): { label: string; tone: Tone } {
  if (event.type === 'in') {
    return { label: 'Clocked in', tone: 'success' };
  }
  if (event.source === 'auto') {
    return { label: 'Clocked out automatically', tone: 'warning' };
  }
  const coordinates = getEventCoordinates(event);
  if (coordinates !== null && !isInsideGeofence(event.geofence, coordinates)) {
    return { label: 'Clocked out off site', tone: 'warning' };
  }
  return { label: 'Clocked out', tone: 'neutral' };
}

/** Gives "96 m from site · ±8 m · Pixel 8". */
export function formatEventEvidence(event: ClockEvent): string {
  const { source, distanceM, accuracyM, isMocked, deviceModel } = event;
  if (source === 'auto') {
    return 'Set to the scheduled end';
  }
  return compact([
    distanceM === null ? 'No location' : `${formatDistance(distanceM)} from site`,
    accuracyM !== null && accuracyM > 0 && `±${formatDistance(accuracyM)}`,
    isMocked && 'simulated location',
    deviceModel,
  ]).join(' · ');
}
