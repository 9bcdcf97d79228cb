import { DateTime } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** A day without a zone, as YYYY-MM-DD. */
export type PlainDate = string;

export interface Span {
  startAt: Instant;
  endAt: Instant;
}

export const overlaps = (a: Span, b: Span): boolean => a.startAt < b.endAt && a.endAt > b.startAt;

// A fixed locale spares luxon from building a formatter to ask for the system's.
const inZone = (zone: string) => ({ zone, locale: 'en-US' });

export const localTime = (at: Instant, zone: string): DateTime =>
  DateTime.fromMillis(at, inZone(zone));

export const dateOf = (at: Instant, zone: string): PlainDate =>
  localTime(at, zone).toISODate() ?? '';

export const startOfDate = (date: PlainDate, zone: string): DateTime =>
  DateTime.fromISO(date, inZone(zone));

export function spanOfDate(date: PlainDate, zone: string): Span {
  const start = startOfDate(date, zone);
  return { startAt: start.toMillis(), endAt: start.plus({ days: 1 }).startOf('day').toMillis() };
}
