import { base64 } from '@scure/base';
import { mergeInto, openDocument, setText, stateOf, textOf } from './document';

/**
 * One opening of an editor. Its document is exactly what that editor last displayed, so a save is
 * only what the user changed, and sending it twice adds nothing.
 */
export function openDraft(state: string | null) {
  const doc = openDocument(state ? base64.decode(state) : undefined);
  return {
    text: () => textOf(doc),

    /** Takes the text on screen and returns the state for `saveNote`. */
    edit(text: string): string {
      setText(doc, text);
      return base64.encode(stateOf(doc));
    },

    /** Merges a state from `getNote` with the text on screen, and returns the text to show. */
    receive(stored: string, text: string): string {
      setText(doc, text);
      mergeInto(doc, base64.decode(stored));
      return textOf(doc);
    },
  };
}

export type Draft = ReturnType<typeof openDraft>;
