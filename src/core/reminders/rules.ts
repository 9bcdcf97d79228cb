import type { MeetingRow } from '../db/schema';
import type { Settings } from '../settings/rules';
import { localTime } from '../time';

export type Exclusion = 'cancelled' | 'nothing-to-note' | 'muted' | 'weekend' | 'solo';

export interface Excludable extends Pick<
  MeetingRow,
  'endAt' | 'source' | 'attendeeCount' | 'nothingToNote'
> {
  isCancelled: boolean;
  isMuted: boolean;
}

const SATURDAY = 6;

/** The rule, if any, by which a meeting gets no reminder and stays out of Needs notes. */
export function excludingRule(
  meeting: Excludable,
  { skipWeekends, skipSolo }: Pick<Settings, 'skipWeekends' | 'skipSolo'>,
  zone: string,
): Exclusion | null {
  if (meeting.isCancelled) return 'cancelled';
  if (meeting.nothingToNote) return 'nothing-to-note';
  if (meeting.isMuted) return 'muted';
  if (skipWeekends && localTime(meeting.endAt - 1, zone).weekday >= SATURDAY) return 'weekend';
  // A meeting added by hand has no list of attendees, which does not mean that nobody came.
  if (skipSolo && meeting.source === 'calendar' && meeting.attendeeCount <= 1) return 'solo';
  return null;
}
