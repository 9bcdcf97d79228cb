import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import { findJoinUrl } from '@/core/calendar/join-link';
import type { CalendarEvent, CalendarRead } from '@/core/calendar/port';
import { messageOf } from '@/core/errors';
import type { Span } from '@/core/time';
import { ownAddresses, readPeople } from './people';

type Identity = Pick<CalendarEvent, 'seriesId' | 'occurrenceId' | 'originalStartAt' | 'isDetached'>;

function instantOf(date: string | Date): number {
  const instant = new Date(date ?? NaN).getTime();
  if (Number.isNaN(instant)) throw new Error('The event has no valid time.');
  return instant;
}

function identityOf(event: ExpoCalendarEvent, sharesId: boolean): Identity {
  // Android keeps an edited occurrence as an event of its own, and hides where it used to be.
  if (event.originalId) {
    const occurrenceId = `event-${event.id}`;
    return { seriesId: event.originalId, occurrenceId, originalStartAt: null, isDetached: true };
  }
  const isDetached = event.isDetached ?? false;
  // A series made of listed dates has no rule, and shows only by its shared id.
  const repeats = isDetached || sharesId || Boolean(event.recurrenceRule);
  const originalStartAt = repeats ? instantOf(event.originalStartDate ?? event.startDate) : null;
  return {
    seriesId: event.id,
    occurrenceId: String(originalStartAt ?? ''),
    originalStartAt,
    isDetached,
  };
}

export async function readEvents(calendar: ExpoCalendar, window: Span): Promise<CalendarRead> {
  const found = await calendar.listEvents(new Date(window.startAt), new Date(window.endAt));
  const own = ownAddresses(calendar);
  const uses = new Map<string, number>();
  for (const { id } of found) uses.set(id, (uses.get(id) ?? 0) + 1);

  const read: CalendarRead = { events: [], skipped: [] };
  for (const event of found) {
    try {
      read.events.push({
        ...identityOf(event, uses.get(event.id) !== 1),
        ...(await readPeople(event, own)),
        uid: null,
        title: event.title ?? null,
        startAt: instantOf(event.startDate),
        endAt: instantOf(event.endDate),
        isAllDay: event.allDay,
        // iOS spells it "cancelled", Android "canceled".
        isCancelled: /^cancell?ed$/.test(event.status),
        location: event.location?.trim() || null,
        joinUrl: findJoinUrl(event.url, event.location, event.notes),
      });
    } catch (error) {
      read.skipped.push({ seriesId: event.originalId ?? event.id, reason: messageOf(error) });
    }
  }
  return read;
}
