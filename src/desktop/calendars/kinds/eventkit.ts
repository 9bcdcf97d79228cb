import { execFile } from 'node:child_process';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import * as v from 'valibot';
import { findJoinUrl } from '@/core/calendar/join-link';
import type { CalendarEvent } from '@/core/calendar/port';
import { AppError } from '@/core/errors';
import { attendeesOf } from '../guests';
import type { Found, ReadJob, Reading } from '../source';
import { EVENTKIT_SCRIPT } from './eventkit-script';

// From EKCalendarType, EKEventStatus, EKParticipantStatus and EKParticipantType.
const BIRTHDAYS = 4;
const CANCELED = 3;
const DECLINED = 3;
const ROOM_OR_RESOURCE = [2, 3];

const PROBLEMS = {
  denied:
    'macOS does not allow access to its calendars. Give full access in System Settings › Privacy & Security › Calendars.',
  missing: 'macOS no longer has this calendar. Remove it, and add this computer’s calendars again.',
};

const text = v.nullable(v.string());
const Calendar = v.object({
  id: v.string(),
  title: text,
  color: text,
  account: text,
  type: v.number(),
});
const Event = v.object({
  id: v.string(),
  externalId: text,
  title: text,
  startAt: v.number(),
  endAt: v.number(),
  occurrenceAt: v.nullable(v.number()),
  repeats: v.boolean(),
  isDetached: v.boolean(),
  isAllDay: v.boolean(),
  status: v.number(),
  location: text,
  url: text,
  notes: text,
  people: v.array(
    v.object({ name: text, url: text, isMe: v.boolean(), status: v.number(), type: v.number() }),
  ),
});

async function ask<Item>(
  item: v.GenericSchema<unknown, Item>,
  ...input: string[]
): Promise<Item[]> {
  const args = ['-l', 'JavaScript', '-e', EVENTKIT_SCRIPT, ...input];
  const { stdout } = await promisify(execFile)('osascript', args, { maxBuffer: 2 ** 26 }).catch(
    ({ stderr, code }: { stderr?: string; code?: unknown }) => {
      throw new AppError(
        'unavailable',
        `macOS’s calendars cannot be read: ${stderr?.trim() || code}`,
      );
    },
  );
  const Answer = v.union([
    v.object({ items: v.array(item) }),
    v.object({ problem: v.picklist(['denied', 'missing']) }),
  ]);
  const answer = v.parse(Answer, JSON.parse(stdout));
  if ('problem' in answer) throw new AppError('refused', PROBLEMS[answer.problem]);
  return answer.items;
}

function toCalendarEvent(event: v.InferOutput<typeof Event>, me: string | null): CalendarEvent {
  const { title, startAt, endAt, isAllDay, isDetached, location } = event;
  // A detached occurrence's id carries its original start after the series' UID.
  const uid = event.externalId?.replace(/\/RID=\d+$/, '') ?? null;
  const originalStartAt = event.repeats || isDetached ? event.occurrenceAt : null;
  const guests = event.people.map(({ name, url, isMe, status, type }) => {
    const email = /^mailto:(.+@.+)/i.exec(unescape(url ?? ''))?.[1]?.toLowerCase() ?? null;
    return {
      name,
      email,
      isMe: isMe || (email !== null && email === me?.toLowerCase()),
      isRoom: ROOM_OR_RESOURCE.includes(type),
      hasDeclined: status === DECLINED,
    };
  });
  return {
    ...{ title, startAt, endAt, isAllDay, isDetached, location, uid, originalStartAt },
    ...attendeesOf(guests),
    seriesId: uid ?? event.id,
    occurrenceId: String(originalStartAt ?? ''),
    isCancelled: event.status === CANCELED,
    joinUrl: findJoinUrl(location, event.url, event.notes),
  };
}

export async function find(): Promise<Found[]> {
  return (await ask(Calendar))
    .filter(({ type }) => type !== BIRTHDAYS)
    .map(({ id, title, color, account }) => ({
      kind: 'eventkit',
      address: id,
      title: title ?? 'Calendar',
      color,
      account: account ?? 'This Mac',
    }));
}

export async function read({ address, window, me }: ReadJob): Promise<Reading> {
  const found = await ask(Event, address, String(window.startAt), String(window.endAt));
  const events = found.map((event) => toCalendarEvent(event, me));
  return { version: { tag: null }, read: { events, skipped: [] } };
}
