import { MINUTE } from '@/core/time';
import { showWindow } from '../browser/show-window';
import { installedBuild, isNewer } from '../build';
import { openCore } from '../host';
import { createLog } from '../log';
import type { OnChoice } from '../notifications/display';
import { createNotifier, openDisplay } from '../notifications/notifier';
import { startServer } from '../server';
import { repeat } from './alarm';
import { startInBackground } from './control';
import { createIdleTrimmer } from './idle';
import type { ProcessRecord } from './record';

const REFRESH_EVERY_MS = 5 * MINUTE;
const STOP_WITHIN_MS = 3000;

/** Node reads the system's time zone once, and again only when TZ is touched. */
function rereadTimeZone() {
  if (process.env.TZ === undefined) delete process.env.TZ;
}

/** Becomes the background process, until it is stopped. The caller holds the data folder's lock. */
export async function runProcess(home: string, port?: number): Promise<ProcessRecord> {
  const log = createLog(home);
  const attempt = (what: string, work: () => Promise<unknown>) =>
    void Promise.resolve()
      .then(work)
      .catch((error: unknown) => log(`${what} failed`, error));

  const onChoice: OnChoice = ({ path, meetingIds }, choice) =>
    attempt(`The notification's "${choice}"`, () => {
      if (choice === 'open') return showWindow(server.control, path);
      if (choice === 'snooze') return core.api.snoozeReminder({ meetingIds });
      return core.api.setNothingToNote({ meetingIds, value: true });
    });
  const onDue = () => attempt('Showing reminders', () => core.reconcileReminders());
  const onServiceChange = () =>
    attempt('Checking notifications', () => core.api.requestNotifications({ what: 'permission' }));
  const notifier = createNotifier(await openDisplay(onChoice, onServiceChange), onDue);
  const { core, calendars, files, releaseCaches, close } = await openCore(home, notifier);

  const idle = createIdleTrimmer(releaseCaches);

  let isStopping = false;
  function stop() {
    if (isStopping) return;
    isStopping = true;
    log('Stopping');
    server.close();
    // Every write is a transaction, so work that will not end can be cut off.
    setTimeout(() => process.exit(), STOP_WITHIN_MS);
    attempt('Stopping', () => close().finally(() => process.exit()));
  }

  const server = await startServer({ home, port, core, files, log, stop, onCall: idle.noteWork });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
  // Reminders must outlive a fault in one feature.
  process.on('uncaughtException', (error) => log('Unexpected failure', error));
  log(`Started version ${server.record.build.version} on port ${server.record.port}`);

  const refresh = () =>
    attempt('Reading calendars', () => core.api.refreshCalendars().finally(idle.noteWork));
  attempt('Starting', () => core.start().then(idle.trim));
  calendars.watch(refresh);
  if (String(server.previous?.program) !== String(server.record.program)) {
    attempt('Pointing the login item at this installation', async () => {
      if (await core.api.getStartAtLogin()) await core.api.setStartAtLogin({ enabled: true });
    });
  }
  repeat(REFRESH_EVERY_MS, () => {
    rereadTimeZone();
    refresh();
  });
  // An upgrade replaces the files that this process loads on demand.
  repeat(MINUTE, () =>
    attempt('Handing over to a newer version', async () => {
      if (isNewer(installedBuild(), server.record.build)) await startInBackground(home);
    }),
  );
  return server.record;
}
