import type { CalendarRow, EventLink, MeetingRow } from '../db/schema';
import { findMeeting } from '../meetings/lookup';
import type { Store } from '../store';
import { overlaps, type Span } from '../time';
import { isMeeting } from './detection';
import {
  findLink,
  linksEndingAfter,
  removeLink,
  saveLink,
  updateSourceState,
  type LinkKey,
} from './links';
import { pairOccurrences } from './pairing';
import type { CalendarRead } from './port';
import {
  discover,
  follow,
  isSettled,
  knownMeeting,
  sightingOf,
  type FullSighting,
} from './publish';

const keyOf = ({ seriesId, occurrenceId }: Omit<LinkKey, 'calendarId'>) =>
  `${occurrenceId}\n${seriesId}`;

const isUnchanged = (link: EventLink, sighting: FullSighting) =>
  !link.gone &&
  link.startAt === sighting.startAt &&
  link.endAt === sighting.endAt &&
  link.titleKey === sighting.titleKey &&
  link.detailsKey === sighting.detailsKey;

/** A first read says nothing of change, so it corrects only a meeting that nothing else follows. */
const baselineFor = (meeting: MeetingRow, sighting: FullSighting, isSyncing: boolean) =>
  meeting.sourceState === 'live' || (isSyncing && meeting.sourceState === null) ? sighting : null;

interface Read extends CalendarRead {
  calendar: CalendarRow;
  window: Span;
  isSyncing: boolean;
}

/** Applies one successful read of a calendar. One that finds nothing new writes nothing. */
export function applyRead(store: Store, read: Read): void {
  const { calendar, events, skipped, window } = read;
  const sightings = new Map<string, FullSighting>();
  for (const event of events) {
    if (isMeeting(event, window)) sightings.set(keyOf(event), sightingOf(event, calendar));
  }
  const recent = linksEndingAfter(store, calendar.id, window.startAt);
  const links = new Map(recent.map((link) => [keyOf(link), link]));

  const appeared: FullSighting[] = [];
  const intactSeries = new Set<string>();
  for (const [key, sighting] of sightings) {
    const link = links.get(key) ?? findLink(store, sighting);
    if (link && !sighting.isDetached) intactSeries.add(link.seriesId);
    if (link && isUnchanged(link, sighting)) continue;
    const meeting = link && findMeeting(store, link.meetingId);
    if (meeting) follow(store, meeting, sighting, link);
    else appeared.push(sighting);
  }

  const wasUnreadable = (link: EventLink) =>
    skipped.some(({ seriesId }) => seriesId === null || seriesId === link.seriesId);
  // An occurrence still listed, as cancelled or declined, did not become another one.
  const listed = new Set(events.map(keyOf));
  const vanished = recent
    .filter((link) => overlaps(link, window) && !sightings.has(keyOf(link)) && !wasUnreadable(link))
    .map((link) => ({ link, asPaired: listed.has(keyOf(link)) ? { ...link, gone: true } : link }));
  const pairs = pairOccurrences(
    vanished.map(({ asPaired }) => asPaired),
    appeared,
    intactSeries,
  );

  const rekeyed = new Set<string>();
  const strangers = appeared.filter((sighting) => {
    const link = pairs.get(sighting);
    const meeting = link && findMeeting(store, link.meetingId);
    // One that was held and written about is not the one that the calendar now has ahead.
    const isAhead = sighting.endAt > store.now();
    if (!meeting || (isAhead && isSettled(store, meeting, sighting))) return true;
    removeLink(store, link);
    rekeyed.add(keyOf(link));
    follow(store, meeting, sighting, link);
    return false;
  });

  for (const { link } of vanished) {
    // Read again, since a merge above may have moved it to another meeting.
    const current = !link.gone && !rekeyed.has(keyOf(link)) && findLink(store, link);
    if (!current) continue;
    saveLink(store, { ...current, gone: true });
    updateSourceState(store, current.meetingId);
  }

  for (const sighting of strangers) {
    const meeting = knownMeeting(store, sighting);
    if (meeting) follow(store, meeting, sighting, baselineFor(meeting, sighting, read.isSyncing));
    else discover(store, sighting);
  }
}
