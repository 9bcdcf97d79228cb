import { eq } from 'drizzle-orm';
import { equalFlat } from 'lib0/array';
import type * as Y from 'yjs';
import { param, prepared, upsert } from '../db/prepared';
import { notes, type NoteRow } from '../db/schema';
import type { Store } from '../store';
import { openDocument, stateOf, textOf } from './document';
import { keepReplacedText } from './history';

const byMeeting = prepared((db) =>
  db
    .select()
    .from(notes)
    .where(eq(notes.meetingId, param('meetingId'))),
);
const save = upsert(notes, [notes.meetingId]);

export const readNote = (store: Store, meetingId: string): NoteRow | undefined =>
  byMeeting(store).get({ meetingId });

export function saveNoteRow(store: Store, note: NoteRow): void {
  save(store, note);
  store.changed('notes', note.meetingId);
}

/** Applies an edit to the stored note. Returns whether that changed it. */
export function editNote(store: Store, meetingId: string, edit: (doc: Y.Doc) => void): boolean {
  const before = readNote(store, meetingId);
  const doc = openDocument(before?.state);
  edit(doc);
  const state = stateOf(doc);
  if (before ? equalFlat(before.state, state) : doc.store.clients.size === 0) return false;

  const body = textOf(doc);
  if (before && before.body !== body) keepReplacedText(store, before, body);
  saveNoteRow(store, {
    meetingId,
    body,
    state,
    updatedAt: store.now(),
    mergedAt: before?.mergedAt ?? null,
    unsent: (before?.unsent ?? 0) + 1,
  });
  return true;
}
