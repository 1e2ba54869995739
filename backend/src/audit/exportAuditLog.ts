import { formatAuditCsv, formatCsvFileName, getDayBounds, type Shift } from '@dutymark/domain';
import { chunk, compact, uniq } from 'es-toolkit';

import { readDocuments } from '../platform/documents';
import type { AgencyHandler, AgencyScope } from '../platform/handler';
import { readExportDocuments } from '../platform/readExportDocuments';
import { createRefusal } from '../platform/refusal';

const SHIFT_BATCH_SIZE = 1000;
// Cloud Functions limits a response to 32 MB. 50,000 typical rows take 29 MB.
const MAX_CSV_BYTE_COUNT = 31_000_000;

async function readShiftsById(
  { collections, firestore }: AgencyScope,
  shiftIds: string[],
): Promise<Map<string, Shift>> {
  const references = shiftIds.map((shiftId) => collections.shifts.doc(shiftId));
  const batches = await Promise.all(
    chunk(references, SHIFT_BATCH_SIZE).map((batch) => readDocuments<Shift[]>(firestore, batch)),
  );
  return new Map(compact(batches.flat()).map((shift) => [shift.id, shift]));
}

export const exportAuditLog: AgencyHandler<'exportAuditLog'> = async (
  { staffUserId, ...period },
  context,
) => {
  const { timezone } = context.agency;
  const periodQuery = context.collections.clockEvents
    .where('serverTime', '>=', getDayBounds(period.fromDate, timezone).startAt)
    .where('serverTime', '<', getDayBounds(period.toDate, timezone).endAt)
    .orderBy('serverTime')
    .orderBy('sequence');
  const events = await readExportDocuments(
    staffUserId ? periodQuery.where('staffUserId', '==', staffUserId) : periodQuery,
    period,
  );

  // An event stores no name, so the names come from its shift.
  const shiftsById = await readShiftsById(context, uniq(events.map(({ shiftId }) => shiftId)));
  const entries = events.map((event) => {
    const shift = shiftsById.get(event.shiftId);
    return { event, staffName: shift?.staffName ?? null, siteName: shift?.siteName ?? null };
  });
  const csv = formatAuditCsv(entries, timezone);
  if (Buffer.byteLength(csv) > MAX_CSV_BYTE_COUNT) {
    throw createRefusal('export_too_large', `The export exceeds ${MAX_CSV_BYTE_COUNT} bytes.`, {
      limit: MAX_CSV_BYTE_COUNT,
    });
  }
  return { fileName: formatCsvFileName('audit-log', period), csv };
};
