import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Script } from 'node:vm';
import { NOW, scratchFolder } from '@test/desktop-calendars';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { detectionWindow } from '@/core/calendar/detection';
import { find, read } from './eventkit';
import { EVENTKIT_SCRIPT } from './eventkit-script';

/** A stand-in that shows how answers are handled, and nothing about EventKit itself. */
function osascriptAnswers(answer: unknown) {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'osascript'), `#!/bin/sh\necho '${JSON.stringify(answer)}'`, {
    mode: 0o700,
  });
  vi.stubEnv('PATH', folder);
  onTestFinished(() => void vi.unstubAllEnvs());
}

const job = {
  address: 'id',
  login: null,
  known: null,
  window: detectionWindow(NOW),
  zone: 'UTC',
  me: null,
};

describe.skipIf(process.platform === 'win32')('EventKit', () => {
  test('the script is valid JavaScript', () => {
    expect(() => new Script(EVENTKIT_SCRIPT)).not.toThrow();
  });

  test('calendars are listed without the birthdays', async () => {
    const work = { id: 'w', title: 'Work', color: '#112233', account: 'iCloud', type: 1 };
    osascriptAnswers({ items: [work, { ...work, id: 'b', type: 4 }] });
    expect(await find()).toMatchObject([{ address: 'w', title: 'Work', account: 'iCloud' }]);
  });

  test('a moved occurrence keeps its series, and only my own decline counts', async () => {
    const person = (name: string, more: object) => ({
      ...{ name, url: `mailto:${name}@example.com`, isMe: false, status: 2, type: 1 },
      ...more,
    });
    const event = {
      ...{
        id: 'item',
        externalId: 'uid/RID=827323200',
        title: 'Review',
        location: null,
        url: null,
      },
      ...{ startAt: NOW + 1000, endAt: NOW + 2000, occurrenceAt: NOW, status: 1 },
      ...{ repeats: false, isDetached: true, isAllDay: false, notes: 'https://meet.jit.si/a' },
      people: [person('Bo', { status: 3 }), person('Room', { type: 2 })],
    };
    osascriptAnswers({
      items: [event, { ...event, people: [person('Me', { status: 3, isMe: true })] }],
    });
    expect((await read(job)).read?.events).toMatchObject([
      {
        ...{
          seriesId: 'uid',
          originalStartAt: NOW,
          isDeclined: false,
          joinUrl: 'https://meet.jit.si/a',
        },
        attendees: [{ name: 'Bo', email: 'bo@example.com' }],
      },
      { isDeclined: true },
    ]);
  });

  test('a refusal is an error, not an empty calendar', async () => {
    osascriptAnswers({ problem: 'denied' });
    await expect(read(job)).rejects.toThrow('Privacy & Security');
  });
});
