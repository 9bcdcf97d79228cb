import { detectionWindow, isMeeting } from '@/core/calendar/detection';
import type { CalendarRead } from '@/core/calendar/port';
import { AppError } from '@/core/errors';
import type { Instant, Span } from '@/core/time';
import type { Address } from './address';
import { isFolder } from './disk';
import { jobs } from './jobs';
import type { Found } from './source';

export interface Agenda {
  meetings: (Span & { title: string })[];
  skipped: CalendarRead['skipped'];
}

/** A plain file or link needs no looking for, which would read it a second time. */
async function calendarsAt(address: Address): Promise<Pick<Found, 'kind' | 'address' | 'login'>[]> {
  if ('login' in address && !address.login.username) {
    return [{ kind: 'link', address: '', login: address.login }];
  }
  if ('path' in address && !(await isFolder(address.path))) {
    return [{ kind: 'file', address: address.path }];
  }
  return jobs.find({ address });
}

// UTF-8 bytes sort as code points do, which JavaScript's strings do not.
const byCodePoint = (a: string, b: string) => Buffer.from(a).compare(Buffer.from(b));

/** The meetings that a source would give, without storing anything. */
export async function agendaOf(
  address: Address,
  { now, zone, me }: { now: Instant; zone: string; me: string | null },
): Promise<Agenda> {
  const window = detectionWindow(now);
  const reads: CalendarRead[] = [];
  for (const found of await calendarsAt(address)) {
    const login = found.login ?? null;
    const { read } = await jobs.read({ ...found, login, known: null, window, zone, me });
    if (read) reads.push(read);
  }
  const meetings = reads
    .flatMap(({ events }) => events.filter((event) => isMeeting(event, window)))
    .map((event) => ({ title: event.title ?? '', startAt: event.startAt, endAt: event.endAt }))
    .sort((a, b) => a.startAt - b.startAt || byCodePoint(a.title, b.title) || a.endAt - b.endAt);
  const skipped = reads.flatMap((read) => read.skipped);
  // An empty agenda would pass for an answer.
  if (meetings.length === 0 && skipped[0]) throw new AppError('damaged', skipped[0].reason);
  return { meetings, skipped };
}
