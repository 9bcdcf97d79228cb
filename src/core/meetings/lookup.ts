import { and, eq } from 'drizzle-orm';
import { param, prepared } from '../db/prepared';
import { meetings, type MeetingRow } from '../db/schema';
import { AppError } from '../errors';
import { readRecord } from '../records/write';
import type { Store } from '../store';
import { hasContent } from './conditions';

/** The meeting that an id stands for now, deleted or not. An alias always leads to a lower id. */
export function findMeeting(store: Store, id: string): MeetingRow | undefined {
  const meeting = readRecord(store, 'meeting', id);
  const next = meeting?.mergedInto;
  return (next && next < id && findMeeting(store, next)) || meeting;
}

export function requireMeeting(store: Store, id: string): MeetingRow {
  const meeting = findMeeting(store, id);
  if (!meeting) throw new AppError('not-found', `There is no meeting with the id "${id}".`);
  if (meeting.deletedAt !== null) throw new AppError('not-found', 'This meeting was deleted.');
  return meeting;
}

const withContent = prepared((db) =>
  db
    .select({ id: meetings.id })
    .from(meetings)
    .where(and(eq(meetings.id, param('id')), hasContent)),
);

export const meetingHasContent = (store: Store, id: string): boolean =>
  withContent(store).get({ id }) !== undefined;
