import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createCore } from '@/core/core';
import { openDraft } from '@/core/notes/draft';
import { MINUTE } from '@/core/time';
import { openDatabase } from '@/desktop/database';
import { createFileStore } from '@/desktop/files';

/** A Wednesday. */
export const START = Date.parse('2027-01-06T09:00:00Z');

export const at = (iso: string) => Date.parse(iso);

/** A half-hour meeting of two that starts an hour after START, unless told otherwise. */
export function event(overrides = {}) {
  const { startAt = START + 60 * MINUTE, seriesId = 'budget' } = overrides;
  return {
    seriesId,
    occurrenceId: '',
    originalStartAt: null,
    isDetached: false,
    uid: `${seriesId}@example.com`,
    title: 'Budget review',
    startAt,
    endAt: startAt + 30 * MINUTE,
    isAllDay: false,
    isCancelled: false,
    isDeclined: false,
    attendees: [
      { name: 'Me', email: 'me@example.com', isMe: true },
      { name: 'Sam Okafor', email: 'sam@example.com', isMe: false },
    ],
    location: null,
    joinUrl: null,
    ...overrides,
  };
}

export const occurrence = (originalStartAt: number, overrides = {}) =>
  event({
    seriesId: 'weekly',
    title: 'Weekly sync',
    occurrenceId: String(originalStartAt),
    originalStartAt,
    startAt: originalStartAt,
    ...overrides,
  });

/** `contents` maps a calendar's id to its events, a whole read, or the error that reading throws. */
function fakeCalendars() {
  const calendars = {
    contents: { work: [] },
    access: 'granted',
    permission: async () => calendars.access,
    requestPermission: async () => calendars.access,
    list: async () =>
      Object.keys(calendars.contents).map((id) => ({
        id,
        title: id.replace(/-\d+$/, ''),
        color: '#3366cc',
        account: 'me@example.com',
        removable: false,
      })),
    async read(id) {
      const content = calendars.contents[id];
      if (content instanceof Error) throw content;
      return Array.isArray(content) ? { events: content, skipped: [] } : content;
    },
  };
  return calendars;
}

function fakeNotifier(systemDelivers: boolean) {
  const notifier = {
    systemDelivers,
    permission: 'granted',
    scheduled: [],
    shown: [],
    withdrawn: [],
    status: async () => ({ permission: notifier.permission, isExact: true }),
    request: async () => {},
    schedule: async (wanted) => void (notifier.scheduled = wanted),
    show: async (notification) => void notifier.shown.push(notification),
    withdraw: async (ids) => void notifier.withdrawn.push(...ids),
  };
  return notifier;
}

function memorySecrets() {
  const secrets = new Map();
  return {
    get: async (key) => secrets.get(key) ?? null,
    set: async (key, value) => void secrets.set(key, value),
    remove: async (key) => void secrets.delete(key),
    location: async () => 'keychain',
  };
}

/**
 * The core on real SQLite and real files, with a clock, calendars and notifier that the test
 * controls. Other options replace ports. An error in background work fails the test.
 */
export async function openTestCore({
  now = START,
  zone = 'UTC',
  systemDelivers = false,
  ...ports
} = {}) {
  const home = mkdtempSync(join(tmpdir(), 'meeting-notes-'));
  const time = { now, zone };
  const errors = [];
  const host = {
    clock: { now: () => time.now, zone: () => time.zone },
    calendars: fakeCalendars(),
    notifier: fakeNotifier(systemDelivers),
    files: createFileStore(home),
    secrets: memorySecrets(),
    randomBytes,
    reportError: (_context, error) => errors.push(error),
    ...ports,
  };

  let database;
  async function launch() {
    database = await openDatabase(home);
    app.core = createCore({ ...host, db: database.db });
    Object.assign(app, { api: app.core.api, store: app.core.store });
  }
  async function quit() {
    await app.core.close();
    database.close();
  }

  const app = {
    ...host,
    home,
    time,
    errors,
    async restart() {
      await quit();
      await launch();
    },
    async advance(ms) {
      await app.core.reconcileReminders();
      time.now += ms;
      await app.core.reconcileReminders();
    },
    /** Sets what the calendars hold, and refreshes. A plain list is the one work calendar. */
    async read(contents) {
      host.calendars.contents = Array.isArray(contents) ? { work: contents } : contents;
      await app.api.refreshCalendars();
    },
    /** Every listed meeting, oldest first. */
    listed: async () => (await app.api.searchMeetings({ limit: 1000 })).items.reverse(),
    async addMeeting(title = 'Budget review', startAt = time.now - 60 * MINUTE) {
      return (await app.api.addMeeting({ title, startAt, endAt: startAt + 30 * MINUTE })).id;
    },
    /** Opens an editor, replaces the text and saves. */
    async write(meetingId, text) {
      const draft = openDraft((await app.api.getNote({ meetingId })).state);
      await app.api.saveNote({ meetingId, state: draft.edit(text) });
    },
    noteOf: async (meetingId) => (await app.api.getNote({ meetingId })).body,
  };
  await launch();
  onTestFinished(async () => {
    await quit();
    rmSync(home, { recursive: true, force: true });
    if (errors.length) throw errors[0];
  });
  return app;
}
