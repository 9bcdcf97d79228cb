import { randomBytes } from 'node:crypto';
import { createCore } from '@/core/core';
import type { Clock } from '@/core/ports';
import type { Notifier } from '@/core/reminders/port';
import { createDesktopCalendars } from './calendars';
import { openDatabase } from './database';
import { createFileStore } from './files';
import { createLog } from './log';
import { createLoginItem } from './login-item';
import { createSecretStore } from './secrets';

const clock: Clock = { now: () => Date.now(), zone: () => 'system' };

/** The core on this machine's ports. The caller holds the data folder's lock. */
export async function openCore(home: string, notifier: Notifier | null) {
  const files = createFileStore(home);
  const secrets = createSecretStore(home);
  const calendars = createDesktopCalendars({ home, secrets, files, clock });
  const database = await openDatabase(home);
  const core = createCore({
    db: database.db,
    clock,
    calendars,
    notifier,
    files,
    secrets,
    loginItem: createLoginItem(home),
    randomBytes: (length) => new Uint8Array(randomBytes(length)),
    reportError: createLog(home),
  });

  async function close() {
    await core.close();
    database.close();
  }

  const releaseCaches = () => void database.db.run('pragma shrink_memory');

  return { core, calendars, files, releaseCaches, close };
}
