import { setTimeout as sleep } from 'node:timers/promises';
import type { WindowPeer } from '../server/sockets';

/** A page that its browser has frozen never answers. */
const ANSWER_WITHIN_MS = 2000;

/** True once the window shows `path` in front of the user. */
export async function steerWindow(window: WindowPeer | undefined, path?: string) {
  if (!window) return false;
  const answer = window.steer(path).catch(() => null);
  const state = await Promise.race([answer, sleep(ANSWER_WITHIN_MS, null)]);
  if (!state) return false;
  if (state.hasFocus || (await (await import('./raise')).raiseWindow())) return true;
  // A click must show something, and any desktop puts a new window in front.
  void window.retire();
  return false;
}
