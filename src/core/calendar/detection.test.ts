import { event, openTestCore, START } from '@test/core';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time';

test('a meeting is timed, not declined or cancelled, 5 minutes to 12 hours, and in the window', async () => {
  const app = await openTestCore();
  const named = (title, more) => event({ seriesId: title, title, startAt: START, ...more });
  await app.read([
    named('all day', { isAllDay: true }),
    named('declined', { isDeclined: true }),
    named('cancelled', { isCancelled: true }),
    named('too short', { endAt: START + 5 * MINUTE - 1 }),
    named('too long', { endAt: START + 12 * HOUR + 1 }),
    named('too old', { startAt: START - 7 * DAY - 30 * MINUTE }),
    named('too far', { startAt: START + 14 * DAY }),
    named('oldest', { startAt: START - 7 * DAY - 29 * MINUTE }),
    named('shortest', { endAt: START + 5 * MINUTE }),
    named('longest', { startAt: START + HOUR, endAt: START + 13 * HOUR }),
    named('farthest', { startAt: START + 14 * DAY - MINUTE }),
  ]);
  const titles = (await app.listed()).map(({ title }) => title);
  expect(titles).toEqual(['oldest', 'shortest', 'longest', 'farthest']);
});

test('a title is one line of 1 to 200 characters', async () => {
  const app = await openTestCore();
  const titles = [null, ' Two\r\nlines ', '🎉'.repeat(150)];
  await app.read(
    titles.map((title, n) => event({ seriesId: `${n}`, title, startAt: START + n * HOUR })),
  );
  expect((await app.listed()).map(({ title }) => title)).toEqual([
    'Untitled meeting',
    'Two lines',
    `${'🎉'.repeat(99)}…`,
  ]);
});

test('attendees, place and join link are stored and follow the event', async () => {
  const app = await openTestCore();
  await app.read([event()]);
  const details = { location: 'Room 4', joinUrl: 'https://meet.example.com/a' };
  await app.read([event(details)]);
  expect(await app.api.getMeeting((await app.listed())[0])).toMatchObject({
    ...details,
    attendeeCount: 2,
    attendees: event().attendees,
    calendarName: 'work',
  });
});

test('a refresh that finds nothing new writes nothing', async () => {
  const app = await openTestCore();
  const events = [event(), event({ seriesId: 'past', startAt: START - DAY })];
  await app.read([...events, event({ seriesId: 'removed', title: 'Removed' })]);
  await app.read(events);
  const changes = () => app.store.db.values(sql`select total_changes()`);
  const before = changes();
  app.time.now += 15 * MINUTE;
  await app.read(events);
  expect(changes()).toEqual(before);
});

test.each([
  ['a failed read', (app) => app.read({ work: new Error('The server is down.') })],
  ['a revoked permission', (app) => ((app.calendars.access = 'denied'), app.read([]))],
  ['a device that lists no calendar', (app) => app.read({})],
  [
    'an event that could not be read',
    (app) => app.read({ work: { events: [], skipped: [{ seriesId: 'budget', reason: 'Bad' }] } }),
  ],
  [
    'an unreadable part of the calendar',
    (app) => app.read({ work: { events: [], skipped: [{ seriesId: null, reason: 'Bad' }] } }),
  ],
])('%s cancels nothing', async (_, failedRead) => {
  const app = await openTestCore();
  await app.read([event()]);
  await failedRead(app);
  expect(await app.listed()).toMatchObject([{ isCancelled: false }]);
  expect(app.notifier.scheduled).toHaveLength(1);
});

test('a calendar’s problem stands beside it until it can be read again', async () => {
  const app = await openTestCore();
  await app.read({ home: [event()], work: new Error('The server is down.') });
  const problems = async () => (await app.api.listCalendars()).map(({ problem }) => problem);
  expect(await problems()).toEqual([null, 'The server is down.']);
  expect(await app.listed()).toHaveLength(1);
  await app.read({ home: [event()], work: [] });
  expect(await problems()).toEqual([null, null]);
});

test('a meeting that ages out of the window is not cancelled', async () => {
  const app = await openTestCore();
  await app.read([event()]);
  await app.advance(9 * DAY);
  await app.read([]);
  expect(await app.listed()).toMatchObject([{ isCancelled: false }]);
});

test('a calendar switched off keeps only its meetings with content, even under a new id', async () => {
  const app = await openTestCore();
  const events = [event(), event({ seriesId: 'empty', title: 'Empty', startAt: START + DAY })];
  await app.read(events);
  const [kept, empty] = await app.listed();
  await app.write(kept.id, 'Agenda');
  await app.api.watchCalendars({ enabled: { work: false } });
  await app.read({ 'work-2': events });
  expect(await app.listed()).toMatchObject([{ id: kept.id, isCancelled: false }]);
  expect(app.notifier.scheduled).toEqual([]);

  await app.api.watchCalendars({ enabled: { 'work-2': true } });
  expect(await app.listed()).toMatchObject([{ id: kept.id }, { id: empty.id }]);
  expect(app.notifier.scheduled).toHaveLength(2);
});
