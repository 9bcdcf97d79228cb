import type { MeetingRow } from '../db/schema';
import { updateRecord } from '../records/write';
import type { Store } from '../store';
import { restoreMeeting } from './deletion';

/** Call after the user adds content. The first writing after the end withdraws the reminder. */
export function markWritten(store: Store, meeting: MeetingRow): void {
  const [now, endAt] = [store.now(), meeting.sourceEndAt ?? meeting.endAt];
  if (now >= endAt && (meeting.followedUpAt ?? -Infinity) < endAt) {
    updateRecord(store, 'meeting', meeting.id, { followedUpAt: now });
  }
}

/** Writing that a deletion had not seen outweighs it. */
export const reviveForWriting = (store: Store, meeting: MeetingRow): MeetingRow =>
  meeting.deletedAt === null ? meeting : restoreMeeting(store, meeting.id);
