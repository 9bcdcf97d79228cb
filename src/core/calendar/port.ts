import type { Permission } from '../ports';
import type { Instant, Span } from '../time';

export interface CalendarInfo {
  /** Stable on this device, and meaningless on any other. Holds no secret. */
  id: string;
  title: string;
  color: string | null;
  /** The account, file or server that it comes from, fit to show. */
  account: string;
  /** Whether the user added it in this app, and so can remove it here. */
  removable: boolean;
}

/** A person, never a room. The organiser is one of them. */
export interface Attendee {
  name: string | null;
  email: string | null;
  isMe: boolean;
}

/** One occurrence, as its source reports it. The core decides which are meetings. */
export interface CalendarEvent extends Span {
  /** The source's id for the event, shared by a whole series. */
  seriesId: string;
  /**
   * Tells occurrences of a series apart: the original start as digits where the source gives it,
   * otherwise the edited occurrence's own id. Empty for an event that does not repeat.
   */
  occurrenceId: string;
  /** Where the series put this occurrence. Null if it does not repeat, or the source won't say. */
  originalStartAt: Instant | null;
  /** Edited by itself, apart from its series. */
  isDetached: boolean;
  /** The iCalendar UID, which phones do not expose. */
  uid: string | null;
  title: string | null;
  isAllDay: boolean;
  isCancelled: boolean;
  /** Declined by the user, not by someone else. */
  isDeclined: boolean;
  attendees: Attendee[];
  location: string | null;
  joinUrl: string | null;
}

export interface CalendarRead {
  events: CalendarEvent[];
  /** What could not be read, whose meetings are left as they were: all of them, if the id is null. */
  skipped: { seriesId: string | null; reason: string }[];
}

export interface NewSource {
  /** A path, an address, `system`, or the stored name of a staged file when `fileName` is given. */
  source: string;
  fileName?: string;
  /** The user's own address, which says whose replies count as declined. */
  me?: string;
  username?: string;
  password?: string;
}

export interface CalendarPort {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  list(): Promise<CalendarInfo[]>;
  /** Everything that overlaps the window. Throws when unsure: an empty answer cancels meetings. */
  read(calendarId: string, window: Span): Promise<CalendarRead>;
  /** Present where users add calendars themselves. */
  sources?: {
    /** Reads the source once and refuses one that does not work. Returns its calendars. */
    add(source: NewSource): Promise<CalendarInfo[]>;
    remove(calendarId: string): Promise<void>;
  };
}
