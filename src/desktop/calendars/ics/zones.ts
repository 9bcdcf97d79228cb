import { childrenOf, type Component } from './components';
import { definedZone } from './defined-zone';
import { ianaZone, namedZone } from './named-zone';
import { cleanZoneName, textOf } from './properties';
import { fromLuxon, type Zone } from './zone';

export type FindZone = (tzid: string) => Zone;

const MAX_NAME_LENGTH = 200;

function resolve(tzid: string, definition: Component | undefined): Zone | null {
  // Files often carry a stale or partial copy of an IANA zone, so the system's own comes first.
  const official = tzid.includes('/') || tzid === 'UTC' ? ianaZone(tzid) : null;
  if (official) return fromLuxon(official);
  if (definition) return definedZone(definition);
  const named = tzid.length > MAX_NAME_LENGTH ? null : namedZone(tzid);
  return named && fromLuxon(named);
}

function definitionsIn(calendar: Component): [string, Component][] {
  return childrenOf(calendar, 'VTIMEZONE')
    .filter((definition) => definition.children.length > 0)
    .map((each) => [cleanZoneName(textOf(each, 'TZID') ?? '').toLowerCase(), each]);
}

/** Gives each calendar its zones. Two calendars may define one name differently. */
export function zoneFinders(calendars: Component[]): (calendar: Component) => FindZone {
  const anywhere = new Map(calendars.flatMap(definitionsIn));
  // By content, as a server repeats the same definition with every event.
  const known = new Map<string, Zone | null>();

  return (calendar) => {
    const own = new Map(definitionsIn(calendar));
    const found = new Map<string, Zone>();
    return (tzid) => {
      const seen = found.get(tzid);
      if (seen) return seen;
      const definition = own.get(tzid.toLowerCase()) ?? anywhere.get(tzid.toLowerCase());
      const key = [tzid, ...(definition?.children ?? []).map((part) => part.lines)].join();
      if (!known.has(key)) known.set(key, resolve(tzid, definition));
      const zone = known.get(key);
      if (!zone) throw new Error(`its time zone “${tzid.slice(0, 80)}” is unknown`);
      found.set(tzid, zone);
      return zone;
    };
  };
}
