import { sortNotes, type ShiftNote } from '@dutymark/domain';
import { uniqBy } from 'es-toolkit';

import type { Delivery, OutboxItem } from '../../data/outbox';

/** A stored note, or one in the outbox. */
export interface NoteEntry {
  /** The note's `clientId`. */
  id: string;
  text: string;
  deviceTime: number;
  /** The server's time, or `deviceTime` until the server's note arrives. */
  displayTime: number;
  delivery: Delivery;
}

function listOutboxEntries(items: OutboxItem[]): NoteEntry[] {
  return items
    .filter((item) => item.name === 'addNote')
    .map(({ request: { clientId, text, deviceTime }, delivery }) => ({
      id: clientId,
      text: text.trim(),
      deviceTime,
      displayTime: deviceTime,
      delivery,
    }));
}

/** Returns stored notes oldest first, then the outbox's. A note that is in both appears once. */
export function mergeNoteEntries(notes: ShiftNote[], items: OutboxItem[]): NoteEntry[] {
  const storedEntries = sortNotes(notes).map<NoteEntry>((note) => ({
    id: note.clientId,
    text: note.text,
    deviceTime: note.deviceTime,
    displayTime: note.createdAt,
    delivery: { status: 'sent' },
  }));
  return uniqBy([...storedEntries, ...listOutboxEntries(items)], ({ id }) => id);
}
