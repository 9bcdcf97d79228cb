import { DAY, type Instant, type PlainDate } from '@/core/time';

const pad = (value: number, length = 2) => String(value).padStart(length, '0');

/** The day of an instant, in the device's zone. */
export function localDate(at: Instant): PlainDate {
  const date = new Date(at);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** The time of an instant as HH:mm, in the device's zone. */
export function localClock(at: Instant): string {
  const date = new Date(at);
  return `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

/** The instant of a day and an HH:mm time, in the device's zone. */
export const instantOf = (date: PlainDate, clock = '12:00'): Instant =>
  new Date(`${date}T${clock}`).getTime();

export const addDays = (date: PlainDate, days: number): PlainDate =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** An HH:mm time, placed on a day without a clock change. */
export const instantOfClock = (clock: string): Instant => instantOf('2001-01-15', clock);
