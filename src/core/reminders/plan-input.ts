import { and, count, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { param, prepared } from '../db/prepared';
import { meetings, reminders, todos } from '../db/schema';
import { isCancelled, isPresent, isUnwatched, todosOfMeeting } from '../meetings/conditions';
import { listMutes, mutesOf } from '../mutes/mutes';
import { readSettings } from '../settings/settings';
import type { Store } from '../store';
import { dateOf, DAY } from '../time';
import type { PlanInput } from './plan';

/** A reminder missed for longer is dropped, as its meeting is from Needs notes. */
export const REMINDERS_LAST = 7 * DAY;
const MAX_CANDIDATES = 3000;

const endAt = sql<number>`coalesce(${meetings.sourceEndAt}, ${meetings.endAt})`;

const candidates = prepared((db) =>
  db
    .select({
      id: meetings.id,
      title: meetings.title,
      startAt: sql<number>`${meetings.startAt} + ${endAt} - ${meetings.endAt}`,
      endAt,
      source: meetings.source,
      attendeeCount: meetings.attendeeCount,
      seriesKey: meetings.seriesKey,
      nothingToNote: meetings.nothingToNote,
      followedUpAt: meetings.followedUpAt,
      isCancelled: sql`not ${isPresent} or ${isCancelled} or ${isUnwatched}`.mapWith(Boolean),
      previous: reminders,
    })
    .from(meetings)
    .leftJoin(reminders, eq(reminders.meetingId, meetings.id))
    .where(
      and(
        or(gte(meetings.endAt, param('since')), gte(meetings.sourceEndAt, param('since'))),
        isNull(meetings.mergedInto),
      ),
    )
    .orderBy(endAt)
    .limit(MAX_CANDIDATES),
);

const openTodos = sql<number>`(select count(*) from ${todosOfMeeting} and todos.done = 0)`;
const openInSeries = prepared((db) =>
  db
    .select({ startAt: meetings.startAt, open: openTodos })
    .from(meetings)
    .where(and(eq(meetings.seriesKey, param('seriesKey')), isPresent, sql`${openTodos} > 0`)),
);

const dueByDate = prepared((db) =>
  db
    .select({ dueDate: sql<string>`${todos.dueDate}`, count: count() })
    .from(todos)
    .crossJoin(meetings)
    .where(
      and(
        sql`todos.done = 0 and todos.deletedAt is null and todos.dueDate <= ${param('until')}`,
        eq(meetings.id, todos.meetingId),
        isPresent,
      ),
    )
    .groupBy(todos.dueDate),
);

export function readPlanInput(store: Store, awaitedIds: ReadonlySet<string>): PlanInput {
  const [now, zone] = [store.now(), store.zone()];
  const [settings, mutes] = [readSettings(store), listMutes(store)];

  const series = new Map<string, { startAt: number; open: number }[]>();
  function openBefore(seriesKey: string | null, startAt: number): number {
    if (!settings.briefBeforeMeetings || !seriesKey || startAt < now - DAY) return 0;
    const occurrences = series.get(seriesKey) ?? openInSeries(store).all({ seriesKey });
    series.set(seriesKey, occurrences);
    return occurrences.reduce((sum, other) => sum + (other.startAt < startAt ? other.open : 0), 0);
  }

  return {
    meetings: candidates(store)
      .all({ since: now - REMINDERS_LAST })
      .map((meeting) => ({
        ...meeting,
        isMuted: mutesOf(meeting, mutes).length > 0,
        openFromLastTime: openBefore(meeting.seriesKey, meeting.startAt),
      })),
    dueTodos: settings.morningReminder
      ? dueByDate(store).all({ until: dateOf(now + 7 * DAY, zone) })
      : [],
    awaitedIds,
    settings,
    now,
    zone,
  };
}
