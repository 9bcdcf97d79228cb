import { format } from 'node:util';
import { endProcess } from '../stand-ins/native';

/** Each test starts on Wednesday 10 March 2027 at 10:00 in Berlin. */
export const START = Date.parse('2027-03-10T09:00:00Z');

/** What the app or React has logged as an error. Any left at the end fails the test. */
export const errors = [];

let isEnding = false;
console.error = (...parts) => {
  // The core answers by itself, outside any call that a test could wrap.
  if (!isEnding && !String(parts[0]).includes('act(')) errors.push(format(...parts));
};

export const nextTurn = () => new Promise(require('node:timers').setImmediate);

export const app = { unmount: null };

/** Ends the process at once: what the screens try to save as they unmount reaches nothing. */
export async function endApp() {
  isEnding = true;
  endProcess();
  await app.unmount?.();
  app.unmount = null;
  await nextTurn();
  // Clearing the timers also winds the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  endProcess();
  globalThis.forgetAppModules();
  isEnding = false;
}
