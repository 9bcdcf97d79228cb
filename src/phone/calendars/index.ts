import { EntityTypes, getCalendars, type ExpoCalendar } from 'expo-calendar';
import type { CalendarPort } from '@/core/calendar/port';
import { AppError } from '@/core/errors';
import type { Span } from '@/core/time';
import { readEvents } from './events';
import { permission, requestPermission } from './permission';

/** Android answers for a hidden or unsynced calendar as if it were empty. */
const isReadable = ({ isVisible, isSynced }: ExpoCalendar) =>
  isVisible !== false && isSynced !== false;

// Without the type, iOS also demands access to Reminders.
const readableCalendars = async () => (await getCalendars(EntityTypes.EVENT)).filter(isReadable);

async function readCalendar(calendarId: string, window: Span) {
  const calendar = (await readableCalendars()).find(({ id }) => id === calendarId);
  if (!calendar) {
    throw new AppError('unavailable', 'This calendar is hidden, or no longer on this device.');
  }
  return readEvents(calendar, window);
}

/** Reads take turns: on Android they share one date formatter, which mixes up parallel calls. */
let lastRead: Promise<unknown> = Promise.resolve();

export const calendars: CalendarPort = {
  permission,
  requestPermission,

  list: async () =>
    (await readableCalendars()).map((calendar) => ({
      id: calendar.id,
      title: calendar.title || 'Calendar',
      color: calendar.color ?? null,
      account: calendar.source?.name || 'This device',
      removable: false,
    })),

  read(calendarId, window) {
    const result = lastRead.then(() => readCalendar(calendarId, window));
    lastRead = result.catch(() => {});
    return result;
  },
};
