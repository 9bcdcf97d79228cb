import { at, event, occurrence, openTestCore, START } from '@test/core';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time';

const END = START + 90 * MINUTE;
const endingAt = (endAt, seriesId, more = {}) =>
  event({ seriesId, title: seriesId, startAt: endAt - 30 * MINUTE, ...more });
const times = ({ notifier }) => notifier.scheduled.map(({ fireAt }) => fireAt);

async function withMeeting(options?) {
  const app = await openTestCore(options);
  await app.read([event()]);
  const [{ id }] = await app.listed();
  return { app, id, reminder: () => app.api.getReminder({ meetingId: id }) };
}

describe('a meeting’s reminder', () => {
  test('comes once, after the delay, in the specified words, and opens its note', async () => {
    const { app, id, reminder } = await withMeeting();
    expect(await reminder()).toEqual({
      state: 'scheduled',
      reason: null,
      fireAt: END + 2 * MINUTE,
    });
    await app.advance(92 * MINUTE - 1);
    expect(app.notifier.shown).toEqual([]);
    await app.advance(1);
    await app.restart();
    await app.read([event()]);
    expect(app.notifier.shown).toMatchObject([
      {
        body: "How did 'Budget review' go? Add notes and to-dos.",
        path: `/meeting/${id}?focus=note`,
      },
    ]);
    expect((await reminder()).state).toBe('sent');
  });

  test('is left to a system that delivers by itself, and counted as sent', async () => {
    const { app, reminder } = await withMeeting({ systemDelivers: true });
    await app.advance(3 * HOUR);
    expect(app.notifier.shown).toEqual([]);
    expect((await reminder()).state).toBe('sent');
  });

  test('follows the event and the delay, and is cancelled with the event', async () => {
    const { app, reminder } = await withMeeting();
    await app.read([event({ startAt: START + 2 * HOUR })]);
    expect(times(app)).toEqual([END + HOUR + 2 * MINUTE]);
    await app.api.updateSettings({ reminderDelayMin: 0 });
    await app.advance(0);
    expect(times(app)).toEqual([END + HOUR]);
    await app.read([]);
    expect(times(app)).toEqual([]);
    expect((await reminder()).state).toBe('cancelled');
  });

  test('comes again when a meeting that was missed is moved ahead', async () => {
    const { app } = await withMeeting();
    await app.advance(2 * HOUR);
    await app.read([event({ startAt: START + DAY })]);
    expect(times(app)).toEqual([START + DAY + 32 * MINUTE]);
    expect(app.notifier.withdrawn).toEqual([app.notifier.shown[0].id]);
  });

  test('is skipped for a meeting found after its end, which still needs notes', async () => {
    const app = await openTestCore();
    await app.read([endingAt(START - MINUTE, 'over')]);
    await app.addMeeting('By hand');
    await app.advance(HOUR);
    expect([app.notifier.shown, times(app)]).toEqual([[], []]);
    expect((await app.api.getHome()).needsNotes.map((m) => m.title)).toEqual(['over', 'By hand']);
  });

  test('is withdrawn by writing after the end, but not by a note prepared ahead', async () => {
    const { app, id, reminder } = await withMeeting();
    await app.write(id, 'Ask about travel');
    await app.advance(92 * MINUTE);
    expect(app.notifier.shown).toHaveLength(1);
    expect(app.notifier.withdrawn).toEqual([]);
    await app.api.addTodo({ meetingId: id, text: 'Book it' });
    await app.advance(0);
    expect(app.notifier.withdrawn).toEqual([app.notifier.shown[0].id]);
    expect(await reminder()).toMatchObject({ state: 'sent', reason: 'written' });
  });

  test('never comes if the note is written during the delay', async () => {
    const { app, id } = await withMeeting();
    await app.advance(91 * MINUTE);
    await app.write(id, 'Agreed');
    await app.advance(HOUR);
    expect(app.notifier.shown).toEqual([]);
  });

  test('comes back ten minutes after a snooze', async () => {
    const { app, id } = await withMeeting();
    await app.advance(92 * MINUTE);
    await app.api.snoozeReminder({ meetingIds: [id] });
    expect(times(app)).toEqual([END + 12 * MINUTE]);
    await app.advance(10 * MINUTE);
    await app.advance(HOUR);
    expect(app.notifier.shown).toHaveLength(2);
  });

  test('does not come late for a meeting restored after its time', async () => {
    const { app, id } = await withMeeting();
    await app.api.deleteMeeting({ id });
    await app.advance(3 * HOUR);
    await app.api.restoreMeeting({ id });
    await app.advance(0);
    expect(app.notifier.shown).toEqual([]);
  });

  test('keeps coming after the trial, and can leave the title out', async () => {
    const app = await openTestCore();
    await app.api.updateSettings({ hideTitles: true });
    await app.read([event({ startAt: START + 8 * DAY })]);
    await app.advance(9 * DAY);
    expect(app.notifier.shown[0].body).toBe('How did your meeting go? Add notes and to-dos.');
  });

  test('is tried again when the system could not show it', async () => {
    const { app } = await withMeeting();
    const { show } = app.notifier;
    app.notifier.show = () => Promise.reject(new Error('no server'));
    await app.advance(2 * HOUR);
    expect(app.errors.splice(0)).toHaveLength(1);
    Object.assign(app.notifier, { show, permission: 'unavailable' });
    await app.advance(MINUTE);
    expect(app.notifier.shown).toEqual([]);
    app.notifier.permission = 'granted';
    await app.advance(MINUTE);
    expect(app.notifier.shown).toHaveLength(1);
  });

  test('of the sample meeting comes in a minute, whatever the rules', async () => {
    const app = await openTestCore({ now: at('2027-01-09T10:00Z') });
    await app.api.updateSettings({ skipWeekends: true, reminderDelayMin: 30 });
    await app.api.addSampleMeeting();
    await app.advance(MINUTE);
    expect(app.notifier.shown[0].body).toContain("'Sample meeting'");
  });
});

