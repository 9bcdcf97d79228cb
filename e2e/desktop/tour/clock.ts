import { join } from 'node:path';
import { startApp } from '../support';

/** The real app, with `skipTo` to start its process again at a later time. */
export async function startAppWithClock(more: Record<string, string> = {}) {
  const preload = JSON.stringify(join(import.meta.dirname, 'clock-ahead.cjs'));
  const env = { ...more, NODE_OPTIONS: `--require ${preload}`, CLOCK_AHEAD_MS: '0' };
  const app = await startApp({ env });
  return Object.assign(app, {
    async skipTo(at: number) {
      await app.stop();
      env.CLOCK_AHEAD_MS = String(at - Date.now());
      await app.start();
    },
  });
}
