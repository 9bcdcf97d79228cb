import { appendFileSync, renameSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BYTES = 256 * 1024;
const MAX_CAUSES = 4;

export const logPath = (home: string) => join(home, 'meeting-notes.log');

/**
 * An error's kind, code and place, never its message: messages quote SQL parameters, titles,
 * addresses and pieces of files.
 */
function describe(error: unknown, depth = 0): string {
  if (!(error instanceof Error)) return typeof error;
  const code = 'code' in error ? ` ${String(error.code)}` : '';
  const stack = error.stack ?? '';
  const messageAt = stack.indexOf(error.message);
  const frames = messageAt < 0 ? [] : stack.slice(messageAt + error.message.length).split('\n');
  const lines = [`${error.name}${code}`, ...frames.filter((line) => line.startsWith('    at '))];
  if (error.cause && depth < MAX_CAUSES) lines.push(`  from ${describe(error.cause, depth + 1)}`);
  return lines.join('\n');
}

export type Log = (event: string, error?: unknown) => void;

/** Keeps the present file and one before it. `event` must hold none of the user's text. */
export function createLog(home: string): Log {
  const path = logPath(home);
  return (event, error) => {
    const detail = error === undefined ? '' : `: ${describe(error)}`;
    try {
      const size = statSync(path, { throwIfNoEntry: false })?.size ?? 0;
      if (size > MAX_BYTES) renameSync(path, `${path}.1`);
      appendFileSync(path, `${new Date().toISOString()} ${event}${detail}\n`, { mode: 0o600 });
    } catch {
      // A full disk must not turn a logged failure into a crash.
    }
  };
}