describe('skip rules', () => {
  test('weekends are those of the device’s present zone', async () => {
    const app = await openTestCore({ zone: 'America/New_York' });
    await app.api.updateSettings({ skipWeekends: true });
    await app.read([endingAt(at('2027-01-09T01:00Z'), 'Friday evening in New York')]);
    expect(times(app)).toHaveLength(1);
    app.time.zone = 'Europe/Berlin';
    await app.advance(0);
    expect(times(app)).toEqual([]);
  });

  test('solo events are skipped, but not meetings added by hand', async () => {
    const { app, reminder } = await withMeeting();
    await app.api.updateSettings({ skipSolo: true });
    await app.addMeeting('By hand', START + 3 * HOUR);
    await app.read([event({ attendees: event().attendees.slice(0, 1) })]);
    expect(await reminder()).toMatchObject({ state: 'skipped', reason: 'solo' });
    await app.advance(4 * HOUR);
    expect(app.notifier.shown.map(({ body }) => body)).toEqual([
      expect.stringContaining('By hand'),
    ]);
    expect((await app.api.getHome()).needsNotes.map((m) => m.title)).toEqual(['By hand']);
  });

  test('a series or a title can be muted and unmuted', async () => {
    const app = await openTestCore();
    const lunches = ['Lunch', 'LUNCH'].map((title, n) =>
      event({ seriesId: `lunch${n}`, title, startAt: START + (3 + 24 * n) * HOUR }),
    );
    await app.read([occurrence(START + HOUR), occurrence(START + 7 * DAY), ...lunches]);
    const [weekly, lunch] = await app.listed();
    await app.api.mute({ meetingId: weekly.id, by: 'series' });
    const id = await app.api.mute({ meetingId: lunch.id, by: 'title' });
    await app.advance(0);
    expect(times(app)).toEqual([]);
    await app.api.unmute({ id });
    await app.advance(0);
    expect(times(app)).toHaveLength(2);
    expect(await app.api.listMutes()).toMatchObject([{ by: 'series', label: 'Weekly sync' }]);
  });
});

