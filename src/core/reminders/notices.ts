import { localTime, MINUTE, type Instant } from '../time';
import type { PlanInput } from './plan';
import type { PlannedNotification } from './port';
import { excludingRule } from './rules';
import { briefFor, dueSummary } from './wording';

const BRIEF_LEAD = 5 * MINUTE;
const MORNINGS_AHEAD = 7;

/** Unlike a reminder, a notice is useless once its moment has passed. */
interface Notice {
  notification: PlannedNotification;
  expiresAt: Instant;
}

function briefs({ meetings, settings, zone }: PlanInput): Notice[] {
  if (!settings.briefBeforeMeetings) return [];
  return meetings
    .filter((meeting) => meeting.openFromLastTime && !excludingRule(meeting, settings, zone))
    .map(({ startAt, ...meeting }) => ({
      notification: briefFor(
        meeting,
        meeting.openFromLastTime,
        startAt - BRIEF_LEAD,
        settings.hideTitles,
      ),
      expiresAt: startAt + BRIEF_LEAD,
    }));
}

function mornings({ dueTodos, settings, now, zone }: PlanInput): Notice[] {
  if (!settings.morningReminder) return [];
  const today = localTime(now, zone).startOf('day');
  return Array.from({ length: MORNINGS_AHEAD }, (_, days) => today.plus({ days })).flatMap(
    (day) => {
      const date = day.toISODate() ?? '';
      const total = (isCounted: (dueDate: string) => boolean) =>
        dueTodos.reduce((sum, { dueDate, count }) => sum + (isCounted(dueDate) ? count : 0), 0);
      const [due, overdue] = [total((on) => on === date), total((on) => on < date)];
      if (!(due || overdue) || (settings.skipWeekends && day.weekday > 5)) return [];
      const fireAt = day.set({ hour: settings.morningReminderHour }).toMillis();
      return {
        notification: dueSummary(due, overdue, fireAt),
        expiresAt: day.endOf('day').toMillis(),
      };
    },
  );
}

/** Briefs and morning reminders: those ahead, and those that were awaited and still matter. */
export const planNotices = (input: PlanInput): PlannedNotification[] =>
  [...briefs(input), ...mornings(input)]
    .filter(
      ({ notification: { id, fireAt }, expiresAt }) =>
        fireAt > input.now || (input.awaitedIds.has(id) && expiresAt > input.now),
    )
    .map(({ notification }) => notification);
