import { DAY, HOUR, MINUTE, overlaps, type Instant, type Span } from '../time';
import type { CalendarEvent } from './port';

export const MAX_TITLE_LENGTH = 200;

export const detectionWindow = (now: Instant): Span => ({
  startAt: now - 7 * DAY,
  endAt: now + 14 * DAY,
});

export function isMeeting(event: CalendarEvent, window: Span): boolean {
  const length = event.endAt - event.startAt;
  return (
    !event.isAllDay &&
    !event.isCancelled &&
    !event.isDeclined &&
    length >= 5 * MINUTE &&
    length <= 12 * HOUR &&
    overlaps(event, window)
  );
}

export function meetingTitle({ title }: Pick<CalendarEvent, 'title'>): string {
  const line = title?.replace(/\s*[\r\n]\s*/g, ' ').trim() || 'Untitled meeting';
  if (line.length <= MAX_TITLE_LENGTH) return line;
  // The cut must not leave half of a surrogate pair.
  return `${line.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
