import type { Instant } from '../time';
import type { PlannedNotification } from './port';

interface Named {
  id: string;
  title: string;
}

const count = (n: number, noun: string) => `${n} ${noun}${n === 1 ? '' : 's'}`;

function titlesOf(meetings: Named[]): string {
  const quoted = meetings.map(({ title }) => `'${title}'`);
  const [first, last] =
    quoted.length > 3
      ? [quoted.slice(0, 2), `${quoted.length - 2} more`]
      : [quoted.slice(0, -1), quoted.at(-1)];
  return first.length ? `${first.join(', ')} and ${last}` : `${last}`;
}

export function reminderFor(
  meetings: Named[],
  fireAt: Instant,
  hideTitles: boolean,
): PlannedNotification {
  const meetingIds = meetings.map(({ id }) => id);
  const isGroup = meetings.length > 1;
  const kind = isGroup ? 'group' : 'reminder';
  const subject = hideTitles ? `your meeting${isGroup ? 's' : ''}` : titlesOf(meetings);
  return {
    id: [kind, meetingIds[0], meetings.length, fireAt].join('.'),
    kind,
    fireAt,
    title: isGroup ? `${meetings.length} meetings ended` : 'Meeting ended',
    body: `How did ${subject} go? Add notes and to-dos.`,
    path: isGroup ? '/?section=needs-notes' : `/meeting/${meetingIds[0]}?focus=note`,
    meetingIds,
  };
}

export function briefFor(
  meeting: Named,
  openTodos: number,
  fireAt: Instant,
  hideTitles: boolean,
): PlannedNotification {
  const subject = hideTitles ? 'Your next meeting' : titlesOf([meeting]);
  return {
    id: `brief.${meeting.id}.${fireAt}`,
    kind: 'brief',
    fireAt,
    title: 'Starting soon',
    body: `${subject} has ${count(openTodos, 'open to-do')} from last time.`,
    path: `/meeting/${meeting.id}`,
    meetingIds: [meeting.id],
  };
}

export function dueSummary(today: number, overdue: number, fireAt: Instant): PlannedNotification {
  const parts = [
    today && `${count(today, 'to-do')} due today`,
    overdue && `${today ? overdue : count(overdue, 'to-do')} overdue`,
  ];
  return {
    id: `due.${fireAt}`,
    kind: 'due',
    fireAt,
    title: 'To-dos',
    body: `${parts.filter(Boolean).join(', ')}.`,
    path: '/todos',
    meetingIds: [],
  };
}
