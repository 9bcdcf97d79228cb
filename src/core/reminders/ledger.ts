import { eq } from 'drizzle-orm';
import { param, prepared, upsert } from '../db/prepared';
import { notifications, reminders, type ReminderRow } from '../db/schema';
import type { Store } from '../store';

export type NotificationRow = typeof notifications.$inferSelect;

const reminderOf = prepared((db) =>
  db
    .select()
    .from(reminders)
    .where(eq(reminders.meetingId, param('meetingId'))),
);
const allNotifications = prepared((db) => db.select().from(notifications));
const removeNotification = prepared((db) =>
  db.delete(notifications).where(eq(notifications.id, param('id'))),
);
const putReminder = upsert(reminders, [reminders.meetingId]);

export const readReminder = (store: Store, meetingId: string): ReminderRow | undefined =>
  reminderOf(store).get({ meetingId });

export function saveReminder(store: Store, reminder: ReminderRow): void {
  putReminder(store, reminder);
  store.changed('reminders');
}

export const listNotifications = (store: Store): NotificationRow[] => allNotifications(store).all();

export const saveNotification = upsert(notifications, [notifications.id]);

export const forgetNotification = (store: Store, id: string): void =>
  void removeNotification(store).run({ id });

/** Records that a notification was shown or, after a failure, that it was not. */
export function setShown(store: Store, notification: NotificationRow, shown: boolean): void {
  saveNotification(store, { ...notification, shown });
  for (const meetingId of notification.meetingIds) {
    const reminder = readReminder(store, meetingId);
    if (reminder?.notificationId !== notification.id) continue;
    saveReminder(store, { ...reminder, state: shown ? 'sent' : 'pending' });
  }
}
