import { base64 } from '@scure/base';
import * as v from 'valibot';
import type * as Y from 'yjs';
import { requireWriteAccess } from '../billing/access';
import { AppError } from '../errors';
import { hashOf } from '../hash';
import { call, Id, InstantInput } from '../input';
import { markWritten, reviveForWriting } from '../meetings/activity';
import { findMeeting, requireMeeting } from '../meetings/lookup';
import type { Store } from '../store';
import { appendText, clientIdFrom, hasWritingBy, mergeInto, setText, textOf } from './document';
import { keepVersion, listVersions } from './history';
import { growsPastLimit, MAX_NOTE_LENGTH, NOTE_TOO_LONG } from './limits';
import { editNote, readNote, saveNoteRow } from './notes';

const OfMeeting = v.object({ meetingId: Id });
const Line = v.pipe(
  v.string(),
  v.check((text) => text.trim() !== '', 'There is no text to add.'),
  v.maxLength(MAX_NOTE_LENGTH, NOTE_TOO_LONG),
);
const State = v.pipe(v.string(), v.maxLength(4_000_000, NOTE_TOO_LONG));

function mergeDraft(doc: Y.Doc, state: string): void {
  try {
    mergeInto(doc, base64.decode(state));
  } catch (cause) {
    throw new AppError('invalid', 'This is not a note that an editor saved.', { cause });
  }
}

export function notesApi(store: Store) {
  /** Typed text is never refused for the meeting's sake: a deleted one comes back to hold it. */
  const write = (meetingId: string, edit: (doc: Y.Doc) => void) =>
    store.transact(() => {
      const meeting = findMeeting(store, meetingId) ?? requireMeeting(store, meetingId);
      if (editNote(store, meeting.id, edit)) markWritten(store, reviveForWriting(store, meeting));
    });

  return {
    /** `state` opens a draft: see `draft.ts`. */
    getNote: call(OfMeeting, ({ meetingId }) => {
      const note = readNote(store, findMeeting(store, meetingId)?.id ?? meetingId);
      return {
        body: note?.body ?? '',
        state: note ? base64.encode(note.state) : null,
        updatedAt: note?.updatedAt ?? null,
        wasMerged: Boolean(note?.mergedAt),
      };
    }),

    /** `typedAt` is the last keystroke, so that what was typed during the trial is still saved. */
    saveNote: call(
      v.object({ meetingId: Id, state: State, typedAt: v.optional(InstantInput) }),
      ({ meetingId, state, typedAt }) => {
        requireWriteAccess(store, typedAt);
        write(meetingId, (doc) => mergeDraft(doc, state));
      },
    ),

    appendToNote: call(v.object({ meetingId: Id, text: Line }), ({ meetingId, text }) => {
      requireWriteAccess(store);
      write(requireMeeting(store, meetingId).id, (doc) => {
        const before = textOf(doc);
        appendText(doc, text);
        if (growsPastLimit(before, textOf(doc))) throw new AppError('too-large', NOTE_TOO_LONG);
      });
    }),

    /** Text typed into a notification exists nowhere else, so neither trial nor limit stops it. */
    replyToReminder: call(
      v.object({ meetingId: Id, text: Line, replyId: v.string() }),
      ({ meetingId, text, replyId }) =>
        write(meetingId, (doc) => {
          const clientId = clientIdFrom(hashOf('reply', replyId, text));
          if (hasWritingBy(doc, clientId)) return;
          doc.clientID = clientId;
          appendText(doc, text);
        }),
    ),

    dismissMergeNotice: call(OfMeeting, ({ meetingId }) =>
      store.transact(() => {
        const note = readNote(store, requireMeeting(store, meetingId).id);
        if (note) saveNoteRow(store, { ...note, mergedAt: null });
      }),
    ),

    listNoteVersions: call(OfMeeting, ({ meetingId }) =>
      listVersions(store, requireMeeting(store, meetingId).id),
    ),

    restoreNoteVersion: call(v.object({ meetingId: Id, versionId: v.number() }), (input) =>
      store.transact(() => {
        const { id } = requireMeeting(store, input.meetingId);
        const version = listVersions(store, id).find((kept) => kept.id === input.versionId);
        if (!version) throw new AppError('not-found', 'That version of the note is gone.');
        const current = readNote(store, id);
        if (current) keepVersion(store, id, current.body, current.updatedAt);
        write(id, (doc) => setText(doc, version.body));
      }),
    ),
  };
}
