import { customRandom } from 'nanoid';
import { inTransaction } from './db/transaction';
import { createEmitter, type CoreEvent, type Emitter, type Topic } from './events';
import type { Clock, Database, Host } from './ports';
import { reindexMeetings } from './search/reindex';

// Safe as a file name on any disk, a CloudKit record name and a command-line argument.
const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz';

/** What every feature works with: the database, the clock, and the way to announce a change. */
export interface Store extends Clock {
  db: Database;
  events: Emitter<CoreEvent>;
  newId(): string;
  /** Breaks ties between clocks. New at each launch, so a copied data folder shares none. */
  writer: string;
  /** Runs short, synchronous work all or nothing. A nested call joins the outer one. */
  transact<Result>(work: () => Result): Result;
  /** Announces a topic on commit. With a meeting, also brings its search text up to date. */
  changed(topic: Topic, meetingId?: string): void;
}

export function createStore({ db, clock, randomBytes }: Host): Store {
  const newId = customRandom(ID_ALPHABET, 16, randomBytes);
  let open: { topics: Set<Topic>; meetingIds: Set<string> } | null = null;

  function transact<Result>(work: () => Result): Result {
    if (open) return work();
    const changes = (open = { topics: new Set<Topic>(), meetingIds: new Set<string>() });
    let result: Result;
    try {
      result = inTransaction(db, () => {
        const value = work();
        reindexMeetings(store, changes.meetingIds);
        return value;
      });
    } finally {
      open = null;
    }
    if (changes.topics.size) store.events.emit({ type: 'changed', topics: [...changes.topics] });
    return result;
  }

  const store: Store = {
    db,
    events: createEmitter(),
    now: () => clock.now(),
    zone: () => clock.zone(),
    newId: () => newId(),
    writer: newId(8),
    transact,
    changed(topic, meetingId) {
      if (!open) return store.events.emit({ type: 'changed', topics: [topic] });
      open.topics.add(topic);
      if (meetingId) open.meetingIds.add(meetingId);
    },
  };
  return store;
}
