import { eq } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { mutes, type MeetingRow } from '../db/schema';
import { AppError } from '../errors';
import { hashOf } from '../hash';
import { putRecord } from '../records/write';
import { fold } from '../search/fold';
import type { Store } from '../store';

export type Mute = Pick<typeof mutes.$inferSelect, 'id' | 'by' | 'key' | 'label'>;
type Mutable = Pick<MeetingRow, 'title' | 'seriesKey'>;

const active = prepared((db) =>
  db
    .select({ id: mutes.id, by: mutes.by, key: mutes.key, label: mutes.label })
    .from(mutes)
    .where(eq(mutes.active, true))
    .orderBy(mutes.label),
);

export const listMutes = (store: Store): Mute[] => active(store).all();

const keyOf = (meeting: Mutable, by: Mute['by']) =>
  by === 'series' ? meeting.seriesKey : fold(meeting.title);

export const mutesOf = (meeting: Mutable, all: Mute[]): Mute[] =>
  all.filter(({ by, key }) => key === keyOf(meeting, by));

export function mute(store: Store, meeting: Mutable, by: Mute['by']): string {
  const key = keyOf(meeting, by);
  if (key === null) throw new AppError('invalid', 'This meeting is not part of a series.');
  const id = hashOf('mute', by, key);
  return putRecord(store, 'mute', { id, by, key, label: meeting.title, active: true }).id;
}
