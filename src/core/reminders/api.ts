import { eq } from 'drizzle-orm';
import * as v from 'valibot';
import { prepared } from '../db/prepared';
import { meetings, reminders } from '../db/schema';
import { call, Id } from '../input';
import { findMeeting, requireMeeting } from '../meetings/lookup';
import type { Store } from '../store';
import { MINUTE } from '../time';
import { readReminder } from './ledger';
import { REMINDERS_LAST } from './plan-input';
import type { Notifier } from './port';
import { remindAt } from './snooze';

export const SNOOZE_MINUTES = 10;

const next = prepared((db) =>
  db
    .select({ meetingId: meetings.id, title: meetings.title, fireAt: reminders.fireAt })
    .from(reminders)
    .innerJoin(meetings, eq(meetings.id, reminders.meetingId))
    .where(eq(reminders.state, 'scheduled'))
    .orderBy(reminders.fireAt)
    .limit(1),
);

export function remindersApi(
  store: Store,
  notifier: Notifier | null,
  reconcile: () => Promise<void>,
) {
  return {
    /** When the meeting's reminder comes or came, or the reason that there is none. */
    getReminder: call(v.object({ meetingId: Id }), ({ meetingId }) => {
      const { id, endAt } = requireMeeting(store, meetingId);
      const row = readReminder(store, id);
      const isOld = endAt < store.now() - REMINDERS_LAST;
      if (isOld && row?.state !== 'sent' && !row?.reason) {
        return { state: 'skipped', reason: 'late', fireAt: null } as const;
      }
      const { state = 'pending', reason = null, fireAt = null } = row ?? {};
      return { state, reason, fireAt };
    }),

    getNextReminder: async () => next(store).get() ?? null,

    snoozeReminder: call(v.object({ meetingIds: v.array(Id) }), ({ meetingIds }) => {
      store.transact(() => {
        for (const id of meetingIds) {
          const meeting = findMeeting(store, id);
          if (meeting) remindAt(store, meeting, store.now() + SNOOZE_MINUTES * MINUTE);
        }
      });
      return reconcile();
    }),

    requestNotifications: call(
      v.object({ what: v.picklist(['permission', 'exact-alarms']) }),
      async ({ what }) => {
        await notifier?.request(what);
        store.changed('reminders');
        await reconcile();
      },
    ),
  };
}
