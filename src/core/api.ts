import { billingApi } from './billing/api';
import type { BillingService } from './billing/service';
import { calendarApi } from './calendar/api';
import { loginItemApi } from './login-item/api';
import { meetingsApi } from './meetings/api';
import { mutesApi } from './mutes/api';
import { notesApi } from './notes/api';
import type { Host } from './ports';
import { remindersApi } from './reminders/api';
import { searchApi } from './search/api';
import { settingsApi } from './settings/api';
import { eraseLibrary } from './settings/erase';
import type { Store } from './store';
import { todosApi } from './todos/api';

interface Services {
  billing: BillingService;
  refresh(): Promise<void>;
  reconcile(): Promise<void>;
}

/** The one door that screens and commands call. Every call takes and returns plain JSON. */
export function createApi(store: Store, host: Host, { billing, refresh, reconcile }: Services) {
  return {
    ...meetingsApi(store, host.files),
    ...notesApi(store),
    ...todosApi(store),
    ...searchApi(store),
    ...calendarApi(store, host.calendars, refresh),
    ...remindersApi(store, host.notifier, reconcile),
    ...mutesApi(store),
    ...settingsApi(store),
    ...billingApi(store, billing),
    ...loginItemApi(store, host.loginItem),

    /** What this device allows. `notifications` is null in a command with no process running. */
    getStatus: async () => ({
      calendarPermission: await host.calendars.permission(),
      notifications: (await host.notifier?.status()) ?? null,
      canAddCalendars: host.calendars.sources !== undefined,
    }),

    getSecretsLocation: () => host.secrets.location(),

    async deleteAllData() {
      await eraseLibrary(store, host);
      await reconcile();
    },
  };
}

export type Api = ReturnType<typeof createApi>;
