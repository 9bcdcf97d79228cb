import { createApi, type Api } from './api';
import { oneAtATime } from './async';
import { entitlement, startTrialOnce } from './billing/access';
import { createLocalBilling } from './billing/local';
import { refreshCalendars } from './calendar/refresh';
import type { CoreEvent, Topic, Unsubscribe } from './events';
import { purgeDeleted } from './meetings/deletion';
import type { Host } from './ports';
import { reconcileReminders } from './reminders/reconcile';
import { syncEnabled } from './settings/sync-switch';
import { createStore, type Store } from './store';
import { HOUR } from './time';

export interface Core {
  api: Api;
  store: Store;
  subscribe(listener: (event: CoreEvent) => void): Unsubscribe;
  /** For a host that stays running: the first refresh, and from then on the housekeeping. */
  start(): Promise<void>;
  /** Never rejects: a failure is reported to the host and retried at the next call. */
  reconcileReminders(): Promise<void>;
  /** Waits for work in progress. The host closes the database afterwards. */
  close(): Promise<void>;
}

const MOVES_REMINDERS: Topic[] = ['meetings', 'todos', 'settings'];

export function createCore(host: Host): Core {
  const store = createStore(host);
  startTrialOnce(store);
  let isClosed = false;
  let nextTidyAt = Infinity;

  const inBackground = (context: string, work: () => Promise<void>) =>
    oneAtATime(async () => {
      try {
        if (!isClosed) await work();
      } catch (error) {
        host.reportError(context, error);
      }
    });

  const reconcile = inBackground('reminders', () => reconcileReminders(store, host.notifier));

  const tidy = inBackground('housekeeping', async () => {
    if (store.now() < nextTidyAt) return;
    nextTidyAt = store.now() + HOUR;
    await purgeDeleted(store, host.files);
  });

  const refresh = oneAtATime(async () => {
    if (isClosed) return;
    try {
      await refreshCalendars(store, host.calendars, () => syncEnabled.read(store));
    } finally {
      await reconcile();
      void tidy();
    }
  });

  const billing = host.billing ?? createLocalBilling(store);
  const subscriptions = [
    billing.onEntitlement((update) => entitlement.write(store, update)),
    store.events.subscribe((event) => {
      const topics = event.type === 'changed' ? event.topics : [];
      if (topics.some((topic) => MOVES_REMINDERS.includes(topic))) void reconcile();
    }),
  ];

  return {
    api: createApi(store, host, { billing, refresh, reconcile }),
    store,
    subscribe: store.events.subscribe,
    reconcileReminders: reconcile,
    async start() {
      nextTidyAt = store.now();
      await refresh().catch((error: unknown) => host.reportError('refresh', error));
    },
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await reconcile.idle();
      isClosed = true;
      await Promise.all([refresh.idle(), tidy.idle()]);
    },
  };
}
