import { DAY, type Instant, type Span } from '@/core/time';
import { endOf, startOf, ZONE_SLACK, type Entry } from './entry';
import { periodsOf, type Moment, type WallTime } from './properties';
import { expandRule, rulesOf, type Rule } from './rules';
import type { Zone } from './zone';

/** An entry's first occurrence, placed in its zone. */
export interface Timing {
  start: Moment;
  zone: Zone;
  startAt: Instant;
  /** Null if the entry does not say. */
  length: number | null;
}

/** A time without a zone of its own is read in the zone of what it belongs to. */
const instantOf = ({ wall, tzid }: Moment, entry: Entry, zone: Zone): Instant =>
  (tzid ? entry.findZone(tzid) : zone).toInstant(wall);

function lengthOf(startAt: Instant, end: Moment | number | null, entry: Entry, zone: Zone) {
  if (end === null) return null;
  const length = typeof end === 'number' ? end : instantOf(end, entry, zone) - startAt;
  if (length < 0) throw new Error('it ends before it starts');
  return length;
}

export function timingOf(entry: Entry, floating: Zone): Timing {
  const start = startOf(entry);
  const zone = start.tzid ? entry.findZone(start.tzid) : floating;
  const startAt = zone.toInstant(start.wall);
  return { start, zone, startAt, length: lengthOf(startAt, endOf(entry), entry, zone) };
}

const dayOf = (wall: WallTime) => Math.floor(wall / DAY) * DAY;

/** The start of the occurrence that a RECURRENCE-ID or RDATE names, even as a mere date. */
export function slotOf(moment: Moment, entry: Entry, { start, zone }: Timing): Instant {
  if (!moment.isDate && !start.isDate) return instantOf(moment, entry, zone);
  // An all-day series is named by a midnight, which may have been turned into UTC.
  const day = dayOf(moment.tzid === 'UTC' ? moment.wall + DAY / 2 : moment.wall);
  return zone.toInstant(day + start.wall - dayOf(start.wall));
}

function startsByRule(rule: Rule, entry: Entry, { start, zone }: Timing, span: Span): Instant[] {
  const { until } = rule;
  // An UNTIL that is a date includes that day.
  const last = until?.isDate ? { ...until, wall: until.wall + DAY - 1 } : until;
  const lastAt = last ? instantOf(last, entry, zone) : Infinity;
  const to = Math.min(span.endAt, lastAt) + ZONE_SLACK;
  return expandRule(rule, start.wall, span.startAt - ZONE_SLACK, to)
    .map(zone.toInstant)
    .filter((at) => at <= lastAt);
}

/** Where a series puts its occurrences, before any is edited. */
export interface Schedule {
  repeats: boolean;
  /** At least those that start in the span, each with its length if it has one of its own. */
  slots: Map<Instant, number | null>;
  isExcluded(slot: Instant): boolean;
}

export function scheduleOf(entry: Entry, timing: Timing, span: Span): Schedule {
  const { component } = entry;
  const { zone } = timing;
  const starts = (rule: Rule) => startsByRule(rule, entry, timing, span);

  const rules = rulesOf(component, 'RRULE');
  const listed = periodsOf(component, 'RDATE');
  const slots: Schedule['slots'] = new Map();
  for (const at of [timing.startAt, ...rules.flatMap(starts)]) slots.set(at, null);
  for (const period of listed) {
    const at = slotOf(period, entry, timing);
    slots.set(at, lengthOf(at, period.end, entry, zone));
  }

  const excluded = new Set(rulesOf(component, 'EXRULE').flatMap(starts));
  const excludedDays = new Set<WallTime>();
  for (const moment of periodsOf(component, 'EXDATE')) {
    if (moment.isDate) excludedDays.add(moment.wall);
    else excluded.add(slotOf(moment, entry, timing));
  }

  return {
    repeats: rules.length + listed.length > 0,
    slots,
    isExcluded: (at) =>
      excluded.has(at) || (excludedDays.size > 0 && excludedDays.has(dayOf(zone.toWall(at)))),
  };
}
