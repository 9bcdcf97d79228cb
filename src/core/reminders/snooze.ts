import type { MeetingRow } from '../db/schema';
import type { Store } from '../store';
import type { Instant } from '../time';
import { saveReminder } from './ledger';

export function remindAt(store: Store, meeting: MeetingRow, at: Instant): void {
  saveReminder(store, {
    meetingId: meeting.id,
    endAt: meeting.sourceEndAt ?? meeting.endAt,
    state: 'pending',
    reason: null,
    fireAt: at,
    snoozedUntil: at,
    notificationId: null,
  });
}
