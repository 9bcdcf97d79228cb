import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import type { Attendee, CalendarEvent } from '@/core/calendar/port';

/** iOS gives `url` and `isCurrentUser`; Android gives `email`, and never says who the user is. */
interface Participant {
  name?: string | null;
  email?: string | null;
  url?: string;
  isCurrentUser?: boolean;
  type?: string | null;
  status?: string | null;
}

/** Google often leaves the type off its rooms, and makes a shared calendar the organiser. */
const NOT_A_PERSON = /@(resource|group|group\.v)\.calendar\.google\.com$/;

/** The user's addresses on Android. A colleague's calendar names the colleague as its owner. */
export function ownAddresses(calendar: ExpoCalendar): string[] {
  const isOwn = calendar.accessLevel === 'owner' || calendar.accessLevel === 'root';
  return [calendar.source?.name, isOwn ? calendar.ownerAccount : null].flatMap(
    (address) => address?.toLowerCase() ?? [],
  );
}

function toAttendee(participant: Participant, own: string[]): Attendee {
  const address = participant.email ?? /^mailto:(.+)/i.exec(participant.url ?? '')?.[1];
  const email = address?.trim().toLowerCase() || null;
  const name = participant.name?.trim() || null;
  return {
    name: name?.toLowerCase() === email ? null : name,
    email,
    isMe: participant.isCurrentUser ?? (email !== null && own.includes(email)),
  };
}

const isSame = (a: Attendee, b: Attendee) =>
  (a.isMe && b.isMe) || (a.email ?? a.name) === (b.email ?? b.name);

export async function readPeople(
  event: ExpoCalendarEvent,
  own: string[],
): Promise<Pick<CalendarEvent, 'attendees' | 'isDeclined'>> {
  const invited: Participant[] = await event.getAttendees();
  // The organiser is not always listed, and Android names one even if nobody was invited.
  const organiser = invited.length > 0 ? [event.organizer ?? { email: event.organizerEmail }] : [];

  const attendees: Attendee[] = [];
  let isDeclined = false;
  for (const participant of [...invited, ...organiser] as Participant[]) {
    const attendee = toAttendee(participant, own);
    if (attendee.isMe && participant.status === 'declined') isDeclined = true;
    const isPerson =
      participant.type !== 'room' &&
      participant.type !== 'resource' &&
      !NOT_A_PERSON.test(attendee.email ?? '') &&
      (attendee.email ?? attendee.name) !== null;
    if (isPerson && !attendees.some((other) => isSame(other, attendee))) attendees.push(attendee);
  }
  return { attendees, isDeclined };
}
