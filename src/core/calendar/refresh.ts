import type { CalendarRow } from '../db/schema';
import { messageOf } from '../errors';
import type { Store } from '../store';
import { applyRead } from './apply-read';
import { detectionWindow } from './detection';
import type { CalendarPort } from './port';
import { listCalendars, recordCalendars, updateCalendar } from './watched';

const MAX_SKIPPED_KEPT = 50;

/** Reads every watched calendar. One that fails says why beside its name, and cancels nothing. */
export async function refreshCalendars(
  store: Store,
  port: CalendarPort,
  isSyncing: () => boolean,
): Promise<void> {
  if ((await port.permission()) !== 'granted') return;
  const listed = await port.list();
  store.transact(() => recordCalendars(store, listed));
  const window = detectionWindow(store.now());

  /** The user may have switched the calendar off, or erased everything, during its read. */
  const ifStillWatched = (id: string, work: (calendar: CalendarRow) => void) =>
    store.transact(() => {
      const calendar = listCalendars(store).find((row) => row.id === id && row.enabled);
      if (calendar) work(calendar);
    });

  async function refresh({ id }: CalendarRow): Promise<void> {
    let read;
    try {
      read = await port.read(id, window);
    } catch (error) {
      const problem = messageOf(error);
      return ifStillWatched(id, (calendar) => updateCalendar(store, calendar, { problem }));
    }
    const skipped = read.skipped.length ? read.skipped.slice(0, MAX_SKIPPED_KEPT) : null;
    ifStillWatched(id, (calendar) => {
      applyRead(store, { ...read, calendar, window, isSyncing: isSyncing() });
      updateCalendar(store, calendar, { problem: null, skipped });
    });
  }

  const watched = listCalendars(store).filter(
    ({ id, enabled }) => enabled && listed.some((calendar) => calendar.id === id),
  );
  await Promise.all(watched.map(refresh));
}
