import { and, between, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Attendee } from '../calendar/port';
import { param, prepared, upsert } from '../db/prepared';
import { meetings, notes, searchTexts } from '../db/schema';
import type { Store } from '../store';
import { fold } from './fold';
import { firstKeyAt, lastKeyAt } from './order';
import { searchIndex } from './tables';

/** What a search looks through, beside the title. Needs `notes` joined. */
export const searchedColumns = {
  note: notes.body,
  todos: sql<string | null>`(
    select group_concat(text || coalesce(' @' || owner, ''), char(10)) from todos
    where meetingId = meetings.id and deletedAt is null)`,
  attendees: meetings.attendees,
};

export const peopleText = (attendees: Attendee[] | null): string =>
  (attendees ?? [])
    .filter(({ isMe }) => !isMe)
    .map(({ name, email }) => [name, email].filter(Boolean).join(' '))
    .join('\n');

const source = prepared((db) =>
  db
    .select({ title: meetings.title, startAt: meetings.startAt, ...searchedColumns })
    .from(meetings)
    .leftJoin(notes, eq(notes.meetingId, meetings.id))
    .where(
      and(eq(meetings.id, param('id')), isNull(meetings.deletedAt), isNull(meetings.mergedInto)),
    ),
);
const indexed = prepared((db) =>
  db
    .select()
    .from(searchTexts)
    .where(eq(searchTexts.meetingId, param('id'))),
);
const lastKeyBetween = prepared((db) =>
  db
    .select({ key: searchTexts.key })
    .from(searchTexts)
    .where(between(searchTexts.key, param('first'), param('last')))
    .orderBy(desc(searchTexts.key))
    .limit(1),
);
const saveText = upsert(searchTexts, [searchTexts.key]);
const removeText = prepared((db) =>
  db.delete(searchTexts).where(eq(searchTexts.key, param('key'))),
);
const writeIndex = prepared((db) =>
  db.insert(searchIndex).values({
    command: param('command'),
    // JavaScript numbers are bound as reals, which FTS5 does not take for a rowid.
    rowid: sql`cast(${param('key')} as integer)`,
    text: param('text'),
  }),
);

interface IndexWrite {
  command: 'delete' | null;
  key: number;
  text: string;
}

function reindex(store: Store, id: string): IndexWrite[] {
  const old = indexed(store).get({ id });
  const removal: IndexWrite[] = old ? [{ ...old, command: 'delete' }] : [];
  const meeting = source(store).get({ id });
  if (!meeting) {
    if (old) removeText(store).run(old);
    return removal;
  }

  const { title, note, todos, attendees, startAt } = meeting;
  const text = fold([title, note, todos, peopleText(attendees)].filter(Boolean).join('\n'));
  const range = { first: firstKeyAt(startAt), last: lastKeyAt(startAt) };
  const stays = old && old.key >= range.first && old.key <= range.last;
  if (stays && old.text === text) return [];
  if (old && !stays) removeText(store).run(old);
  const key = stays ? old.key : (lastKeyBetween(store).get(range)?.key ?? range.first - 1) + 1;
  saveText(store, { key, meetingId: id, text });
  return [...removal, { command: null, key, text }];
}

export function reindexMeetings(store: Store, meetingIds: Iterable<string>): void {
  const writes = [...meetingIds].flatMap((id) => reindex(store, id));
  // FTS5 flushes to disk whenever a rowid comes out of order.
  writes.sort((a, b) => a.key - b.key || (a.command ? -1 : 1));
  for (const write of writes) writeIndex(store).run({ ...write });
}
