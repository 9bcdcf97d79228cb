import { sql } from 'drizzle-orm';

// Conditions on a row of `meetings`. Names are spelled out because drizzle drops the table's name
// from the columns of a one-table query, which would bind them to the subquery's table.

export const noteText = sql`ltrim(notes.body, char(32, 9, 10, 13))`;

export const hasNote = sql`exists (
  select 1 from notes where notes.meetingId = meetings.id and ${noteText} != '')`;

export const todosOfMeeting = sql`
  todos indexed by todos_by_meeting where todos.meetingId = meetings.id and todos.deletedAt is null`;

export const attachmentsOfMeeting = sql`
  attachments where attachments.meetingId = meetings.id and attachments.deletedAt is null`;

export const hasOpenTodos = sql`exists (select 1 from ${todosOfMeeting} and todos.done = 0)`;

export const hasAttachments = sql`exists (select 1 from ${attachmentsOfMeeting})`;

export const hasContent = sql`(
  ${hasNote} or exists (select 1 from ${todosOfMeeting}) or ${hasAttachments})`;

/** Neither deleted nor an alias. */
export const isPresent = sql`(meetings.deletedAt is null and meetings.mergedInto is null)`;

/** This device's own calendars decide where they have the event; otherwise other devices' do. */
export const isCancelled = sql`(
  case when meetings.sourceState in ('live', 'gone') then meetings.sourceState = 'gone'
  else meetings.cancelled end)`;

export const isUnwatched = sql`(meetings.sourceState is 'unwatched')`;

export const isListed = sql`(
  ${isPresent} and (not (${isCancelled} or ${isUnwatched}) or ${hasContent}))`;
