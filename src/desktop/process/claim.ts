import { setTimeout as sleep } from 'node:timers/promises';
import { connectToProcess, type RunningProcess } from './client';
import type { Release } from './lock';

export type Claim = { running: RunningProcess } | { release: Release };

const PATIENCE_MS = 3000;

/**
 * One core at a time has a data folder open. Gives the background process if it runs, and
 * otherwise the folder itself, waiting while a command or a starting process holds it.
 */
export async function claim(home: string): Promise<Claim> {
  const notice = setTimeout(
    () => console.error(`Waiting for another meeting-notes command to finish with ${home}…`),
    PATIENCE_MS,
  );
  try {
    for (;;) {
      const running = await connectToProcess(home);
      if (running) return { running };
      const release = (await import('./lock')).tryLock(home);
      if (release) return { release };
      // Uneven, so that two who collided do not collide again.
      await sleep(20 + Math.random() * 40);
    }
  } finally {
    clearTimeout(notice);
  }
}
