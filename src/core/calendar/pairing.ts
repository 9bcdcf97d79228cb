import type { EventLink } from '../db/schema';
import { DAY, HOUR } from '../time';

/** An occurrence as a read reports it, in the terms of a link. */
export type Sighting = Omit<EventLink, 'meetingId' | 'gone'> & {
  isDetached: boolean;
  uid: string | null;
};

type Occurrence = EventLink | Sighting;

const SAME_DAY = 12 * HOUR;
const SAME_WEEK = 3.5 * DAY;

const repeats = ({ occurrenceId }: Occurrence) => occurrenceId !== '';
const placeInSeries = ({ originalStartAt, startAt }: Occurrence) => originalStartAt ?? startAt;
const distance = (a: Occurrence, b: Occurrence) => Math.abs(placeInSeries(a) - placeInSeries(b));

function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string | false) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key === false) continue;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(item);
  }
  return groups;
}

/** The one candidate nearer than all others; none if two are equally near. */
function nearest<Item extends Occurrence>(to: Occurrence, candidates: Item[]): Item | undefined {
  const [first, second] = [...candidates].sort((a, b) => distance(to, a) - distance(to, b));
  return first && second && distance(to, first) === distance(to, second) ? undefined : first;
}

interface Step {
  /** Only occurrences with the same key are compared; false leaves one out. */
  keyOf(occurrence: Occurrence): string | false;
  reach(links: EventLink[], sightings: Sighting[]): number;
}

const ifUnambiguous: Step['reach'] = (links, sightings) =>
  links.length === 1 && sightings.length === 1 ? Infinity : -1;

const isSighting = (occurrence: Occurrence): occurrence is Sighting => 'isDetached' in occurrence;
const isFresh = (occurrence: Occurrence) => isSighting(occurrence) || !occurrence.gone;

/**
 * Finds which new occurrences are old ones under another id, surest evidence first. Whatever is
 * ambiguous stays unpaired: a spare empty meeting costs less than a note on the wrong occurrence.
 *
 * @param intactSeries series in which some unedited occurrence kept its id, so none was shifted
 */
export function pairOccurrences<S extends Sighting>(
  vanished: EventLink[],
  appeared: S[],
  intactSeries: ReadonlySet<string>,
): Map<S, EventLink> {
  const wasRewritten = (o: Occurrence) => isFresh(o) && repeats(o) && !intactSeries.has(o.seriesId);
  const steps: Step[] = [
    // All ids replaced, a series split, or an invitation sent anew.
    { keyOf: (o) => `${o.titleKey} ${o.startAt} ${o.endAt}`, reach: ifUnambiguous },
    // An edited occurrence of a series whose id changed.
    {
      keyOf: (o) =>
        isFresh(o) && o.originalStartAt !== null && `${o.titleKey} ${o.originalStartAt}`,
      reach: ifUnambiguous,
    },
    // iOS gives an edited occurrence an id of its own, but keeps its original start.
    {
      keyOf: (o) =>
        (isSighting(o) ? o.isDetached && !o.uid : !o.gone) &&
        o.originalStartAt !== null &&
        `${o.originalStartAt}`,
      reach: ifUnambiguous,
    },
    // Android names an edited occurrence's series, but not which occurrence it was.
    {
      keyOf: (o) =>
        (isSighting(o) ? o.isDetached && o.originalStartAt === null : !o.gone) && o.seriesId,
      reach: (links, sightings) =>
        links.length !== sightings.length ? -1 : links.length === 1 ? Infinity : SAME_DAY,
    },
    // A whole series shifted.
    { keyOf: (o) => wasRewritten(o) && o.seriesId, reach: () => SAME_WEEK },
    // "This and following" shifted, which starts a new series.
    {
      keyOf: (o) => (isSighting(o) ? wasRewritten(o) : !o.gone && repeats(o)) && o.titleKey,
      reach: (links, sightings) =>
        links.length > 1 && sightings.length > 1 ? SAME_WEEK : SAME_DAY,
    },
  ];

  const pairs = new Map<S, EventLink>();
  const [freeLinks, freeSightings] = [new Set(vanished), new Set(appeared)];
  for (const { keyOf, reach } of steps) {
    const linkGroups = groupBy(freeLinks, keyOf);
    for (const [key, sightings] of groupBy(freeSightings, keyOf)) {
      const links = linkGroups.get(key) ?? [];
      for (const link of links) {
        const sighting = nearest(link, sightings);
        if (!sighting || nearest(sighting, links) !== link) continue;
        if (distance(link, sighting) > reach(links, sightings)) continue;
        pairs.set(sighting, link);
        freeLinks.delete(link);
        freeSightings.delete(sighting);
      }
    }
  }
  return pairs;
}
