import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { meetings } from '../db/schema';
import { attachmentsOfMeeting, isCancelled, noteText, todosOfMeeting } from './conditions';

/** What a row in any list of meetings shows. */
export const summaryColumns = {
  id: meetings.id,
  title: meetings.title,
  startAt: meetings.startAt,
  endAt: meetings.endAt,
  source: meetings.source,
  attendeeCount: meetings.attendeeCount,
  calendarName: meetings.calendarName,
  calendarColor: meetings.calendarColor,
  seriesKey: meetings.seriesKey,
  nothingToNote: meetings.nothingToNote,
  isCancelled: sql`${isCancelled}`.mapWith(Boolean),
  /** How the note begins; empty if there is none. */
  noteStart: sql<string>`coalesce(
    (select substr(${noteText}, 1, 120) from notes where notes.meetingId = meetings.id), '')`,
  openTodos: sql<number>`(select count(*) from ${todosOfMeeting} and todos.done = 0)`,
  totalTodos: sql<number>`(select count(*) from ${todosOfMeeting})`,
  attachmentCount: sql<number>`(select count(*) from ${attachmentsOfMeeting})`,
};

export type MeetingSummary = SelectResultFields<typeof summaryColumns>;
