import { Info } from 'luxon';
import type { CalendarEvent, CalendarRead } from '@/core/calendar/port';
import { AppError, hasCode, messageOf } from '@/core/errors';
import { SECOND, type Span } from '@/core/time';
import { childrenOf, type Component } from './components';
import { detailsOf, type Details } from './details';
import type { Entry } from './entry';
import { linesOf, textOf } from './properties';
import { occurrencesOf, type Occurrence, type SeriesContext } from './series';
import { fromLuxon } from './zone';
import { zoneFinders } from './zones';

const MAX_OCCURRENCES = 20_000;
const MAX_RUNAWAY_RULES = 10;
const MAX_READING_TIME = 30 * SECOND;

export interface ReadOptions {
  window: Span;
  /** Where floating times are read, as luxon names it. */
  zone: string;
  /** The user's own address. */
  me: string | null;
}

/** An event without a UID is known by its title and start. */
const seriesIdOf = (event: Component) =>
  textOf(event, 'UID') ??
  ([...linesOf(event, 'SUMMARY'), ...linesOf(event, 'DTSTART')].join('') || null);

function entriesBySeries(calendars: Component[]): Map<string | null, Entry[]> {
  const zonesOf = zoneFinders(calendars);
  const entries = calendars.flatMap((calendar) => {
    const findZone = zonesOf(calendar);
    const isWithdrawn = textOf(calendar, 'METHOD')?.toUpperCase() === 'CANCEL';
    return childrenOf(calendar, 'VEVENT').map((component) => ({
      component,
      findZone,
      isWithdrawn,
    }));
  });
  return Map.groupBy(entries, ({ component }) => seriesIdOf(component));
}

function eventsOf(seriesId: string, occurrences: Occurrence[], me: string | null): CalendarEvent[] {
  const described = new Map<Entry, Details>();
  return occurrences.map(({ entry, ...occurrence }) => {
    const details = described.get(entry) ?? detailsOf(entry.component, me);
    described.set(entry, details);
    return {
      ...occurrence,
      ...details,
      seriesId,
      occurrenceId: String(occurrence.originalStartAt ?? ''),
      uid: textOf(entry.component, 'UID'),
      isCancelled: details.isCancelled || entry.isWithdrawn,
    };
  });
}

function refuse(reason: string): never {
  throw new AppError('too-large', `The calendar is too large to read: ${reason}.`);
}

/** Every occurrence that overlaps the window, and the events that could not be read. */
export function readEvents(calendars: Component[], options: ReadOptions): CalendarRead {
  const deadline = performance.now() + MAX_READING_TIME;
  const floating = fromLuxon(Info.normalizeZone(options.zone));
  const me = options.me?.trim().toLowerCase() || null;
  const events: CalendarEvent[] = [];
  const skipped = new Map<Entry, CalendarRead['skipped'][number]>();
  let runawayRules = 0;

  const attempt: SeriesContext['attempt'] = (entry, step) => {
    if (performance.now() > deadline) refuse('its repeat rules take too long to work out');
    if (skipped.has(entry)) return undefined;
    try {
      return step();
    } catch (error) {
      if (hasCode(error, 'too-large') && ++runawayRules > MAX_RUNAWAY_RULES) {
        refuse('many of its events repeat without bound');
      }
      const title = textOf(entry.component, 'SUMMARY')?.slice(0, 80);
      const reason = `${title ? `“${title}”` : 'An event'} was skipped: ${messageOf(error)}.`;
      skipped.set(entry, { seriesId: seriesIdOf(entry.component), reason });
      return undefined;
    }
  };

  for (const [seriesId, entries] of entriesBySeries(calendars)) {
    const occurrences = occurrencesOf(entries, { window: options.window, floating, attempt });
    if (events.length + occurrences.length > MAX_OCCURRENCES) {
      refuse(`it has more than ${MAX_OCCURRENCES.toLocaleString('en')} events in these weeks`);
    }
    events.push(...eventsOf(seriesId ?? '', occurrences, me));
  }
  return { events, skipped: [...skipped.values()] };
}

/** The name and colour that a calendar gives itself. */
export function labelOf([calendar]: Component[]): { title: string | null; color: string | null } {
  const first = (...names: string[]) =>
    names.map((name) => calendar && textOf(calendar, name)).find(Boolean) ?? null;
  return { title: first('X-WR-CALNAME', 'NAME'), color: first('X-APPLE-CALENDAR-COLOR', 'COLOR') };
}
