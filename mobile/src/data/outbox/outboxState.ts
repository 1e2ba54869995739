import type { CallableRequest } from '../callFunction';
import type { ErrorDetails } from '../errors';

type NoteRequest = CallableRequest<'addNote'>;
type ReportRequest = CallableRequest<'createAttendanceReport'>;

export type OutboxCall =
  | { name: 'addNote'; request: NoteRequest }
  | { name: 'createAttendanceReport'; request: ReportRequest };

/** A `sent` item is kept in memory only, so its note stays visible until the listener has it. */
export type Delivery =
  { status: 'pending' } | { status: 'sent' } | { status: 'refused'; details: ErrorDetails };

export type OutboxItem = OutboxCall & { delivery: Delivery };

export interface NoteDraft {
  request: NoteRequest;
  /** False for a draft that was written after its shift closed. */
  shouldSubmitOnClose: boolean;
}

/** Keyed by shift id. */
type Drafts = Record<string, NoteDraft>;

/** The JSON on the phone. Drafts share the record, so one write turns a draft into an item. */
export interface StoredOutbox {
  /** In sending order. */
  items: OutboxItem[];
  drafts: Drafts;
}

export interface OutboxState extends StoredOutbox {
  /** False until the stored record has been read. */
  isRestored: boolean;
  /** `drafts` as of the last successful write. */
  savedDrafts: Drafts;
  /** Whether the last read or write failed. */
  hasStorageError: boolean;
}
