import type { ReminderRow } from '../db/schema';
import { findMeeting } from '../meetings/lookup';
import type { Store } from '../store';
import {
  forgetNotification,
  listNotifications,
  saveNotification,
  saveReminder,
  setShown,
  type NotificationRow,
} from './ledger';
import { planReminders, type Plan } from './plan';
import { readPlanInput, REMINDERS_LAST } from './plan-input';
import type { Notifier, PlannedNotification } from './port';

const rowOf = ({ id, kind, fireAt, meetingIds }: PlannedNotification): NotificationRow => ({
  id,
  fireAt,
  meetingIds: kind === 'brief' ? [] : meetingIds,
  shown: false,
});

const isSame = (a: ReminderRow, b: ReminderRow | null) =>
  b !== null && (Object.keys(a) as (keyof ReminderRow)[]).every((name) => a[name] === b[name]);

/** A shown reminder has done its job once each of its meetings is dealt with, or comes again. */
function isSpent(store: Store, { fireAt, meetingIds }: NotificationRow, plan: Plan): boolean {
  const stillAsks = (id: string) => {
    const reminder = plan.reminders.get(findMeeting(store, id)?.id ?? id);
    return reminder?.state === 'sent' && reminder.reason === null;
  };
  if (fireAt < store.now() - REMINDERS_LAST) return true;
  return meetingIds.length > 0 && !meetingIds.some(stillAsks);
}

/** Makes a new plan and stores what differs from the last. */
function replan(store: Store, systemDelivers: boolean): Plan & { spentIds: string[] } {
  if (systemDelivers) {
    // No code runs when the system shows one, so its time having passed is all the evidence.
    for (const row of listNotifications(store)) {
      if (!row.shown && row.fireAt <= store.now()) setShown(store, row, true);
    }
  }
  const known = listNotifications(store);
  const awaitedIds = new Set(known.filter(({ shown }) => !shown).map(({ id }) => id));
  const input = readPlanInput(store, awaitedIds);
  const plan = planReminders(input);

  for (const { id, previous } of input.meetings) {
    const reminder = plan.reminders.get(id);
    if (reminder && !isSame(reminder, previous)) saveReminder(store, reminder);
  }
  const wanted = (systemDelivers ? plan.upcoming : [...plan.due, ...plan.upcoming]).map(rowOf);
  const spent = known.filter((row) => row.shown && isSpent(store, row, plan));
  const dropped = [...awaitedIds].filter((id) => !wanted.some((row) => row.id === id));
  for (const id of [...dropped, ...spent.map((row) => row.id)]) forgetNotification(store, id);
  for (const row of wanted) if (!awaitedIds.has(row.id)) saveNotification(store, row);
  return { ...plan, spentIds: spent.map(({ id }) => id) };
}

/** Takes back the record of notifications that the system did not accept, so they are retried. */
function forgetUndelivered(store: Store, failed: PlannedNotification[]): void {
  store.transact(() => {
    for (const row of failed.map(rowOf)) {
      setShown(store, row, false);
      forgetNotification(store, row.id);
    }
  });
}

/** Brings the system's notifications in line with the plan. */
export async function reconcileReminders(store: Store, notifier: Notifier | null): Promise<void> {
  const canShow = (await notifier?.status())?.permission === 'granted';
  const { due, upcoming, spentIds } = store.transact(() => {
    const plan = replan(store, notifier?.systemDelivers ?? false);
    // Recorded before it is shown: after a crash in between, Needs notes still lists the meeting.
    if (canShow) for (const notification of plan.due) setShown(store, rowOf(notification), true);
    return plan;
  });
  if (!notifier) return;

  const attempt = (subject: PlannedNotification[], work: Promise<void>) =>
    work.catch((error: unknown) => {
      forgetUndelivered(store, subject);
      throw error;
    });
  await Promise.all([
    attempt(upcoming, notifier.schedule(upcoming)),
    ...(canShow ? due : []).map((notification) =>
      attempt([notification], notifier.show(notification)),
    ),
    spentIds.length && notifier.withdraw(spentIds),
  ]);
}
