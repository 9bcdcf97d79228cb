import { diffArrays } from 'diff';
import * as Y from 'yjs';

// A note is a list of lines. Merged by character, "40k" changed to "50k" on one device and "60k"
// on another would give "650k"; merged by line, both survive and the user chooses.
const linesOf = (doc: Y.Doc) => doc.getArray<string>('lines');

const splitLines = (text: string) => (text ? text.split(/\r\n?|\n/) : []);

/** A document with a new random client id, holding everything in these states. */
export function openDocument(...states: (Uint8Array | undefined)[]): Y.Doc {
  const doc = new Y.Doc();
  for (const state of states) if (state) Y.applyUpdate(doc, state);
  return doc;
}

export const textOf = (doc: Y.Doc): string => linesOf(doc).toArray().join('\n');

/** Encoded from a document, since `Y.mergeUpdates` would keep deleted text. */
export const stateOf = (doc: Y.Doc): Uint8Array => Y.encodeStateAsUpdate(doc);

export const mergeInto = (doc: Y.Doc, state: Uint8Array): void => Y.applyUpdate(doc, state);

/** Edits only the lines that differ, so that others' edits to the rest survive a merge. */
export function setText(doc: Y.Doc, text: string): void {
  const lines = linesOf(doc);
  const [before, after] = [lines.toArray(), splitLines(text)];
  const changes = diffArrays(before, after, { maxEditLength: 1000 }) ?? [
    { value: before, added: false, removed: true },
    { value: after, added: true, removed: false },
  ];
  doc.transact(() => {
    let at = 0;
    for (const { value, added, removed } of changes) {
      if (added) lines.insert(at, value);
      if (removed) lines.delete(at, value.length);
      else at += value.length;
    }
  });
}

export const appendText = (doc: Y.Doc, text: string): void => linesOf(doc).push(splitLines(text));

/** The client id for writing that must add nothing when repeated, from a hash of what it is. */
export const clientIdFrom = (hash: string): number => parseInt(hash.slice(0, 13), 16);

export const hasWritingBy = (doc: Y.Doc, clientId: number): boolean =>
  Y.getState(doc.store, clientId) > 0;

/** How much each client has written, whether or not it was deleted since. */
export const writingIn = (state: Uint8Array): Record<string, number> =>
  Object.fromEntries(Y.decodeStateVector(Y.encodeStateVectorFromUpdate(state)));
