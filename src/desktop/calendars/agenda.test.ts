import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { agendaOf } from './agenda';

// Other projects' test calendars, which their licences keep out of this repository.
const FOLDER = join(import.meta.dirname, '../../../../shared/calendars');
const LIST = join(FOLDER, 'cases.json');
const cases = existsSync(LIST) ? JSON.parse(readFileSync(LIST, 'utf8')) : [];

describe.skipIf(cases.length === 0)('public calendars', () => {
  test.each(cases)('$file: $about', async ({ file, now, zone, expected }) => {
    const agenda = await agendaOf(
      { path: join(FOLDER, file) },
      { now: Date.parse(now), zone, me: null },
    );
    const meetings = expected.map(({ title, startAt, endAt }) => ({
      title,
      startAt: Date.parse(startAt),
      endAt: Date.parse(endAt),
    }));
    expect(agenda).toEqual({ meetings, skipped: [] });
  });
});
