import { event, occurrence, openTestCore, START } from '@test/core';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time';

const WEEKS = [-6, 1, 8].map((days) => START + days * DAY);
const [LAST_WEEK, THIS_WEEK, NEXT_WEEK] = WEEKS;

/** How each kind of source reports an event, given how an iCalendar feed does. */
const SOURCES = {
  iCalendar: (e) => e,
  iOS: (e) => ({ ...e, uid: null }),
  'iOS, with own ids for edits': (e) => ({
    ...e,
    uid: null,
    seriesId: e.isDetached ? `${e.seriesId}/${e.occurrenceId}` : e.seriesId,
  }),
  Android: (e) => ({
    ...e,
    uid: null,
    ...(e.isDetached && { occurrenceId: `event-${e.occurrenceId}`, originalStartAt: null }),
  }),
};

const weekly = (more = {}) => WEEKS.map((startAt) => occurrence(startAt, more));

describe.each(Object.entries(SOURCES))('%s', (_, asReported) => {
  /** Reads a first snapshot, and writes "note 0", "note 1"… in its meetings. */
  async function begin(events, { withNotes = true } = {}) {
    const app = await openTestCore();
    const read = (contents) =>
      app.read(
        Object.fromEntries(
          Object.entries(Array.isArray(contents) ? { work: contents } : contents).map(
            ([id, list]) => [id, list.map(asReported)],
          ),
        ),
      );
    await read(events);
    const ids = (await app.listed()).map(({ id }) => id);
    if (withNotes) for (const [n, id] of ids.entries()) await app.write(id, `note ${n}`);
    const shown = async () =>
      (await app.listed()).map((m) => [m.startAt, m.noteStart, ...(m.isCancelled ? ['gone'] : [])]);
    const reminders = () => app.notifier.scheduled.map(({ fireAt }) => fireAt - 32 * MINUTE);
    return { app, ids, read, shown, reminders };
  }

  test('a meeting moved to another day and renamed keeps its note', async () => {
    const { app, ids, read } = await begin([event()]);
    await read([event({ startAt: START + 3 * DAY, title: 'Forecast' })]);
    expect(await app.listed()).toMatchObject([
      { id: ids[0], title: 'Forecast', startAt: START + 3 * DAY, noteStart: 'note 0' },
    ]);
  });

  test('a meeting moved beyond the window is the same one when the window reaches it', async () => {
    const { app, read, shown, reminders } = await begin([event()]);
    await read([]);
    expect(reminders()).toEqual([]);
    await app.advance(30 * DAY);
    await read([event({ startAt: START + 40 * DAY })]);
    expect(await shown()).toEqual([[START + 40 * DAY, 'note 0']]);
    expect(reminders()).toEqual([START + 40 * DAY]);
  });

  test.each([HOUR, 6 * DAY])(
    'one occurrence moved by %i ms takes its note and reminder along',
    async (by) => {
      const { read, shown, reminders } = await begin(weekly());
      const moved = occurrence(THIS_WEEK, {
        startAt: THIS_WEEK + by,
        isDetached: true,
        title: 'New',
      });
      await read(weekly().with(1, moved));
      expect(await shown()).toEqual([
        [LAST_WEEK, 'note 0'],
        [THIS_WEEK + by, 'note 1'],
        [NEXT_WEEK, 'note 2'],
      ]);
      expect(reminders()).toEqual([THIS_WEEK + by, NEXT_WEEK]);
    },
  );

  test('one occurrence cancelled keeps its note, which no new occurrence takes', async () => {
    const days = (list) => list.map((n) => occurrence(START + n * DAY + HOUR));
    const { app, read, shown } = await begin(days([12, 13]));
    await app.advance(DAY);
    await read(days([12, 14]));
    expect(await shown()).toEqual([
      [START + 12 * DAY + HOUR, 'note 0'],
      [START + 13 * DAY + HOUR, 'note 1', 'gone'],
      [START + 14 * DAY + HOUR, ''],
    ]);
  });

  test('one occurrence deleted and another moved beside it never swap notes', async () => {
    const { read, shown } = await begin(weekly());
    const moved = occurrence(NEXT_WEEK, { startAt: THIS_WEEK + HOUR, isDetached: true });
    await read([occurrence(LAST_WEEK), moved]);
    expect((await shown())[1]).toEqual([THIS_WEEK, 'note 1', 'gone']);
  });

  test.each([HOUR, -DAY + HOUR])(
    'a series shifted by %i ms moves, but not what took place',
    async (by) => {
      const { app, read, shown, reminders } = await begin(weekly());
      await read(WEEKS.map((startAt) => occurrence(startAt + by, { title: 'Renamed' })));
      expect(await shown()).toEqual([
        [LAST_WEEK, 'note 0'],
        [THIS_WEEK + by, 'note 1'],
        [NEXT_WEEK + by, 'note 2'],
      ]);
      expect((await app.listed()).map((m) => m.title)).toEqual([
        'Weekly sync',
        'Renamed',
        'Renamed',
      ]);
      expect(reminders()).toEqual([THIS_WEEK + by, NEXT_WEEK + by]);
    },
  );

  test('a series shifted past the present gives today a second meeting to be reminded of', async () => {
    const { read, shown, reminders } = await begin([occurrence(START - HOUR)]);
    await read([occurrence(START + HOUR)]);
    expect((await shown()).map((row) => row.slice(0, 2))).toEqual([
      [START - HOUR, 'note 0'],
      [START + HOUR, ''],
    ]);
    expect(reminders()).toEqual([START + HOUR]);
  });

  test.each([0, HOUR])('a series split and shifted by %i ms stays one series', async (by) => {
    const { app, read, shown } = await begin(weekly());
    const following = (startAt) => occurrence(startAt + by, { seriesId: 'second-half' });
    await app.advance(HOUR * 12);
    await read([occurrence(LAST_WEEK), ...[THIS_WEEK, NEXT_WEEK].map(following)]);
    expect(await shown()).toEqual([
      [LAST_WEEK, 'note 0'],
      [THIS_WEEK + by, 'note 1'],
      [NEXT_WEEK + by, 'note 2'],
    ]);
    await app.advance(7 * DAY);
    await read([THIS_WEEK, NEXT_WEEK, NEXT_WEEK + 7 * DAY].map(following));
    const keys = (await app.listed()).map(({ seriesKey }) => seriesKey);
    expect(keys).toEqual(Array(4).fill(keys[0]));
  });

  test.each(['work', 'work-2'])('all ids replaced, in calendar %s, changes nothing', async (id) => {
    const { app, ids, read, reminders } = await begin([...weekly(), event()]);
    const before = reminders();
    await read({
      [id]: [...weekly({ seriesId: 'new-weekly' }), event({ seriesId: 'new-budget' })],
    });
    expect(await app.listed()).toMatchObject(ids.map((id) => ({ id, isCancelled: false })));
    expect(reminders()).toEqual(before);
  });

  test('a deleted event’s meeting leaves the lists, unless it has content', async () => {
    const { app, ids, read, shown, reminders } = await begin(weekly(), { withNotes: false });
    await app.write(ids[1], 'Prepared');
    await read([]);
    expect(await shown()).toEqual([[THIS_WEEK, 'Prepared', 'gone']]);
    expect(reminders()).toEqual([]);
  });

  test('one invitation in two calendars is one meeting, which the stale one cannot move back', async () => {
    const { read, shown, reminders } = await begin({ home: [event()], work: [event()] });
    const moved = event({ startAt: START + DAY });
    await read({ home: [event()], work: [moved] });
    await read({ home: [event()], work: [moved] });
    expect(await shown()).toEqual([[START + DAY, 'note 0']]);
    expect(reminders()).toEqual([START + DAY]);
    await read({ home: [], work: [moved] });
    expect(reminders()).toEqual([START + DAY]);
  });

  test('two alike events of one calendar are two meetings', async () => {
    const { ids } = await begin([event(), event({ seriesId: 'other' })]);
    expect(ids).toHaveLength(2);
  });

  test('a meeting that the user deleted never comes back', async () => {
    const { app, ids, read, shown, reminders } = await begin([event()]);
    await app.api.deleteMeeting({ id: ids[0] });
    await read([event({ startAt: START + DAY })]);
    await app.api.purgeMeeting({ id: ids[0] });
    await read([event({ startAt: START + DAY })]);
    await read({ 'work-2': [event({ seriesId: 'new-id', startAt: START + DAY })] });
    expect([await shown(), reminders()]).toEqual([[], []]);
  });

  test('through any run of single edits, each note stays on its own occurrence', async () => {
    const edit = fc.record({
      n: fc.nat(4),
      hours: fc.integer({ min: -30, max: 30 }),
      kind: fc.nat(3),
    });
    for (const edits of await fc.sample(fc.array(edit, { minLength: 8 }), {
      seed: 11,
      numRuns: 5,
    })) {
      const events = [3, 4, 5, 6, 7].map((days) => occurrence(START + days * DAY));
      const { app, ids, read } = await begin(events);
      for (const { n, hours, kind } of edits) {
        const { originalStartAt, isCancelled } = events[n];
        if (isCancelled) continue;
        const startAt = originalStartAt + hours * HOUR + (n + 1) * MINUTE;
        events[n] = kind
          ? occurrence(originalStartAt, { startAt, isDetached: true, title: `Title ${kind}` })
          : { ...events[n], isCancelled: true };
        await read(events.filter((e) => !e.isCancelled));
      }
      expect(await app.listed()).toHaveLength(5);
      for (const [n, { startAt, isCancelled }] of events.entries()) {
        expect(await app.api.getMeeting({ id: ids[n] })).toMatchObject({ startAt, isCancelled });
      }
    }
  });
});

test('two invitations that only look alike stay two meetings', async () => {
  const app = await openTestCore();
  await app.read({ home: [event()], work: [event({ seriesId: 'other' })] });
  expect(await app.listed()).toHaveLength(2);
});

test('meetings that become alike merge, and an editor open on either still saves', async () => {
  const app = await openTestCore();
  const home = [event({ uid: null })];
  await app.read({ home, work: [event({ uid: null, title: 'Budget' })] });
  const ids = (await app.listed()).map(({ id }) => id);
  for (const meetingId of ids) await app.api.appendToNote({ meetingId, text: `in ${meetingId}` });
  await app.read({ home, work: home });
  for (const meetingId of ids) await app.api.addTodo({ meetingId, text: 'Late' });

  expect(await app.listed()).toMatchObject([{ id: ids.toSorted()[0], totalTodos: 2 }]);
  expect((await app.noteOf(ids[0])).split('\n').sort()).toEqual(ids.map((id) => `in ${id}`).sort());
  expect(app.notifier.scheduled).toHaveLength(1);
});
