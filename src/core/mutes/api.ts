import * as v from 'valibot';
import { call, Id } from '../input';
import { requireMeeting } from '../meetings/lookup';
import { updateRecord } from '../records/write';
import type { Store } from '../store';
import { listMutes, mute } from './mutes';

export const mutesApi = (store: Store) => ({
  listMutes: async () => listMutes(store),

  /** Silences the meeting's series, or every meeting with its title. Returns the mute's id. */
  mute: call(v.object({ meetingId: Id, by: v.picklist(['series', 'title']) }), (input) =>
    store.transact(() => mute(store, requireMeeting(store, input.meetingId), input.by)),
  ),

  unmute: call(v.object({ id: Id }), ({ id }) =>
    store.transact(() => void updateRecord(store, 'mute', id, { active: false })),
  ),
});
