import * as v from 'valibot';
import { AppError } from '../errors';
import { call, Id } from '../input';
import type { Store } from '../store';
import { NewSourceInput } from './new-source';
import type { CalendarPort } from './port';
import { listCalendars, updateCalendar } from './watched';

export function calendarApi(store: Store, port: CalendarPort, refresh: () => Promise<void>) {
  function sources() {
    if (port.sources) return port.sources;
    throw new AppError('unavailable', 'On this device, add calendars in the system’s settings.');
  }

  return {
    listCalendars: async () =>
      listCalendars(store).map(({ missing, skipped, ...calendar }) => ({
        ...calendar,
        skipped: skipped ?? [],
      })),

    /** Reads the calendars now, and brings the reminders up to date. */
    refreshCalendars: () => refresh(),

    async requestCalendarPermission() {
      const permission = await port.requestPermission();
      await refresh();
      return permission;
    },

    watchCalendars: call(v.object({ enabled: v.record(Id, v.boolean()) }), ({ enabled }) => {
      store.transact(() => {
        for (const row of listCalendars(store)) {
          updateCalendar(store, row, { enabled: enabled[row.id] ?? row.enabled });
        }
      });
      return refresh();
    }),

    addCalendar: call(NewSourceInput, async (source) => {
      const added = await sources().add(source);
      await refresh();
      return added;
    }),

    /** Its meetings that have content stay. */
    removeCalendar: call(v.object({ id: Id }), async ({ id }) => {
      await sources().remove(id);
      await refresh();
    }),
  };
}
