import type { Session } from './session';

/** Text from a calendar or a note, made safe for one line of a terminal. */
export const plain = (text: string) => text.replace(/[\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu, ' ');

export const printJson = (value: unknown) => console.log(JSON.stringify(value, null, 2));

/** Shows a long job's progress on a terminal while `work` runs, and nothing in a pipe. */
export async function withProgress<Result>(
  { subscribe }: Pick<Session, 'subscribe'>,
  label: string,
  work: () => Promise<Result>,
): Promise<Result> {
  if (!process.stderr.isTTY) return work();
  const show = (text: string) => process.stderr.write(`\r\x1b[K${text}`);
  const unsubscribe = subscribe((event) => {
    if (event.type === 'progress') show(`${label} ${event.done} of ${event.total}`);
  });
  try {
    return await work();
  } finally {
    unsubscribe();
    show('');
  }
}

/** An instant on this machine's clock, as `2027-01-06 09:30`. */
export function localMinute(at: number): string {
  const shifted = new Date(at - new Date(at).getTimezoneOffset() * 60_000);
  return shifted.toISOString().slice(0, 16).replace('T', ' ');
}
