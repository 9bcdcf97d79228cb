import ICAL from 'ical.js';
import { Duration } from 'luxon';
import type { Component } from './components';

/** A clock reading without a zone, as the milliseconds it would be in UTC. */
export type WallTime = number;

export interface Moment {
  wall: WallTime;
  isDate: boolean;
  /** Null for a floating time or a date. */
  tzid: string | null;
}

export interface Property {
  /** By lower-case name. */
  parameters: Record<string, string | undefined>;
  value: string;
}

/** The parser's time grows with the square of a line's parameters. */
const MAX_PARSED_LENGTH = 100_000;

const patterns = new Map<string, RegExp>();

/** What follows the name on each line of that name, from its `;` or `:`. */
export function linesOf(component: Component, name: string): string[] {
  let pattern = patterns.get(name);
  if (!pattern) patterns.set(name, (pattern = new RegExp(`\\n${name}[;:][^\\n]*`, 'gi')));
  return component.lines.match(pattern)?.map((line) => line.slice(name.length + 1).trimEnd()) ?? [];
}

/** Reads lines as text. One that is garbled is left out: a bad guest is no reason to lose a meeting. */
export function propertiesOf(component: Component, name: string): Property[] {
  return linesOf(component, name).flatMap((line) => {
    // Most lines have nothing to parse.
    if (line[0] === ':' && !line.includes('\\')) return { parameters: {}, value: line.slice(1) };
    try {
      // Under any other name, the parser might leave the value escaped.
      const [, parameters, , value] = ICAL.parse.property(
        `COMMENT${line.slice(0, MAX_PARSED_LENGTH)}`,
      ) as unknown[];
      return { parameters, value: String(value) } as Property;
    } catch {
      return [];
    }
  });
}

export const textOf = (component: Component, name: string): string | null =>
  propertiesOf(component, name)[0]?.value.trim() || null;

const DATE_TIME = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)?)?(Z)?$/i;

export function parseMoment(text: string, tzid: string | null = null): Moment {
  const [, year, month, day, hour, minute = '00', second = '00', utc] =
    DATE_TIME.exec(text.trim()) ?? [];
  const midnight = Date.parse(`${year}-${month}-${day}T00:00Z`);
  const wall = Date.parse(`${year}-${month}-${day}T${hour ?? '00'}:${minute}:${second}Z`);
  // Date.parse rolls 30 February over into March.
  if (Number.isNaN(wall) || new Date(midnight).getUTCDate() !== Number(day)) {
    throw new Error(`“${text.slice(0, 40)}” is not a date`);
  }
  return hour
    ? { wall, isDate: false, tzid: utc ? 'UTC' : tzid }
    : { wall, isDate: true, tzid: null };
}

export function parseDuration(text: string): number {
  const duration = Duration.fromISO(text.trim().toUpperCase().replace(/^\+/, ''));
  if (!duration.isValid) throw new Error(`“${text.slice(0, 40)}” is not a duration`);
  return duration.toMillis();
}

export interface Period extends Moment {
  /** The end or duration after the slash of an RDATE period. */
  end: Moment | number | null;
}

/** Split at the last colon, because Exchange leaves zone names such as `(UTC+01:00) Bern` unquoted. */
export function periodsOf(component: Component, name: string): Period[] {
  return linesOf(component, name).flatMap((line) => {
    const colon = line.lastIndexOf(':');
    const zone = /;TZID=(.*?)(?:;[\w-]+=|$)/is.exec(line.slice(0, colon))?.[1];
    const tzid = zone ? cleanZoneName(zone) || null : null;
    const values = line.slice(colon + 1).split(',');
    return values.filter(Boolean).map((value) => {
      const [start = '', end] = value.split('/');
      if (!end) return { ...parseMoment(start, tzid), end: null };
      const until = /P/i.test(end) ? parseDuration(end) : parseMoment(end, tzid);
      return { ...parseMoment(start, tzid), end: until };
    });
  });
}

export const momentOf = (component: Component, name: string): Moment | null =>
  periodsOf(component, name)[0] ?? null;

/** A zone's name is quoted where it is used and escaped where it is defined, or neither. */
export const cleanZoneName = (name: string): string => name.replace(/["\\]/g, '').trim();
