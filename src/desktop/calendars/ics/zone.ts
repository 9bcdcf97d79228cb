import type { Zone as LuxonZone } from 'luxon';
import { DAY, MINUTE, type Instant } from '@/core/time';
import type { WallTime } from './properties';

export interface Zone {
  toInstant(wall: WallTime): Instant;
  toWall(at: Instant): WallTime;
}

/** Makes a zone from a function that gives its distance from UTC, in milliseconds. */
export function zoneWithOffsets(offsetAt: (at: Instant) => number): Zone {
  const daily = new Map<number, number>();
  function offsetOnDay(day: number): number {
    const offset = daily.get(day) ?? offsetAt(day * DAY);
    daily.set(day, offset);
    return offset;
  }

  return {
    toWall: (at) => at + offsetAt(at),
    // RFC 5545: a reading that happens twice is the first; one that is skipped keeps the old offset.
    toInstant(wall) {
      const day = Math.floor(wall / DAY);
      const [before, after] = [offsetOnDay(day - 1), offsetOnDay(day + 2)];
      if (before === after || offsetAt(wall - before) === before) return wall - before;
      return wall - (offsetAt(wall - after) === after ? after : before);
    },
  };
}

export const fromLuxon = (zone: LuxonZone): Zone =>
  zoneWithOffsets((at) => Math.round(zone.offset(at) * MINUTE));
