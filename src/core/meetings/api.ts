import { eq } from 'drizzle-orm';
import * as v from 'valibot';
import { requireWriteAccess } from '../billing/access';
import { param, prepared } from '../db/prepared';
import { meetings } from '../db/schema';
import { AppError } from '../errors';
import { call, Id } from '../input';
import { listMutes, mutesOf } from '../mutes/mutes';
import type { FileStore } from '../ports';
import { insertRecord, updateRecord } from '../records/write';
import { remindAt } from '../reminders/snooze';
import type { Store } from '../store';
import { MINUTE } from '../time';
import { deleteMeeting, listDeleted, purgeDeleted, restoreMeeting } from './deletion';
import { mergeDuplicatesOf } from './duplicates';
import { EarlierInput, listEarlier, readHome } from './home';
import { findMeeting, requireMeeting } from './lookup';
import { ManualMeeting } from './rules';
import { summaryColumns } from './summary';

const ById = v.object({ id: Id });

const summaryById = prepared((db) =>
  db
    .select(summaryColumns)
    .from(meetings)
    .where(eq(meetings.id, param('id'))),
);

function readMeeting(store: Store, id: string) {
  const meeting = findMeeting(store, id);
  const summary = meeting?.purgedAt === null && summaryById(store).get({ id: meeting.id });
  if (!summary) return null;
  const { attendees, location, joinUrl, deletedAt } = meeting;
  const mutes = mutesOf(meeting, listMutes(store));
  return { ...summary, attendees: attendees ?? [], location, joinUrl, deletedAt, mutes };
}

export type Meeting = NonNullable<ReturnType<typeof readMeeting>>;

export function meetingsApi(store: Store, files: FileStore) {
  function add(meeting: v.InferOutput<typeof ManualMeeting>): string {
    requireWriteAccess(store);
    const values = { ...meeting, id: store.newId(), createdAt: store.now() };
    return insertRecord(store, 'meeting', { ...values, source: 'manual' }).id;
  }

  return {
    getHome: async () => readHome(store),
    listEarlier: call(EarlierInput, (input) => listEarlier(store, input)),

    /** Follows an alias, so the answer's id may differ. Null if unknown or deleted for good. */
    getMeeting: call(ById, ({ id }) => readMeeting(store, id)),

    addMeeting: call(ManualMeeting, (meeting) => store.transact(() => ({ id: add(meeting) }))),

    /** Ends in a minute and is reminded of at once, whatever the delay and the skip rules. */
    addSampleMeeting: async () =>
      store.transact(() => {
        const endAt = store.now() + MINUTE;
        const id = add({ title: 'Sample meeting', startAt: endAt - 30 * MINUTE, endAt });
        remindAt(store, requireMeeting(store, id), endAt);
        return { id, endAt };
      }),

    editMeeting: call(v.object({ id: Id, meeting: ManualMeeting }), (input) =>
      store.transact(() => {
        requireWriteAccess(store);
        const { id, sourceState, source } = requireMeeting(store, input.id);
        if (source !== 'manual' || sourceState === 'live') {
          throw new AppError('refused', 'Change this meeting in the calendar that it comes from.');
        }
        updateRecord(store, 'meeting', id, { ...input.meeting, updatedAt: store.now() });
        mergeDuplicatesOf(store, id);
      }),
    ),

    setNothingToNote: call(v.object({ meetingIds: v.array(Id), value: v.boolean() }), (input) =>
      store.transact(() => {
        for (const id of input.meetingIds) {
          const meeting = findMeeting(store, id);
          if (meeting) updateRecord(store, 'meeting', meeting.id, { nothingToNote: input.value });
        }
      }),
    ),

    deleteMeeting: call(ById, ({ id }) =>
      store.transact(() => deleteMeeting(store, requireMeeting(store, id))),
    ),
    listDeletedMeetings: async () => listDeleted(store),
    restoreMeeting: call(ById, ({ id }) =>
      store.transact(() => {
        const meeting = findMeeting(store, id);
        if (meeting?.purgedAt !== null) {
          throw new AppError('not-found', 'This meeting was deleted for good.');
        }
        restoreMeeting(store, meeting.id);
      }),
    ),
    /** "Delete now", for a meeting in Recently Deleted. */
    purgeMeeting: call(ById, ({ id }) =>
      purgeDeleted(store, files, findMeeting(store, id)?.id ?? id),
    ),
  };
}
