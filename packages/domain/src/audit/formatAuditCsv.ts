import { flattenObject } from 'es-toolkit';
import moment from 'moment-timezone';

import type { ClockEvent } from '../clock/clockEvent';
import { formatCsv, type CsvCell } from '../timesheets/formatCsv';

/** Every stored field of an event. docs/audit-format.md describes the file. */
const FIELD_COLUMNS = [
  'type',
  'source',
  'distanceM',
  'accuracyM',
  'isMocked',
  'lat',
  'lng',
  'geofence.lat',
  'geofence.lng',
  'geofence.radiusM',
  'deviceModel',
  'osVersion',
  'appVersion',
  'deviceId',
  'serverTime',
  'recordedAt',
  'deviceTime',
  'id',
  'agencyId',
  'shiftId',
  'staffUserId',
  'sequence',
  'prevHash',
  'hash',
];

type FieldValue = string | number | boolean | null;

interface AuditLogEntry {
  event: ClockEvent;
  staffName: string | null;
  siteName: string | null;
}

/**
 * An empty cell is null, and a reader removes one leading apostrophe from a text cell.
 * `formatCsv` adds the apostrophe to formula-like text; this adds it in the two other cases.
 */
function encodeField(value: FieldValue): CsvCell {
  if (typeof value === 'string') {
    return value === '' || value.startsWith("'") ? `'${value}` : value;
  }
  return typeof value === 'boolean' ? String(value) : value;
}

export function formatAuditCsv(entries: AuditLogEntry[], timezone: string): string {
  const rows = entries.map(({ event, staffName, siteName }) => {
    const fields: Record<string, FieldValue> = flattenObject(event);
    return [
      staffName,
      siteName,
      moment.tz(event.serverTime, timezone).format('YYYY-MM-DD HH:mm:ss'),
      ...FIELD_COLUMNS.map((column) => encodeField(fields[column] ?? null)),
    ];
  });
  return formatCsv(['Staff', 'Site', 'Local time', ...FIELD_COLUMNS], rows);
}
