import { and, between, desc, eq, sql, type SQL } from 'drizzle-orm';
import * as v from 'valibot';
import { param, prepared } from '../db/prepared';
import { meetings, notes, searchTexts } from '../db/schema';
import { Id, PageSize, PlainDateInput, type Page } from '../input';
import { hasAttachments, hasOpenTodos, isListed } from '../meetings/conditions';
import { summaryColumns, type MeetingSummary } from '../meetings/summary';
import type { Store } from '../store';
import { spanOfDate } from '../time';
import { wordsOf } from './fold';
import { firstKeyAt } from './order';
import { highlight, passageOf, type Highlighted } from './passage';
import { peopleText, searchedColumns } from './reindex';
import { searchIndex } from './tables';

export const SearchInput = v.object({
  text: v.optional(
    v.pipe(v.string(), v.maxLength(500, 'A search can be at most 500 characters long.')),
    '',
  ),
  /** Both days are included, in the device's zone. */
  from: v.nullish(PlainDateInput),
  to: v.nullish(PlainDateInput),
  hasOpenTodos: v.optional(v.boolean(), false),
  hasAttachments: v.optional(v.boolean(), false),
  calendarId: v.nullish(Id),
  after: v.nullish(v.number()),
  limit: PageSize,
});

export interface SearchHit extends MeetingSummary {
  highlightedTitle: Highlighted;
  /** Null where only the title matches. */
  passage: { from: 'note' | 'todo' | 'attendee'; runs: Highlighted } | null;
}

const hitColumns = { ...summaryColumns, ...searchedColumns, key: searchTexts.key };

const isHit = and(
  sql`not exists (select 1 from json_each(${param('words')}) where instr(${searchTexts.text}, value) = 0)`,
  sql`(not ${param('hasOpenTodos')} or ${hasOpenTodos})`,
  sql`(not ${param('hasAttachments')} or ${hasAttachments})`,
  sql`(${param('calendarId')} is null or exists (
    select 1 from event_links indexed by event_links_by_meeting
    where meetingId = meetings.id and calendarId = ${param('calendarId')}))`,
  isListed,
);

const key = (name: string): SQL => sql`cast(${param(name)} as integer)`;

// Cross joins keep SQLite to this order of tables, which is what lets it stop after a page.
const byScan = prepared((db) =>
  db
    .select(hitColumns)
    .from(searchTexts)
    .crossJoin(meetings)
    .leftJoin(notes, eq(notes.meetingId, meetings.id))
    .where(
      and(
        between(searchTexts.key, key('first'), key('last')),
        sql`instr(${searchTexts.text}, ${param('longest')}) > 0`,
        eq(meetings.id, searchTexts.meetingId),
        isHit,
      ),
    )
    .orderBy(desc(searchTexts.key))
    .limit(param('limit')),
);

const byIndex = prepared((db) =>
  db
    .select(hitColumns)
    .from(searchIndex)
    .crossJoin(searchTexts)
    .crossJoin(meetings)
    .leftJoin(notes, eq(notes.meetingId, meetings.id))
    .where(
      and(
        sql`search_index match ${param('trigrams')}`,
        between(searchIndex.rowid, key('first'), key('last')),
        eq(searchTexts.key, searchIndex.rowid),
        sql`instr(${searchTexts.text}, ${param('longest')}) > 0`,
        eq(meetings.id, searchTexts.meetingId),
        isHit,
      ),
    )
    .orderBy(desc(searchIndex.rowid))
    .limit(param('limit')),
);

/** The index keeps no positions, so these only narrow the rows in which the words are sought. */
function trigramsOf(word: string): string[] {
  const letters = [...word];
  return letters.slice(2).map(
    (_, at) =>
      `"${letters
        .slice(at, at + 3)
        .join('')
        .replaceAll('"', '""')}"`,
  );
}

function firstPassage(texts: [SearchPassage['from'], string | null][], words: string[]) {
  for (const [from, text] of texts) {
    const runs = text && passageOf(text, words);
    if (runs) return { from, runs };
  }
  return null;
}
type SearchPassage = NonNullable<SearchHit['passage']>;

export function searchMeetings(
  store: Store,
  input: v.InferOutput<typeof SearchInput>,
): Page<SearchHit, number> {
  const words = wordsOf(input.text).sort((a, b) => b.length - a.length);
  const trigrams = words.flatMap(trigramsOf).join(' ');
  const { from, to, after, limit } = input;
  const end = to ? firstKeyAt(spanOfDate(to, store.zone()).endAt) : Number.MAX_SAFE_INTEGER;
  const rows = (trigrams ? byIndex : byScan)(store).all({
    trigrams,
    longest: words[0] ?? '',
    words: JSON.stringify(words.slice(1)),
    first: from ? firstKeyAt(spanOfDate(from, store.zone()).startAt) : Number.MIN_SAFE_INTEGER,
    last: Math.min(end, after ?? end) - 1,
    hasOpenTodos: Number(input.hasOpenTodos),
    hasAttachments: Number(input.hasAttachments),
    calendarId: input.calendarId ?? null,
    limit,
  });

  const items = rows.map(({ note, todos, attendees, key, ...summary }) => ({
    ...summary,
    highlightedTitle: highlight(summary.title, words),
    passage: words.length
      ? firstPassage(
          [
            ['note', note],
            ['todo', todos],
            ['attendee', peopleText(attendees)],
          ],
          words,
        )
      : null,
  }));
  return { items, next: rows[limit - 1]?.key ?? null };
}
