import { DateTime } from 'luxon';
import { HOUR, MINUTE } from '@/core/time';
import type { App } from '../support';
import { writeCalendar, type Event } from './calendar-file';

/** A zone in which it is now early afternoon, so that today has a past and a future. */
export function afternoonZone(): string {
  const offset = ((14 - new Date().getUTCHours() + 34) % 24) - 10;
  return `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
}

export const LONG_TITLE =
  'Quarterly cross-functional review of the Nordics warehouse migration, the supplier contracts and everything left over from the Datenschutzfolgenabschätzung';

const ME = 'Alex Morgan';
const TEAM = [ME, 'Sam Okafor', 'Priya Nair', 'Jonas Müller'];

/** Fills the app with a week of meetings, notes and to-dos. Returns the ids that the tour visits. */
export async function seedWeek(app: App, zone: string) {
  const { api } = app;
  const today = DateTime.now().setZone(zone).startOf('day');
  const date = (days: number) => today.plus({ days }).toISODate();
  function event(title: string, day: number, hour: number, minutes: number, more = {}): Event {
    const startAt = today.plus({ days: day }).toMillis() + hour * HOUR;
    return { title, startAt, endAt: startAt + minutes * MINUTE, people: TEAM, ...more };
  }

  const work = [
    event('Product sync', -6, 9.5, 30, { repeat: 'FREQ=DAILY;INTERVAL=3', location: 'Room 4' }),
    event('Budget review', 0, 11, 60),
    event('Interview: staff designer', 0, 13, 45),
    event('Roadmap workshop', 0, 14, 90),
    event('1:1 with Priya', 0, 16, 30, { people: [ME, 'Priya Nair'] }),
    event('Customer call: Halden Freight', -1, 10, 45),
    event(LONG_TITLE, -1, 15, 90),
    event('Pricing page critique', -2, 11.5, 30),
    event('Incident review', -2, 16, 60),
    event('Vendor demo', -4, 10, 60),
    event('Board prep', 1, 9, 60),
    event('Hiring committee', 1, 13, 45),
    event('Launch go/no-go', 2, 15, 30),
  ];
  const personal = [event('Lunch', -1, 12, 45, { people: [], repeat: 'FREQ=DAILY;COUNT=2' })];
  await api.addCalendar({ source: writeCalendar(app, 'Work', work), me: 'alex@example.com' });
  await api.addCalendar({ source: writeCalendar(app, 'Personal', personal) });

  async function find(text: string, day: number) {
    const { items } = await api.searchMeetings({ text, from: date(day), to: date(day) });
    return items.find(({ title }) => title.includes(text)).id;
  }
  async function write(meetingId: string, note: string, todos = []) {
    await api.appendToNote({ meetingId, text: note });
    for (const { done, ...todo } of todos) {
      const { id } = await api.addTodo({ meetingId, ...todo });
      if (done) await api.setTodoDone({ id, done });
    }
    return meetingId;
  }

  await write(await find('Product sync', -6), 'Search ships behind a flag.');
  await write(await find('Product sync', -3), 'Import is the last blocker for the beta.', [
    { text: 'Write the beta announcement', dueDate: date(-1) },
    { text: 'Fix the import of large files', owner: 'Jonas Müller' },
  ]);
  await write(await find('Customer call', -1), 'They renew if the budget covers SSO by March.', [
    { text: 'Send the security questionnaire', dueDate: date(0) },
  ]);
  await write(await find('Incident review', -2), 'An expired certificate, and no alert for it.');
  await api.mute({ meetingId: await find('Lunch', 0), by: 'title' });
  await api.deleteMeeting({ id: await write(await find('Vendor demo', -4), 'Not a fit.') });
  await api.updateSettings({ onboarded: true });

  return {
    budget: await write(
      await find('Budget review', 0),
      'Agreed on 40k for the first quarter.\nContractors move to the platform budget.\nPriya wants the hiring plan before we commit to more.',
      [
        { text: 'Send the figures to finance', dueDate: date(2), owner: 'Sam Okafor' },
        { text: 'Draft the hiring plan', dueDate: date(5) },
        { text: 'Book the follow-up', done: true },
      ],
    ),
    series: await write(await find('Product sync', 0), 'Beta opens to twenty teams.'),
    long: await find(LONG_TITLE, -1),
  };
}

export type Week = Awaited<ReturnType<typeof seedWeek>>;
