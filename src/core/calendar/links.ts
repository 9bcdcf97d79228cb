import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { param, prepared, upsert } from '../db/prepared';
import { calendars, eventLinks, meetings, type EventLink } from '../db/schema';
import { readRecord, updateRecord } from '../records/write';
import type { Store } from '../store';
import type { Instant } from '../time';

export type LinkKey = Pick<EventLink, 'calendarId' | 'seriesId' | 'occurrenceId'>;

const inCalendar = eq(eventLinks.calendarId, param('calendarId'));
const inSeries = and(inCalendar, eq(eventLinks.seriesId, param('seriesId')));
const hasKey = and(inSeries, eq(eventLinks.occurrenceId, param('occurrenceId')));

const byKey = prepared((db) => db.select().from(eventLinks).where(hasKey));
const remove = prepared((db) => db.delete(eventLinks).where(hasKey));
const endingAfter = prepared((db) =>
  db
    .select()
    .from(eventLinks)
    .where(and(inCalendar, gt(eventLinks.endAt, param('after')))),
);
const ofMeeting = prepared((db) =>
  db
    .select({
      ...getTableColumns(eventLinks),
      isWatched: sql`${calendars.enabled} and not ${calendars.missing}`.mapWith(Boolean),
    })
    .from(eventLinks)
    .leftJoin(calendars, eq(calendars.id, eventLinks.calendarId))
    .where(eq(eventLinks.meetingId, param('meetingId'))),
);
const seriesKeyInUse = prepared((db) =>
  db
    .select({ seriesKey: meetings.seriesKey })
    .from(eventLinks)
    .crossJoin(meetings)
    .where(and(inSeries, eq(meetings.id, eventLinks.meetingId), sql`+seriesKey is not null`))
    .limit(1),
);

export const saveLink = upsert(eventLinks, [
  eventLinks.calendarId,
  eventLinks.seriesId,
  eventLinks.occurrenceId,
]);

export const findLink = (store: Store, key: LinkKey) => byKey(store).get(key);

export const removeLink = (store: Store, key: LinkKey): void => void remove(store).run(key);

export const linksEndingAfter = (store: Store, calendarId: string, after: Instant) =>
  endingAfter(store).all({ calendarId, after });

export const linksOfMeeting = (store: Store, meetingId: string) =>
  ofMeeting(store).all({ meetingId });

/** The key that other occurrences of the series have, which outlasts the source's own ids. */
export const seriesKeyOfSiblings = (store: Store, key: LinkKey): string | null =>
  seriesKeyInUse(store).get(key)?.seriesKey ?? null;

/** Sums up what this device's calendars say of a meeting, and tells other devices of a change. */
export function updateSourceState(store: Store, meetingId: string): void {
  const meeting = readRecord(store, 'meeting', meetingId);
  const links = linksOfMeeting(store, meetingId);
  if (!meeting || !links.length) return;

  const watched = links.filter(({ isWatched }) => isWatched);
  const live = watched.filter(({ gone }) => !gone);
  // Of two calendars that disagree, the one that changed last has set the meeting's time.
  const leading = live.find(({ endAt }) => endAt === meeting.endAt) ?? live[0];
  const sourceState = leading ? 'live' : watched.length ? 'gone' : 'unwatched';
  const hasChanged = meeting.sourceState !== null && meeting.sourceState !== sourceState;
  updateRecord(store, 'meeting', meetingId, {
    sourceState,
    sourceEndAt: leading?.endAt ?? null,
    cancelled: hasChanged && sourceState !== 'unwatched' ? sourceState === 'gone' : undefined,
  });
}
