import { DAY, type Span } from '@/core/time';
import type { Component } from './components';
import { linesOf, momentOf, parseDuration, textOf, type Moment } from './properties';
import { rulesOf } from './rules';
import type { FindZone } from './zones';

/** One VEVENT: a single event, a series, or a change to one occurrence of a series. */
export interface Entry {
  component: Component;
  findZone: FindZone;
  /** Its calendar is a notice of cancellation. */
  isWithdrawn: boolean;
}

/** No clock is further than this from UTC. */
export const ZONE_SLACK = DAY;

export function startOf({ component }: Entry): Moment {
  if (!component.isClosed) throw new Error('it lacks its BEGIN:VEVENT or END:VEVENT');
  const start = momentOf(component, 'DTSTART') ?? momentOf(component, 'RECURRENCE-ID');
  if (!start) throw new Error('it has no start');
  return start;
}

/** Its end, its duration, or null if it states neither. */
export function endOf({ component }: Entry): Moment | number | null {
  const end = momentOf(component, 'DTEND');
  if (end) return end;
  const duration = textOf(component, 'DURATION');
  return duration ? parseDuration(duration) : null;
}

export const changesFuture = ({ component }: Entry): boolean =>
  /;RANGE="?THISANDFUTURE/i.test(linesOf(component, 'RECURRENCE-ID')[0] ?? '');

/** A cheap test, without zones or rules, that rules out most of a calendar's history. */
export function mayTouch(entry: Entry, window: Span): boolean {
  const start = startOf(entry).wall;
  if (changesFuture(entry) || linesOf(entry.component, 'RDATE').length > 0) return true;
  if (start - ZONE_SLACK > window.endAt) return false;

  const end = endOf(entry) ?? DAY;
  const length = Math.max(0, typeof end === 'number' ? end : end.wall - start);
  const lastStarts = rulesOf(entry.component, 'RRULE').map(({ until }) =>
    until ? until.wall + DAY : Infinity,
  );
  return Math.max(start, ...lastStarts) + length + ZONE_SLACK > window.startAt;
}

const sequenceOf = (entry: Entry) => Number(textOf(entry.component, 'SEQUENCE')) || 0;
const stampOf = ({ component }: Entry) =>
  textOf(component, 'LAST-MODIFIED') ?? textOf(component, 'DTSTAMP') ?? '';

/** Of two versions, the higher SEQUENCE, then the later change, then the second. */
export function newer(first: Entry, second: Entry): Entry {
  const lead = sequenceOf(first) - sequenceOf(second);
  return lead > 0 || (lead === 0 && stampOf(first) > stampOf(second)) ? first : second;
}
