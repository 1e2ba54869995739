import type { ShiftNote } from '@dutymark/domain';

import { readDocuments } from '../platform/documents';
import type { AgencyHandler } from '../platform/handler';
import { runTransaction } from '../platform/transactions';
import { requireAttendance } from './requireAttendance';
import { requireOwnShift } from './requireOwnShift';

export const addNote: AgencyHandler<'addNote'> = (request, context) =>
  runTransaction(context, async (transaction) => {
    const { agency, collections, member, now } = context;
    // The user id in the key keeps one author's `clientId` from matching another author's note.
    const noteReference = collections.shiftNotes.doc(`${member.userId}_${request.clientId}`);
    const [storedNote, storedShift] = await readDocuments(transaction, [
      noteReference,
      collections.shifts.doc(request.shiftId),
    ]);
    if (storedNote !== undefined) {
      return { note: storedNote };
    }
    requireAttendance(requireOwnShift(request.shiftId, storedShift, member));

    const note: ShiftNote = {
      ...request,
      id: noteReference.id,
      agencyId: agency.id,
      authorId: member.userId,
      staffUserId: member.userId,
      createdAt: now,
    };
    transaction.create(noteReference, note);
    return { note };
  });
