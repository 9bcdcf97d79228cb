import { and, desc, gte, sql } from 'drizzle-orm';
import * as v from 'valibot';
import { param, prepared } from '../db/prepared';
import { meetings } from '../db/schema';
import { Id, PageSize, type Page } from '../input';
import { listMutes, mutesOf } from '../mutes/mutes';
import { excludingRule } from '../reminders/rules';
import { readSettings } from '../settings/settings';
import type { Store } from '../store';
import { dateOf, DAY, spanOfDate, type Instant } from '../time';
import { isListed } from './conditions';
import { summaryColumns, type MeetingSummary } from './summary';

const NEEDS_NOTES_FOR = 7 * DAY;
/** Several weeks of the fullest calendar. Search finds any beyond. */
const MAX_CURRENT = 1000;

const current = prepared((db) =>
  db
    .select(summaryColumns)
    .from(meetings)
    .where(and(gte(meetings.endAt, param('since')), isListed))
    .orderBy(meetings.endAt)
    .limit(MAX_CURRENT),
);

const earlier = prepared((db) =>
  db
    .select(summaryColumns)
    .from(meetings)
    .where(
      and(
        sql`(${meetings.startAt}, ${meetings.id}) < (${param('startAt')}, ${param('id')})`,
        // The plus keeps SQLite on the index that gives the order.
        sql`+${meetings.endAt} <= ${param('today')}`,
        sql`${meetings.id} not in (select value from json_each(${param('except')}))`,
        isListed,
      ),
    )
    .orderBy(desc(meetings.startAt), desc(meetings.id))
    .limit(param('limit')),
);

export interface Home {
  /** Latest first. A meeting stands in one section only. */
  needsNotes: MeetingSummary[];
  today: MeetingSummary[];
  upcoming: MeetingSummary[];
  /** When time alone will next move a meeting to another section. */
  staleAt: Instant;
}

const isEmpty = (meeting: MeetingSummary) =>
  !meeting.noteStart && !meeting.totalTodos && !meeting.attachmentCount;

export function readHome(store: Store): Home {
  const [now, zone] = [store.now(), store.zone()];
  const [settings, mutes] = [readSettings(store), listMutes(store)];
  const day = spanOfDate(dateOf(now, zone), zone);
  const needsNotes = (meeting: MeetingSummary) =>
    meeting.endAt <= now &&
    isEmpty(meeting) &&
    !excludingRule({ ...meeting, isMuted: mutesOf(meeting, mutes).length > 0 }, settings, zone);

  const home: Home = { needsNotes: [], today: [], upcoming: [], staleAt: day.endAt };
  const rows = current(store).all({ since: now - NEEDS_NOTES_FOR });
  for (const meeting of rows.sort((a, b) => a.startAt - b.startAt)) {
    if (needsNotes(meeting)) home.needsNotes.unshift(meeting);
    else if (meeting.startAt >= day.endAt) home.upcoming.push(meeting);
    else if (meeting.endAt > day.startAt) home.today.push(meeting);
    const moves = [meeting.startAt, meeting.endAt, meeting.endAt + NEEDS_NOTES_FOR + 1];
    home.staleAt = Math.min(home.staleAt, ...moves.filter((at) => at > now));
  }
  return home;
}

const Cursor = v.object({ startAt: v.number(), id: Id });
export const EarlierInput = v.object({ after: v.nullish(Cursor), limit: PageSize });

/** What ended before today and does not need notes, newest first. */
export function listEarlier(
  store: Store,
  { after, limit }: v.InferOutput<typeof EarlierInput>,
): Page<MeetingSummary, v.InferOutput<typeof Cursor>> {
  const today = spanOfDate(dateOf(store.now(), store.zone()), store.zone()).startAt;
  const except = JSON.stringify(readHome(store).needsNotes.map(({ id }) => id));
  const items = earlier(store).all({ startAt: today, id: '', ...after, today, except, limit });
  const last = items[limit - 1];
  return { items, next: last ? { startAt: last.startAt, id: last.id } : null };
}
