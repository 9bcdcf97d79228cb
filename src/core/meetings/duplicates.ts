import { eq } from 'drizzle-orm';
import { linksOfMeeting, updateSourceState } from '../calendar/links';
import {
  attachments,
  eventLinks,
  notes,
  noteVersions,
  reminders,
  todos,
  type MeetingRow,
} from '../db/schema';
import { mergeInto } from '../notes/document';
import { editNote, readNote } from '../notes/notes';
import { KINDS } from '../records/kinds';
import { saveRow, updateRecord } from '../records/write';
import type { Store } from '../store';
import { restoreMeeting } from './deletion';
import { meetingsInSlot, meetingsWithUid } from './identity';
import { findMeeting, meetingHasContent } from './lookup';

/** Two events of one calendar are two meetings, however alike. */
function shareCalendar(store: Store, a: MeetingRow, b: MeetingRow): boolean {
  const calendarsOf = ({ id }: MeetingRow) =>
    linksOfMeeting(store, id).flatMap(({ calendarId, gone }) => (gone ? [] : calendarId));
  const ofA = calendarsOf(a);
  return calendarsOf(b).some((calendarId) => ofA.includes(calendarId));
}

function twinOf(store: Store, meeting: MeetingRow): MeetingRow | undefined {
  const isOther = ({ id }: MeetingRow) => id !== meeting.id;
  const sameInvitation = meeting.uidKey ? meetingsWithUid(store, meeting.uidKey) : [];
  const [sameSlot, ...more] = meetingsInSlot(store, meeting).filter(isOther);
  const isUnambiguous = sameSlot && !more.length && !(sameSlot.uidKey && meeting.uidKey);
  const twin = sameInvitation.find(isOther) ?? (isUnambiguous ? sameSlot : undefined);
  return twin && !shareCalendar(store, meeting, twin) ? twin : undefined;
}

function moveContent(store: Store, from: string, to: string): void {
  const { db } = store;
  const note = readNote(store, from);
  if (note) editNote(store, to, (doc) => mergeInto(doc, note.state));
  db.delete(notes).where(eq(notes.meetingId, from)).run();
  for (const [kind, table] of [
    ['todo', todos],
    ['attachment', attachments],
  ] as const) {
    const rows = db.select({ id: table.id }).from(table).where(eq(table.meetingId, from)).all();
    for (const { id } of rows) updateRecord(store, kind, id, { meetingId: to });
  }
  for (const table of [noteVersions, eventLinks]) {
    db.update(table).set({ meetingId: to }).where(eq(table.meetingId, from)).run();
  }
  // A reminder that was sent for the duplicate must not be sent again for the survivor.
  const reminder = db.select().from(reminders).where(eq(reminders.meetingId, from)).get();
  if (reminder?.state === 'sent') {
    db.delete(reminders).where(eq(reminders.meetingId, to)).run();
    db.update(reminders).set({ meetingId: to }).where(eq(reminders.meetingId, from)).run();
  }
}

function absorb(store: Store, survivor: MeetingRow, duplicate: MeetingRow): void {
  const holdsWriting = [survivor, duplicate].some(
    ({ id, deletedAt }) => deletedAt === null && meetingHasContent(store, id),
  );
  const merged = { ...survivor, clocks: { ...survivor.clocks }, unsent: survivor.unsent + 1 };
  for (const field of KINDS.meeting.fields) {
    const stamp = duplicate.clocks[field] ?? '';
    if (stamp <= (survivor.clocks[field] ?? '')) continue;
    Object.assign(merged, { [field]: duplicate[field] });
    merged.clocks[field] = stamp;
  }
  saveRow(store, 'meeting', merged);
  updateRecord(store, 'meeting', duplicate.id, { mergedInto: survivor.id });
  moveContent(store, duplicate.id, survivor.id);
  updateSourceState(store, survivor.id);
  if (holdsWriting && merged.deletedAt !== null) restoreMeeting(store, survivor.id);
}

/** Call when a meeting arrives or its title or time changes. The lower id survives everywhere. */
export function mergeDuplicatesOf(store: Store, id: string): void {
  const meeting = findMeeting(store, id);
  const twin = meeting && twinOf(store, meeting);
  if (!twin) return;
  if (twin.id < meeting.id) absorb(store, twin, meeting);
  else absorb(store, meeting, twin);
  mergeDuplicatesOf(store, id);
}
