import { getRandomValues } from 'expo-crypto';
import { createCore } from '@/core/core';
import { calendars } from './calendars';
import { openDatabase } from './database';
import { files } from './files';
import { once } from './once';
import { createNotifier } from './notifications/notifier';
import { reportError } from './report-error';
import { secrets } from './secrets';

/** The one core that the screens and the background tasks share. */
export const openCore = once(async () =>
  createCore({
    db: await openDatabase(),
    clock: { now: () => Date.now(), zone: () => 'system' },
    calendars,
    notifier: createNotifier(),
    files,
    secrets,
    // Not getRandomBytes, which stops at 1,024 bytes and uses Math.random in debug builds.
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
    reportError,
  }),
);
