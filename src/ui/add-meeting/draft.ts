import * as v from 'valibot';
import { ManualMeeting } from '@/core/meetings/rules';
import { MINUTE, type Instant, type Span } from '@/core/time';
import { instantOf, localClock, localDate } from '@/ui/design/local-time';

const HALF_HOUR = 30 * MINUTE;

/** A date and a time as their fields hold them: null while empty or half typed. */
export interface Moment {
  date: string | null;
  time: string | null;
}

export interface Draft {
  title: string;
  start: Moment;
  end: Moment;
  /** The last valid length, which the end keeps as the start moves. */
  length: number;
}

const momentAt = (at: Instant): Moment => ({ date: localDate(at), time: localClock(at) });

const instantAt = ({ date, time }: Moment): Instant => (date && time ? instantOf(date, time) : NaN);

export const draftOf = ({ title, startAt, endAt }: Span & { title: string }): Draft => ({
  title,
  start: momentAt(startAt),
  end: momentAt(endAt),
  length: endAt - startAt,
});

/** The half hour under way, since a meeting that is in no calendar is usually happening now. */
export function newDraft(now: Instant): Draft {
  const start = new Date(now);
  const startAt = now - (now % MINUTE) - (start.getMinutes() % 30) * MINUTE;
  return draftOf({ title: '', startAt, endAt: startAt + HALF_HOUR });
}

export function withStart(draft: Draft, change: Partial<Moment>): Draft {
  const start = { ...draft.start, ...change };
  const endAt = instantAt(start) + draft.length;
  return { ...draft, start, end: Number.isNaN(endAt) ? draft.end : momentAt(endAt) };
}

export function withEnd(draft: Draft, change: Partial<Moment>): Draft {
  const end = { ...draft.end, ...change };
  const length = instantAt(end) - instantAt(draft.start);
  return { ...draft, end, length: length > 0 ? length : draft.length };
}

export function checkDraft({ title, start, end }: Draft) {
  const result = v.safeParse(ManualMeeting, {
    title,
    startAt: instantAt(start),
    endAt: instantAt(end),
  });
  if (result.success) return { meeting: result.output };
  return { errors: v.flatten<typeof ManualMeeting>(result.issues).nested };
}
