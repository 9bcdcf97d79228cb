import { DAY, HOUR, MINUTE, SECOND, type Instant } from '@/core/time';
import type { Component } from './components';
import { momentOf, periodsOf, textOf } from './properties';
import { expandRule, rulesOf } from './rules';
import { zoneWithOffsets, type Zone } from './zone';

const YEAR = 365 * DAY;

interface Transition {
  at: Instant;
  from: number;
  to: number;
}

function offsetOf(observance: Component, name: string): number | null {
  const match = /^([+-]?)(\d\d):?(\d\d)(\d\d)?$/.exec(textOf(observance, name) ?? '');
  if (!match) return null;
  const [, sign, hours, minutes, seconds = 0] = match;
  const size = Number(hours) * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND;
  return sign === '-' ? -size : size;
}

/** The listed transitions of a STANDARD or DAYLIGHT block, and its rule's last ones before `limit`. */
function transitionsOf(observance: Component, limit: Instant): Transition[] {
  const to = offsetOf(observance, 'TZOFFSETTO');
  if (to === null) throw new Error('its time zone is defined without an offset');
  const from = offsetOf(observance, 'TZOFFSETFROM') ?? to;
  const first = momentOf(observance, 'DTSTART')?.wall ?? 0;

  const ruled = rulesOf(observance, 'RRULE').flatMap((rule) => {
    // A day's grace covers an UNTIL in UTC, as the next onset is a year away.
    const last = Math.min(limit, rule.until?.wall ?? Infinity) + DAY;
    const isCounted = rule.pattern.includes('COUNT=');
    return expandRule(rule, first, isCounted ? first : last - 3 * YEAR, last);
  });
  const listed = periodsOf(observance, 'RDATE').map(({ wall }) => wall);
  return [first, ...listed, ...ruled].map((wall) => ({ at: wall - from, from, to }));
}

/** The zone that a VTIMEZONE describes. Only the years asked about are worked out. */
export function definedZone(definition: Component): Zone {
  const years = new Map<number, Transition[]>();
  return zoneWithOffsets((at) => {
    const year = Math.ceil(at / YEAR);
    const transitions =
      years.get(year) ??
      definition.children
        .flatMap((observance) => transitionsOf(observance, year * YEAR))
        .sort((a, b) => a.at - b.at);
    years.set(year, transitions);
    return transitions.findLast((each) => each.at <= at)?.to ?? transitions[0]?.from ?? 0;
  });
}
