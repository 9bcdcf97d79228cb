import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { detectionWindow } from '@/core/calendar/detection';
import type { SecretStore } from '@/core/ports';
import { createDesktopCalendars } from '@/desktop/calendars';
import { jobs as realJobs } from '@/desktop/calendars/jobs';
import { createFileStore } from '@/desktop/files';

export const NOW = Date.parse('2027-03-21T12:00Z');

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'calendars-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The desktop's calendars, doing their jobs in this process and keeping secrets in memory. */
export function openCalendars(home = scratchFolder()) {
  const kept = new Map<string, string>();
  const secrets: SecretStore = {
    get: async (key) => kept.get(key) ?? null,
    set: async (key, value) => void kept.set(key, value),
    remove: async (key) => void kept.delete(key),
    location: async () => 'keychain',
  };
  const files = createFileStore(home);
  const jobs = { ...realJobs, read: vi.fn(realJobs.read) };
  const clock = { now: () => NOW, zone: () => 'Europe/Berlin' };
  const port = createDesktopCalendars({ home, secrets, files, clock, jobs });
  const read = (id: string, now = NOW) => port.read(id, detectionWindow(now));

  return {
    ...port,
    ...port.sources,
    ...{ home, files, read, secrets: kept },
    titles: async (id: string, now = NOW) =>
      (await read(id, now)).events.map(({ title }) => title).sort(),
    /** How often a source has been parsed for its events. */
    parses: () => jobs.read.mock.settledResults.filter(({ value }) => value?.read).length,
  };
}
