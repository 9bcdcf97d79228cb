import { and, eq, isNull } from 'drizzle-orm';
import { param, prepared } from '../db/prepared';
import { meetings, type MeetingRow } from '../db/schema';
import { hashOf } from '../hash';
import type { Store } from '../store';
import type { Instant, Span } from '../time';

export type Slot = Span & { title: string };

/** The first identity of a meeting: its invitation, and which occurrence of it. */
export const uidKeyOf = (uid: string, originalStartAt: Instant | null): string =>
  hashOf('uid', uid, originalStartAt);

/** The second, for where there is no UID: its title and time. */
export const slotKeyOf = ({ title, startAt, endAt }: Slot): string =>
  hashOf('slot', title, startAt, endAt);

const byUid = prepared((db) =>
  db
    .select()
    .from(meetings)
    .where(and(eq(meetings.uidKey, param('uidKey')), isNull(meetings.mergedInto))),
);
const byTime = prepared((db) =>
  db
    .select()
    .from(meetings)
    .where(
      and(
        eq(meetings.startAt, param('startAt')),
        eq(meetings.endAt, param('endAt')),
        isNull(meetings.mergedInto),
      ),
    ),
);

/** Deleted meetings are among the answers of both, so that a refresh cannot bring them back. */
export const meetingsWithUid = (store: Store, uidKey: string): MeetingRow[] =>
  byUid(store).all({ uidKey });

export const meetingsInSlot = (store: Store, slot: Slot): MeetingRow[] =>
  byTime(store)
    .all({ startAt: slot.startAt, endAt: slot.endAt })
    .filter(
      ({ title, slotKey }) => title === slot.title || (slotKey && slotKey === slotKeyOf(slot)),
    );