describe('several meetings', () => {
  test('within two minutes of each other share one notification', async () => {
    const app = await openTestCore();
    await app.read([0, 2, 3, 30].map((minutes, n) => endingAt(END + minutes * MINUTE, 'ABCD'[n])));
    expect(app.notifier.scheduled).toMatchObject([
      {
        fireAt: END + 4 * MINUTE,
        body: "How did 'A' and 'B' go? Add notes and to-dos.",
        path: '/?section=needs-notes',
      },
      { kind: 'reminder', fireAt: END + 5 * MINUTE },
      { kind: 'reminder', fireAt: END + 32 * MINUTE },
    ]);
  });

  test('that came due during sleep are shown once, together', async () => {
    const app = await openTestCore();
    await app.read([0, 1, 2, 3, 30].map((hours, n) => endingAt(END + hours * HOUR, 'ABCDE'[n])));
    await app.advance(DAY);
    await app.advance(MINUTE);
    expect(app.notifier.shown).toMatchObject([
      { title: '4 meetings ended', body: "How did 'A', 'B' and 2 more go? Add notes and to-dos." },
    ]);
  });

  test('have only the next 50 scheduled, and the rest roll forward', async () => {
    const app = await openTestCore({ systemDelivers: true });
    const ends = Array.from({ length: 60 }, (_, n) => END + n * HOUR);
    await app.read(ends.map((endAt, n) => endingAt(endAt, `m${n}`)));
    const fireTimes = ends.map((endAt) => endAt + 2 * MINUTE);
    expect(times(app)).toEqual(fireTimes.slice(0, 50));
    await app.advance(6 * HOUR);
    expect(times(app)).toEqual(fireTimes.slice(5, 55));
    await app.advance(3 * DAY);
    expect(app.notifier.shown).toMatchObject([{ title: '5 meetings ended' }]);
  });

  test('can be held until a gap, and a muted lunch is one', async () => {
    const app = await openTestCore();
    await app.api.updateSettings({ holdUntilGap: true });
    await app.read(
      ['A', 'B', 'Lunch', 'C'].map((name, n) => endingAt(END + n * 30 * MINUTE, name)),
    );
    expect(times(app)).toEqual([END + 92 * MINUTE]);
    await app.api.mute({ meetingId: (await app.listed())[2].id, by: 'title' });
    await app.advance(0);
    expect(times(app)).toEqual([END + 32 * MINUTE, END + 92 * MINUTE]);
  });
});

describe('notices', () => {
  test('a brief comes before a meeting only while something is open from last time', async () => {
    const app = await openTestCore();
    await app.api.updateSettings({ briefBeforeMeetings: true });
    await app.read([-6, 1, 8].map((days) => occurrence(START + days * DAY)));
    const briefs = () => app.notifier.scheduled.filter(({ kind }) => kind === 'brief');
    expect(briefs()).toEqual([]);
    const { id } = await app.api.addTodo({ meetingId: (await app.listed())[0].id, text: 'Call' });
    await app.advance(DAY - 5 * MINUTE);
    await app.advance(MINUTE);
    expect(app.notifier.shown).toMatchObject([
      { body: "'Weekly sync' has 1 open to-do from last time." },
    ]);
    expect(briefs()).toHaveLength(1);
    await app.api.setTodoDone({ id, done: true });
    await app.advance(0);
    expect(briefs()).toEqual([]);
  });

  test('the morning reminder counts what is due, at the local hour, once a day', async () => {
    const app = await openTestCore({ zone: 'Europe/Berlin' });
    const meetingId = await app.addMeeting();
    await app.api.addTodo({ meetingId, text: 'Late', dueDate: '2027-01-06' });
    await app.api.addTodo({ meetingId, text: 'Soon', dueDate: '2027-01-07' });
    await app.api.updateSettings({ morningReminder: true });
    await app.advance(0);
    expect(app.notifier.shown).toEqual([]);
    expect(times(app)[0]).toBe(at('2027-01-07T07:00Z'));
    await app.advance(DAY);
    await app.advance(HOUR);
    expect(app.notifier.shown).toMatchObject([
      { body: '1 to-do due today, 1 overdue.', path: '/todos' },
    ]);
  });
});
