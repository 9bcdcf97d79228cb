import { nanoid } from 'nanoid/non-secure';
import type { Api } from '@/core/api';
import { hasCode, messageOf } from '@/core/errors';
import { openDraft } from '@/core/notes/draft';
import { SECOND } from '@/core/time';
import { unsaved } from './unsaved';

const AFTER_TYPING = SECOND;
const AT_LEAST_EVERY = 5 * SECOND;
const RETRY_AFTER = 3 * SECOND;

/** One opening of an editor. It goes on retrying a failed save after its screen has closed. */
export function openAutosave(
  api: Api,
  meetingId: string,
  stored: string | null,
  onFailure: (message: string | null) => void,
) {
  const [draft, key] = [openDraft(stored), nanoid()];
  let text = draft.text();
  let [edits, savedEdits, typedAt] = [0, 0, 0];
  let waitingSince: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveIn(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(() => void save(), ms);
  }

  async function save(): Promise<void> {
    clearTimeout(timer);
    waitingSince = null;
    if (savedEdits === edits) return;
    const [sent, input] = [edits, { meetingId, state: draft.edit(text), typedAt }];
    unsaved.keep(key, input);
    try {
      await api.saveNote(input);
      savedEdits = Math.max(savedEdits, sent);
      if (savedEdits === edits) unsaved.drop(key);
      onFailure(null);
    } catch (error) {
      onFailure(messageOf(error));
      // Only "Delete all data" leaves no meeting to save to.
      if (hasCode(error, 'not-found')) unsaved.drop(key);
      else saveIn(RETRY_AFTER);
    }
  }

  return {
    save,
    text: () => text,
    type(next: string) {
      [text, typedAt] = [next, Date.now()];
      edits++;
      waitingSince ??= typedAt;
      saveIn(Math.min(AFTER_TYPING, waitingSince + AT_LEAST_EVERY - typedAt));
    },
    /** Merges in the stored note, which another window or a command may have changed. */
    receive: (state: string) => (text = draft.receive(state, text)),
  };
}

/** Sends what a closed window left behind. Sending twice adds nothing. */
export async function resendUnsaved(api: Api): Promise<void> {
  for (const [key, input] of unsaved.all()) {
    const isSettled = await api.saveNote(input).then(
      () => true,
      (error) => hasCode(error, 'not-found'),
    );
    const isLatest = unsaved.all().some(([k, { state }]) => k === key && state === input.state);
    if (isSettled && isLatest) unsaved.drop(key);
  }
}
