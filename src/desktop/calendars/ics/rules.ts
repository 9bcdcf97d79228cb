import { RRuleTemporal } from 'rrule-temporal';
import { AppError, messageOf } from '@/core/errors';
import { DAY } from '@/core/time';
import type { Component } from './components';
import { linesOf, parseMoment, type Moment, type WallTime } from './properties';

/** Above one every quarter of an hour, around the clock. */
const MAX_PER_DAY = 100;
const MAX_STEPS = 50_000;

export interface Rule {
  /** Without its UNTIL, which only the caller can place in a zone. */
  pattern: string;
  until: Moment | null;
}

// Some producers write a COUNT of 0 or -1 to mean none.
const IGNORED_PART = /^$|=$|^UNTIL=|^COUNT=(0|-\d+)$/;

export function rulesOf(component: Component, name: 'RRULE' | 'EXRULE'): Rule[] {
  return linesOf(component, name).flatMap((line) => {
    const text = line
      .slice(line.indexOf(':') + 1)
      .replace(/\s/g, '')
      .toUpperCase();
    if (!text) return [];
    const until = /(?:^|;)UNTIL=([^;]+)/.exec(text)?.[1]?.replace(/[-:]/g, '');
    const parts = text.split(';').filter((part) => !IGNORED_PART.test(part));
    return { pattern: parts.join(';'), until: until ? parseMoment(until) : null };
  });
}

/**
 * The clock readings that a rule gives between two others, found without stepping through the years
 * before. Rules repeat on the wall clock, so they are run as if in UTC, which has no daylight saving.
 */
export function expandRule(rule: Rule, first: WallTime, from: WallTime, to: WallTime): WallTime[] {
  if (from > to || first > to) return [];
  const tooMany = () =>
    new AppError('too-large', `its rule repeats too often (max ${MAX_PER_DAY} times a day)`);
  const start = new Date(first).toISOString().replace(/[-:]|\.\d+/g, '');
  let found;
  try {
    found = new RRuleTemporal({
      rruleString: `DTSTART:${start}\nRRULE:${rule.pattern}`,
      maxIterations: MAX_STEPS,
      maxCandidateEvaluations: MAX_STEPS,
    }).between(new Date(from), new Date(to), true);
  } catch (error) {
    if (/^Maximum/.test(messageOf(error))) throw tooMany();
    throw new Error(`its repeat rule is not valid (${messageOf(error).slice(0, 80)})`, {
      cause: error,
    });
  }
  if (found.length > MAX_PER_DAY * Math.ceil((to - from) / DAY)) throw tooMany();
  return found.map((time) => time.epochMilliseconds);
}
