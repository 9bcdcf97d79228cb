import { fold, isAscii } from './fold';

/** Text in runs, with the ones that matched marked. */
export type Highlighted = { text: string; isMatch: boolean }[];

type Range = [start: number, end: number];

const BEFORE_MATCH = 32;
const PASSAGE_LENGTH = 160;

// A character with its combining marks, or a stretch of ASCII that no mark follows.
const CLUSTER = /[ -~]+(?!\p{M})|[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

/** Folds the text, keeping for each folded character the range that it came from. */
function foldWithOrigins(text: string): { folded: string; originOf(at: number): Range } {
  if (isAscii(text)) return { folded: text.toLowerCase(), originOf: (at) => [at, at + 1] };
  let folded = '';
  const origins: Range[] = [];
  for (const { 0: cluster, index } of text.matchAll(CLUSTER)) {
    const piece = fold(cluster);
    const isPlain = isAscii(cluster);
    for (let at = 0; at < piece.length; at++) {
      origins.push(isPlain ? [index + at, index + at + 1] : [index, index + cluster.length]);
    }
    folded += piece;
  }
  return { folded, originOf: (at) => origins[at] ?? [text.length, text.length] };
}

function rangesOf(text: string, words: string[]): Range[] {
  const { folded, originOf } = foldWithOrigins(text);
  const ranges: Range[] = [];
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      ranges.push([originOf(at)[0], originOf(at + word.length - 1)[1]]);
    }
  }
  return ranges.sort((a, b) => a[0] - b[0]);
}

export function highlight(text: string, words: string[]): Highlighted {
  const runs: Highlighted = [];
  let done = 0;
  for (const [start, end] of rangesOf(text, words)) {
    if (start > done) runs.push({ text: text.slice(done, start), isMatch: false });
    if (end > done) runs.push({ text: text.slice(Math.max(start, done), end), isMatch: true });
    done = Math.max(done, end);
  }
  if (done < text.length) runs.push({ text: text.slice(done), isMatch: false });
  return runs;
}

const HALF_CHARACTERS = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g;

/** A line's worth of the text from just before its first match, or null if nothing matches. */
export function passageOf(text: string, words: string[]): Highlighted | null {
  const line = text.split('\n').find((candidate) => {
    const folded = fold(candidate);
    return words.some((word) => folded.includes(word));
  });
  if (line === undefined) return null;

  const matchAt = rangesOf(line, words)[0]?.[0] ?? 0;
  let start = Math.max(0, matchAt - BEFORE_MATCH);
  const nextWord = line.indexOf(' ', start) + 1;
  if (start > 0 && nextWord > 0 && nextWord <= matchAt) start = nextWord;
  const end = start + PASSAGE_LENGTH;
  const cut = line.slice(start, end).replace(HALF_CHARACTERS, '').trim();
  return highlight(`${start > 0 ? '…' : ''}${cut}${end < line.length ? '…' : ''}`, words);
}
