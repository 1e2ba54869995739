import { formatAuditCsv, formatCsvFileName, getDayBounds, type Shift } from '@dutymark/domain';
import { chunk, uniq } from 'es-toolkit';

import type { AgencyHandler, AgencyScope } from '../platform/handler';
import { readExportDocuments } from '../platform/readExportDocuments';
import { createRefusal } from '../platform/refusal';

const SHIFT_BATCH_SIZE = 1000;
// Cloud Functions limits a response to 32 MB. 50,000 typical rows take 29 MB.
const MAX_CSV_BYTE_COUNT = 31_000_000;

type ShiftNames = Pick<Shift, 'staffName' | 'siteName'>;

async function readNamesByShiftId(
  { collections, firestore }: AgencyScope,
  shiftIds: string[],
): Promise<Map<string, ShiftNames | undefined>> {
  const references = shiftIds.map((shiftId) => collections.shifts.doc(shiftId));
  const batches = await Promise.all(
    chunk(references, SHIFT_BATCH_SIZE).map((batch) =>
      firestore.getAll(...batch, { fieldMask: ['staffName', 'siteName'] }),
    ),
  );
  return new Map(batches.flat().map((shift) => [shift.id, shift.data() as ShiftNames | undefined]));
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
  const namesByShiftId = await readNamesByShiftId(
    context,
    uniq(events.map(({ shiftId }) => shiftId)),
  );
  const entries = events.map((event) => {
    const names = namesByShiftId.get(event.shiftId);
    return { event, staffName: names?.staffName ?? null, siteName: names?.siteName ?? null };
  });
  const csv = formatAuditCsv(entries, timezone);
  if (Buffer.byteLength(csv) > MAX_CSV_BYTE_COUNT) {
    throw createRefusal('export_too_large', `The export exceeds ${MAX_CSV_BYTE_COUNT} bytes.`, {
      limit: MAX_CSV_BYTE_COUNT,
    });
  }
  return { fileName: formatCsvFileName('audit-log', period), csv };
};
