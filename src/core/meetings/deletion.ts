import { and, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { attachments, meetings, notes, noteVersions, todos, type MeetingRow } from '../db/schema';
import { writingIn } from '../notes/document';
import { readNote } from '../notes/notes';
import type { FileStore } from '../ports';
import type { Clocks } from '../records/stamp';
import { updateRecord } from '../records/write';
import type { Store } from '../store';
import { DAY } from '../time';
import { slotKeyOf } from './identity';
import { summaryColumns } from './summary';

export const DAYS_IN_RECENTLY_DELETED = 30;

/** Which writes a deletion saw. It holds no content. */
export interface SeenWrites {
  note: Record<string, number>;
  records: Record<string, Clocks>;
}

const contentOf = ({ db }: Store, id: string) => ({
  todos: db.select().from(todos).where(eq(todos.meetingId, id)).all(),
  attachments: db.select().from(attachments).where(eq(attachments.meetingId, id)).all(),
});

export function deleteMeeting(store: Store, meeting: MeetingRow): void {
  const note = readNote(store, meeting.id);
  const records = [meeting, ...Object.values(contentOf(store, meeting.id)).flat()];
  updateRecord(store, 'meeting', meeting.id, {
    deletedAt: store.now(),
    seen: {
      note: note ? writingIn(note.state) : {},
      records: Object.fromEntries(records.map(({ id, clocks }) => [id, clocks])),
    },
  });
  store.changed('todos');
}

export function restoreMeeting(store: Store, id: string): MeetingRow {
  const meeting = updateRecord(store, 'meeting', id, { deletedAt: null, purgedAt: null });
  store.changed('todos');
  return meeting.title
    ? meeting
    : updateRecord(store, 'meeting', id, { title: 'Restored meeting' });
}

/** Leaves only a marker. Returns the stored files to remove once that is committed. */
function purge(store: Store, meeting: MeetingRow): string[] {
  const { id } = meeting;
  const files = contentOf(store, id).attachments.flatMap(({ localUri }) => localUri ?? []);
  for (const table of [notes, noteVersions, todos, attachments]) {
    store.db.delete(table).where(eq(table.meetingId, id)).run();
  }
  updateRecord(store, 'meeting', id, {
    purgedAt: store.now(),
    slotKey: slotKeyOf(meeting),
    title: '',
    attendees: null,
    location: null,
    joinUrl: null,
    calendarName: null,
  });
  return files;
}

const isRecentlyDeleted = and(
  sql`${meetings.deletedAt} is not null`,
  isNull(meetings.purgedAt),
  isNull(meetings.mergedInto),
);

export const listDeleted = ({ db }: Store) =>
  db
    .select({ ...summaryColumns, deletedAt: sql<number>`${meetings.deletedAt}` })
    .from(meetings)
    .where(isRecentlyDeleted)
    .orderBy(desc(meetings.deletedAt))
    .all();

/** Deletes for good the one meeting named or, with none, all whose time is up. */
export async function purgeDeleted(store: Store, files: FileStore, id?: string): Promise<void> {
  const expiry = store.now() - DAYS_IN_RECENTLY_DELETED * DAY;
  const names = store.transact(() =>
    store.db
      .select()
      .from(meetings)
      .where(and(isRecentlyDeleted, id ? eq(meetings.id, id) : lt(meetings.deletedAt, expiry)))
      .all()
      .flatMap((meeting) => purge(store, meeting)),
  );
  for (const name of names) await files.remove(name);
}
