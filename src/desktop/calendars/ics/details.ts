import { findJoinUrl } from '@/core/calendar/join-link';
import type { CalendarEvent } from '@/core/calendar/port';
import { attendeesOf, type Guest } from '../guests';
import type { Component } from './components';
import { propertiesOf, textOf, type Property } from './properties';

export type Details = Pick<
  CalendarEvent,
  'title' | 'isCancelled' | 'isDeclined' | 'attendees' | 'location' | 'joinUrl'
>;

const MAX_TEXT_LENGTH = 2000;

const JOIN_LINK_PROPERTIES = [
  'CONFERENCE',
  'X-GOOGLE-CONFERENCE',
  'X-MICROSOFT-SKYPETEAMSMEETINGURL',
  'LOCATION',
  'URL',
  'DESCRIPTION',
];

function guestOf({ value, parameters }: Property, me: string | null): Guest {
  // iCloud puts an id in the value, and the address in a parameter.
  const addresses = [value.trim().replace(/^mailto:/i, ''), parameters.email];
  const email = addresses.find((each) => each?.includes('@'))?.toLowerCase() ?? null;
  return {
    name: parameters.cn?.replaceAll('\\,', ',').trim() ?? null,
    email,
    isMe: email !== null && email === me,
    isRoom: /^(room|resource)$/i.test(parameters.cutype ?? ''),
    hasDeclined: /^declined$/i.test(parameters.partstat ?? ''),
  };
}

/** Everything about an event but its time. `me` is in lower case. */
export function detailsOf(event: Component, me: string | null): Details {
  const shortText = (name: string) =>
    textOf(event, name)?.slice(0, MAX_TEXT_LENGTH).toWellFormed() ?? null;
  const guests = [...propertiesOf(event, 'ORGANIZER'), ...propertiesOf(event, 'ATTENDEE')];
  return {
    title: shortText('SUMMARY'),
    isCancelled: /^cancell?ed$/i.test(textOf(event, 'STATUS') ?? ''),
    ...attendeesOf(guests.map((guest) => guestOf(guest, me))),
    location: shortText('LOCATION'),
    joinUrl: findJoinUrl(...JOIN_LINK_PROPERTIES.map((name) => textOf(event, name))),
  };
}
