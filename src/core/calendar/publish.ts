import type { CalendarRow, EventLink, MeetingRow } from '../db/schema';
import { hashOf } from '../hash';
import { mergeDuplicatesOf } from '../meetings/duplicates';
import { meetingsInSlot, meetingsWithUid, uidKeyOf } from '../meetings/identity';
import { meetingHasContent } from '../meetings/lookup';
import { discoveryStamp } from '../records/stamp';
import { insertRecord, updateRecord } from '../records/write';
import type { Store } from '../store';
import { meetingTitle } from './detection';
import { linksOfMeeting, saveLink, seriesKeyOfSiblings, updateSourceState } from './links';
import type { Sighting } from './pairing';
import type { CalendarEvent } from './port';

/** A company-wide invitation is counted whole, but not listed whole in every occurrence. */
const MAX_ATTENDEES_STORED = 200;

function detailsOf(event: CalendarEvent, calendar: CalendarRow) {
  return {
    attendees: event.attendees.length ? event.attendees.slice(0, MAX_ATTENDEES_STORED) : null,
    attendeeCount: event.attendees.length,
    location: event.location?.slice(0, 1000) ?? null,
    joinUrl: event.joinUrl,
    calendarName: calendar.title,
    calendarColor: calendar.color,
  };
}

export function sightingOf(event: CalendarEvent, calendar: CalendarRow) {
  const { seriesId, occurrenceId, originalStartAt, startAt, endAt, isDetached, uid } = event;
  const [title, details] = [meetingTitle(event), detailsOf(event, calendar)];
  const sighting: Sighting = {
    calendarId: calendar.id,
    seriesId,
    occurrenceId,
    originalStartAt,
    startAt,
    endAt,
    isDetached,
    uid,
    titleKey: hashOf(title),
    detailsKey: hashOf(details),
  };
  return { ...sighting, title, details };
}

export type FullSighting = ReturnType<typeof sightingOf>;

const uidKey = ({ uid, originalStartAt }: Sighting) =>
  uid === null ? undefined : uidKeyOf(uid, originalStartAt);

function seriesKey(store: Store, sighting: Sighting): string | undefined {
  if (!sighting.occurrenceId) return undefined;
  const { uid, calendarId, seriesId } = sighting;
  return seriesKeyOfSiblings(store, sighting) ?? hashOf('series', uid ?? [calendarId, seriesId]);
}

/** A series' later edits do not rewrite a meeting that took place and was written about. */
export const isSettled = (store: Store, meeting: MeetingRow, sighting: Sighting): boolean =>
  sighting.occurrenceId !== '' &&
  !sighting.isDetached &&
  meeting.endAt <= store.now() &&
  meetingHasContent(store, meeting.id);

/** The meeting that another calendar or device already has for this occurrence. */
export function knownMeeting(store: Store, sighting: FullSighting): MeetingRow | undefined {
  const isFree = ({ id }: MeetingRow) =>
    !linksOfMeeting(store, id).some(
      (link) => link.calendarId === sighting.calendarId && !link.gone,
    );
  const key = uidKey(sighting);
  const invited = key && meetingsWithUid(store, key).find(isFree);
  if (invited) return invited;

  const lostItsSource = ({ sourceState }: MeetingRow) => sourceState && sourceState !== 'live';
  const alike = meetingsInSlot(store, sighting).filter(
    (meeting) => (!key || !meeting.uidKey || lostItsSource(meeting)) && isFree(meeting),
  );
  return alike.length === 1 ? alike[0] : undefined;
}

function link(store: Store, sighting: Sighting, meetingId: string): void {
  saveLink(store, { ...sighting, meetingId, gone: false });
  updateSourceState(store, meetingId);
  store.changed('meetings');
}

export function discover(store: Store, sighting: FullSighting): void {
  const { title, startAt, endAt, details } = sighting;
  const { id } = insertRecord(
    store,
    'meeting',
    {
      id: store.newId(),
      source: 'calendar',
      title,
      startAt,
      endAt,
      ...details,
      uidKey: uidKey(sighting),
      seriesKey: seriesKey(store, sighting),
      createdAt: store.now(),
    },
    discoveryStamp(store.now(), store.writer),
  );
  link(store, sighting, id);
}

/**
 * Brings a meeting up to date with a sighting. Only what this source changed since `before`, its
 * last read, is published, so that a stale feed cannot fight a fresh one.
 */
export function follow(
  store: Store,
  meeting: MeetingRow,
  sighting: FullSighting,
  before: Pick<EventLink, 'titleKey' | 'startAt' | 'endAt' | 'detailsKey'> | null,
): void {
  const { title, startAt, endAt, details } = sighting;
  const mayChange = meeting.purgedAt === null && !isSettled(store, meeting, sighting);
  const hasMoved = before?.startAt !== startAt || before.endAt !== endAt;
  updateRecord(store, 'meeting', meeting.id, {
    uidKey: uidKey(sighting),
    seriesKey: meeting.seriesKey ?? seriesKey(store, sighting),
    ...(mayChange && before?.titleKey !== sighting.titleKey && { title }),
    ...(mayChange && hasMoved && { startAt, endAt }),
    ...(mayChange && before?.detailsKey !== sighting.detailsKey && details),
  });
  link(store, sighting, meeting.id);
  mergeDuplicatesOf(store, meeting.id);
}
