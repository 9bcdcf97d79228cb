import type { ReminderRow } from '../db/schema';
import type { Settings } from '../settings/rules';
import { MINUTE, type Instant, type PlainDate, type Span } from '../time';
import { planNotices } from './notices';
import type { PlannedNotification } from './port';
import { excludingRule, type Excludable, type Exclusion } from './rules';
import { reminderFor } from './wording';

export type ReminderState = 'pending' | 'scheduled' | 'sent' | 'skipped' | 'cancelled';

/** `late`: it had already ended when it was found. `written`: written in since it ended. */
export type SkipReason = Exclusion | 'late' | 'written';

const MAX_SCHEDULED = 50;
const GROUP_WITHIN = 2 * MINUTE;
const SHORTEST_GAP = 5 * MINUTE;

export interface Candidate extends Excludable, Span {
  id: string;
  title: string;
  followedUpAt: Instant | null;
  /** Open to-dos in earlier occurrences of its series. */
  openFromLastTime: number;
  previous: ReminderRow | null;
}

export interface PlanInput {
  meetings: Candidate[];
  dueTodos: { dueDate: PlainDate; count: number }[];
  /** Notifications that the last plan wanted, and that have not been shown. */
  awaitedIds: ReadonlySet<string>;
  settings: Settings;
  now: Instant;
  zone: string;
}

export interface Plan {
  reminders: Map<string, ReminderRow>;
  /** To show now. All reminders that are due, however long ago, make one notification. */
  due: PlannedNotification[];
  upcoming: PlannedNotification[];
}

const isArmed = (state?: ReminderState) => state === 'pending' || state === 'scheduled';

/** For each meeting, the end of the run of meetings that it is part of. */
function runEnds(meetings: Candidate[], shortestGap: number): Map<string, { endAt: Instant }> {
  const runs = new Map<string, { endAt: Instant }>();
  let run = { endAt: -Infinity };
  for (const meeting of [...meetings].sort((a, b) => a.startAt - b.startAt)) {
    if (meeting.startAt >= run.endAt + shortestGap) run = { endAt: meeting.endAt };
    run.endAt = Math.max(run.endAt, meeting.endAt);
    runs.set(meeting.id, run);
  }
  return runs;
}

function decide(meeting: Candidate, wantedAt: Instant, input: PlanInput): ReminderRow {
  const { id: meetingId, endAt, followedUpAt } = meeting;
  const { settings, now, zone } = input;
  const movedAhead = meeting.previous?.endAt !== endAt && endAt > now;
  const previous = movedAhead ? null : meeting.previous;
  const snoozedUntil = previous?.snoozedUntil ?? null;
  const row = { meetingId, endAt, snoozedUntil, fireAt: null, notificationId: null };

  // A snooze is the user asking for this very reminder, which outranks the general rules.
  const rules = snoozedUntil ? { skipWeekends: false, skipSolo: false } : settings;
  const isWritten = followedUpAt !== null && followedUpAt >= endAt;
  const reason = excludingRule(meeting, rules, zone) ?? (isWritten ? 'written' : null);
  if (previous?.state === 'sent') return { ...previous, endAt, reason };
  if (reason) return { ...row, state: reason === 'cancelled' ? 'cancelled' : 'skipped', reason };

  const fireAt = snoozedUntil ?? wantedAt;
  const wasSeenInTime = previous !== null && previous.reason !== 'late';
  if (!isArmed(previous?.state) && (wasSeenInTime ? fireAt : endAt) <= now) {
    return { ...row, state: 'skipped', reason: 'late' };
  }
  return { ...row, state: 'pending', reason: null, fireAt };
}

interface Group {
  meetings: Candidate[];
  firstAt: Instant;
  /** The last one's time, so that every meeting in the group has ended. */
  fireAt: Instant;
}

function groupByTime(armed: { meeting: Candidate; fireAt: Instant }[], now: Instant): Group[] {
  const groups: Group[] = [];
  armed.sort((a, b) => a.fireAt - b.fireAt || (a.meeting.id < b.meeting.id ? -1 : 1));
  for (const { meeting, fireAt } of armed) {
    const group = groups.at(-1);
    if (group && (fireAt <= now || fireAt - group.firstAt <= GROUP_WITHIN)) {
      group.meetings.push(meeting);
      group.fireAt = fireAt;
    } else {
      groups.push({ meetings: [meeting], firstAt: fireAt, fireAt });
    }
  }
  return groups;
}

/** Meetings, settings and the time in; the wanted notifications out. */
export function planReminders(input: PlanInput): Plan {
  const { meetings, settings, now } = input;
  const delay = settings.reminderDelayMin * MINUTE;
  const busy = settings.holdUntilGap ? meetings.filter((m) => !m.isCancelled && !m.isMuted) : [];
  const runs = runEnds(busy, Math.max(SHORTEST_GAP, delay + MINUTE));

  const reminders = new Map<string, ReminderRow>();
  const armed = meetings.flatMap((meeting) => {
    const row = decide(meeting, (runs.get(meeting.id) ?? meeting).endAt + delay, input);
    reminders.set(meeting.id, row);
    return row.state === 'pending' && row.fireAt !== null ? { meeting, fireAt: row.fireAt } : [];
  });

  const grouped = groupByTime(armed, now).map((group) =>
    reminderFor(group.meetings, group.fireAt, settings.hideTitles),
  );
  const wanted = [...grouped, ...planNotices(input)].sort((a, b) => a.fireAt - b.fireAt);
  const upcoming = wanted.filter(({ fireAt }) => fireAt > now).slice(0, MAX_SCHEDULED);
  for (const notification of grouped) {
    const state = upcoming.includes(notification) ? 'scheduled' : 'pending';
    for (const id of notification.meetingIds) {
      const row = reminders.get(id);
      const { fireAt, id: notificationId } = notification;
      if (row) reminders.set(id, { ...row, state, fireAt, notificationId });
    }
  }
  return { reminders, due: wanted.filter(({ fireAt }) => fireAt <= now), upcoming };
}
