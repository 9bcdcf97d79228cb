import type { Attendee, CalendarEvent } from '@/core/calendar/port';

/** Whoever or whatever is invited. The address is in lower case. */
export interface Guest extends Attendee {
  isRoom: boolean;
  hasDeclined: boolean;
}

/** Google lists rooms and shared calendars under addresses of its own. */
const isPerson = ({ isRoom, email }: Guest) => !isRoom && !email?.endsWith('.calendar.google.com');

/** The people among the guests, each once, and whether the user has declined. */
export function attendeesOf(guests: Guest[]): Pick<CalendarEvent, 'attendees' | 'isDeclined'> {
  const people = new Map<string, Attendee>();
  for (const { name: called, email, isMe } of guests.filter(isPerson)) {
    const name = called && called.toLowerCase() !== email ? called : null;
    const key = email ?? name;
    if (key) people.set(key, { name: people.get(key)?.name ?? name, email, isMe });
  }
  return {
    attendees: [...people.values()],
    isDeclined: guests.some(({ isMe, hasDeclined }) => isMe && hasDeclined),
  };
}
