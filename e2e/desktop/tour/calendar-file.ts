import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { App } from '../support';

export interface Event {
  title: string;
  startAt: number;
  endAt: number;
  people?: string[];
  /** An RRULE's value. */
  repeat?: string;
  location?: string;
}

const stamp = (at: number) => new Date(at).toISOString().replace(/[-:]|\.\d+/g, '');
const escaped = (text: string) => text.replace(/[,;\\]/g, '\\$&');
const address = (name: string) => `${name.split(' ')[0].toLowerCase()}@example.com`;

/** Writes the events to an .ics file in the app's data folder, and returns its path. */
export function writeCalendar(app: App, name: string, events: Event[]): string {
  const lines = events.flatMap(
    ({ title, startAt, endAt, people = [], repeat, location }, index) => [
      'BEGIN:VEVENT',
      `UID:${name}-${index}@example.com`,
      `SUMMARY:${escaped(title)}`,
      `DTSTART:${stamp(startAt)}`,
      `DTEND:${stamp(endAt)}`,
      ...(repeat ? [`RRULE:${repeat}`] : []),
      ...(location ? [`LOCATION:${escaped(location)}`] : []),
      ...people.map((person) => `ATTENDEE;CN=${person}:mailto:${address(person)}`),
      'END:VEVENT',
    ],
  );
  const path = join(app.home, `${name}.ics`);
  const calendar = ['BEGIN:VCALENDAR', 'VERSION:2.0', `X-WR-CALNAME:${name}`, ...lines];
  writeFileSync(path, [...calendar, 'END:VCALENDAR', ''].join('\r\n'));
  return path;
}
