import { at, event, openTestCore, START } from '@test/core';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time';

async function sections({ api }) {
  const { staleAt, ...home } = await api.getHome();
  const all = { ...home, earlier: (await api.listEarlier({})).items };
  return Object.fromEntries(
    Object.entries(all).map(([name, meetings]) => [name, meetings.map(({ title }) => title)]),
  );
}

describe('Home', () => {
  test('puts each meeting in one section, by the day in the device’s zone', async () => {
    const app = await openTestCore({ zone: 'America/New_York', now: at('2027-01-07T02:00Z') });
    const add = (title, iso) => app.addMeeting(title, at(iso));
    await add('Over a week ago', '2026-12-31T01:00Z');
    await add('Monday, empty', '2027-01-04T15:00Z');
    await app.write(await add('Yesterday, written', '2027-01-06T04:00Z'), 'Done');
    await app.write(await add('Morning, written', '2027-01-06T14:00Z'), 'Done');
    await app.write(await add('Noon, blank', '2027-01-06T17:00Z'), ' \n');
    await add('Running', '2027-01-07T01:45Z');
    await add('Tomorrow', '2027-01-07T05:00Z');
    expect(await sections(app)).toEqual({
      needsNotes: ['Noon, blank', 'Monday, empty'],
      today: ['Morning, written', 'Running'],
      upcoming: ['Tomorrow'],
      earlier: ['Yesterday, written', 'Over a week ago'],
    });
    expect((await app.api.getHome()).staleAt).toBe(at('2027-01-07T02:15Z'));
  });

  test('Needs notes can reach zero', async () => {
    const app = await openTestCore();
    const ids = [];
    for (const title of ['Nothing', 'Muted', 'To-do']) ids.push(await app.addMeeting(title));
    await app.addMeeting('Sunday', START - 3 * DAY);
    await app.read([event({ startAt: START - HOUR })]);
    expect((await sections(app)).needsNotes).toHaveLength(5);

    await app.api.setNothingToNote({ meetingIds: [ids[0]], value: true });
    await app.api.mute({ meetingId: ids[1], by: 'title' });
    await app.api.addTodo({ meetingId: ids[2], text: 'Call' });
    await app.api.updateSettings({ skipWeekends: true });
    await app.read([]);
    expect((await sections(app)).needsNotes).toEqual([]);
  });

  test('Earlier pages through meetings that start together', async () => {
    const app = await openTestCore();
    for (let n = 0; n < 5; n++) await app.addMeeting(`Old ${n}`, START - 30 * DAY);
    const first = await app.api.listEarlier({ limit: 3 });
    const second = await app.api.listEarlier({ limit: 3, after: first.next });
    expect(new Set([...first.items, ...second.items].map(({ title }) => title)).size).toBe(5);
    expect(second.next).toBeNull();
  });
});

describe('a manual meeting', () => {
  test.each([
    [{ title: '  ' }, 'Enter a title.'],
    [{ title: 'x'.repeat(201) }, 'at most 200 characters'],
    [{ endAt: START }, 'The end must be after the start.'],
    [{ endAt: at('9999-01-01') }, 'between 1900 and 2200'],
  ])('is refused with %o', async (fault, message) => {
    const { api } = await openTestCore();
    const meeting = { title: 'Chat', startAt: START, endAt: START + MINUTE, ...fault };
    await expect(api.addMeeting(meeting)).rejects.toThrow(message);
  });

  test('can be edited, while a calendar’s meeting cannot', async () => {
    const app = await openTestCore();
    const id = await app.addMeeting('Chat');
    await app.read([event()]);
    const meeting = { title: 'Walk', startAt: START + DAY, endAt: START + DAY + HOUR };
    await app.api.editMeeting({ id, meeting });
    const [fromCalendar, edited] = await app.listed();
    expect(edited).toMatchObject(meeting);
    await expect(app.api.editMeeting({ id: fromCalendar.id, meeting })).rejects.toThrow('calendar');
  });
});
