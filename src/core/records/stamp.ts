import type { Instant } from '../time';

/** A hybrid logical time, then the writer's id. Stamps order as text. */
export type Stamp = string;

/** When each field of a record was last written. A field never written has none, and loses. */
export type Clocks = Record<string, Stamp>;

const TIME_DIGITS = 9;

const stampAt = (time: number, writer: string): Stamp =>
  Math.floor(time).toString(36).padStart(TIME_DIGITS, '0') + writer;

/**
 * Later than every write that the record has had, whatever the wall clock says. Each record keeps
 * its own logical time, so one device's wrong clock does not spread to the whole library.
 */
export function nextStamp(clocks: Clocks, now: Instant, writer: string): Stamp {
  const times = Object.values(clocks).map((stamp) => parseInt(stamp.slice(0, TIME_DIGITS), 36));
  return stampAt(Math.max(now, Math.max(0, ...times) + 1), writer);
}

/**
 * For what a device merely found in a calendar. Counted in seconds, it is below the stamp of any
 * change, so a stale feed read for the first time cannot undo one.
 */
export const discoveryStamp = (now: Instant, writer: string): Stamp => stampAt(now / 1000, writer);
