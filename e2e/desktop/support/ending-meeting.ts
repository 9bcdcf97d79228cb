import { writeFileSync } from 'node:fs';

const stamp = (at: number) => new Date(at).toISOString().replace(/[-:]|\.\d+/g, '');

/** Writes a calendar file of half-hour meetings that end at the given times. */
export function writeCalendar(path: string, endTimes: Record<string, number>) {
  const events = Object.entries(endTimes).flatMap(([title, endAt], index) => [
    'BEGIN:VEVENT',
    `UID:meeting-${index}@example.com`,
    `DTSTAMP:${stamp(Date.now())}`,
    `DTSTART:${stamp(endAt - 30 * 60_000)}`,
    `DTEND:${stamp(endAt)}`,
    `SUMMARY:${title}`,
    'END:VEVENT',
  ]);
  const head = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Example//EN'];
  writeFileSync(path, [...head, ...events, 'END:VCALENDAR', ''].join('\r\n'));
}
