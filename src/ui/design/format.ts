import { DAY, type Instant, type PlainDate, type Span } from '@/core/time';
import { clockOptions } from './clock-options';
import { instantOf, instantOfClock, localDate } from './local-time';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Building a formatter takes milliseconds on Android, so each is built once.
const formatters = new Map<keyof typeof STYLES, Intl.DateTimeFormat>();

function format(style: keyof typeof STYLES, at: Instant): string {
  let formatter = formatters.get(style);
  if (!formatter) {
    const clock = style === 'time' ? clockOptions() : null;
    formatter = new Intl.DateTimeFormat(undefined, { ...STYLES[style], ...clock });
    formatters.set(style, formatter);
  }
  return formatter.format(at);
}

/** A formatter keeps the zone and clock that it was built with, so drop them when those may change. */
export const resetFormatters = (): void => formatters.clear();

export const formatTime = (at: Instant): string => format('time', at);

export const formatClock = (clock: string): string => formatTime(instantOfClock(clock));

/** "Today", "Tomorrow", "Yesterday", "Fri, Jan 8", or with its year outside this one. */
export function formatDate(date: PlainDate, now: Instant = Date.now()): string {
  const today = localDate(now);
  const daysAway = (Date.parse(date) - Date.parse(today)) / DAY;
  const isNear = date.slice(0, 4) === today.slice(0, 4) || Math.abs(daysAway) < 30;
  return (
    ['Yesterday', 'Today', 'Tomorrow'][daysAway + 1] ??
    format(isNear ? 'day' : 'dayWithYear', instantOf(date))
  );
}

export const formatDay = (at: Instant, now?: Instant): string => formatDate(localDate(at), now);

export const formatDayAndTime = (at: Instant, now?: Instant): string =>
  `${formatDay(at, now)}, ${formatTime(at)}`;

export const formatTimeRange = ({ startAt, endAt }: Span): string =>
  `${formatTime(startAt)} – ${formatTime(endAt)}`;

/** "Today, 9:00 AM – 9:30 AM". The end's day is named when it is a day or more away. */
export function formatSpan({ startAt, endAt }: Span, now?: Instant): string {
  const end = endAt - startAt < DAY ? formatTime(endAt) : formatDayAndTime(endAt, now);
  return `${formatDayAndTime(startAt, now)} – ${end}`;
}

export const plural = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
