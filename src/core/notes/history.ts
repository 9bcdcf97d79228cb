import { and, desc, eq, sql } from 'drizzle-orm';
import { param, prepared } from '../db/prepared';
import { noteVersions, type NoteRow } from '../db/schema';
import type { Store } from '../store';
import { MINUTE, type Instant } from '../time';

const VERSIONS_KEPT = 200;
const NEW_SITTING = 5 * MINUTE;
/** More than a corrected typo. */
const NOTABLE_LOSS = 20;

const ofMeeting = eq(noteVersions.meetingId, param('meetingId'));
const newestFirst = [desc(noteVersions.savedAt), desc(noteVersions.id)];

const versions = prepared((db) =>
  db
    .select()
    .from(noteVersions)
    .where(ofMeeting)
    .orderBy(...newestFirst),
);
const withBody = prepared((db) =>
  db
    .select({ id: noteVersions.id })
    .from(noteVersions)
    .where(and(ofMeeting, eq(noteVersions.body, param('body')))),
);
const insert = prepared((db) =>
  db
    .insert(noteVersions)
    .values({ meetingId: param('meetingId'), savedAt: param('savedAt'), body: param('body') }),
);
const dropOldest = prepared((db) =>
  db.delete(noteVersions).where(
    sql`${noteVersions.id} in (select id from note_versions where ${ofMeeting}
      order by savedAt desc, id desc limit -1 offset ${VERSIONS_KEPT})`,
  ),
);

export const listVersions = (store: Store, meetingId: string) => versions(store).all({ meetingId });

export function keepVersion(store: Store, meetingId: string, body: string, savedAt: Instant): void {
  if (!body.trim() || withBody(store).get({ meetingId, body })) return;
  insert(store).run({ meetingId, savedAt, body });
  dropOldest(store).run({ meetingId });
  store.changed('notes');
}

function charactersLost(before: string, after: string): number {
  const shortest = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shortest && before[head] === after[head]) head++;
  while (head + tail < shortest && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return before.length - head - tail;
}

/** Keeps the text that a save replaces if it stood for a while, or if much of it goes. */
export function keepReplacedText(store: Store, before: NoteRow, after: string): void {
  const lost = charactersLost(before.body, after);
  const isNotable = lost >= Math.min(NOTABLE_LOSS, before.body.length / 2);
  if (isNotable || store.now() - before.updatedAt >= NEW_SITTING) {
    keepVersion(store, before.meetingId, before.body, before.updatedAt);
  }
}
