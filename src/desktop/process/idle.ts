import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const QUIET_FOR_MS = 10_000;

setFlagsFromString('--expose-gc');
const gc = runInNewContext('gc') as NodeJS.GCFunction;

/**
 * V8 keeps the heap of its busiest moment for as long as nothing else happens, which here is most
 * of the day. This gives it back once work has paused.
 */
export function createIdleTrimmer(releaseCaches: () => void) {
  function trim() {
    releaseCaches();
    gc({ type: 'major', execution: 'sync', flavor: 'last-resort' });
  }
  const timer = setTimeout(trim, QUIET_FOR_MS).unref();
  return { trim, noteWork: () => void timer.refresh() };
}
