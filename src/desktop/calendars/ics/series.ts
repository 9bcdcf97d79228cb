import { DAY, overlaps, type Instant, type Span } from '@/core/time';
import { changesFuture, mayTouch, newer, type Entry } from './entry';
import { linesOf, momentOf } from './properties';
import { scheduleOf, slotOf, timingOf, type Timing } from './schedule';
import type { Zone } from './zone';

export interface Occurrence extends Span {
  /** The entry that describes it. */
  entry: Entry;
  isAllDay: boolean;
  originalStartAt: Instant | null;
  isDetached: boolean;
}

export interface SeriesContext {
  window: Span;
  floating: Zone;
  /** Runs a step, and reports the entry as unreadable if it throws. */
  attempt<Result>(entry: Entry, step: () => Result): Result | undefined;
}

interface Placed {
  entry: Entry;
  timing: Timing;
}

/** An edit of one occurrence and all after it. */
interface FutureChange extends Placed {
  slot: Instant;
}

const isOverride = ({ component }: Entry) => linesOf(component, 'RECURRENCE-ID').length > 0;

const lengthOr = (...timings: (Timing | undefined)[]) =>
  timings.find((timing) => timing && timing.length !== null)?.length ??
  (timings[0]?.start.isDate ? DAY : 0);

/** The newest override of each occurrence, by its original start. */
function overridesBySlot(entries: Entry[], series: Timing | undefined, context: SeriesContext) {
  const overrides = new Map<Instant, Entry>();
  for (const entry of entries) {
    context.attempt(entry, () => {
      const id = momentOf(entry.component, 'RECURRENCE-ID');
      if (!id) throw new Error('its RECURRENCE-ID is empty');
      const slot = slotOf(id, entry, series ?? { ...timingOf(entry, context.floating), start: id });
      const rival = overrides.get(slot);
      overrides.set(slot, rival ? newer(rival, entry) : entry);
    });
  }
  return overrides;
}

/** The span of original starts from which an occurrence could reach into the window. */
function reachOf(window: Span, series: Timing, changes: FutureChange[]): Span {
  const shifts = [0, ...changes.map(({ slot, timing }) => timing.startAt - slot)];
  const longest = Math.max(lengthOr(series), ...changes.map(({ timing }) => lengthOr(timing)));
  return {
    startAt: window.startAt - longest - Math.max(...shifts),
    endAt: window.endAt - Math.min(...shifts),
  };
}

/** Moves a slot as far on the series' clock as the change moved its own. */
function shifted(slot: Instant, change: FutureChange, zone: Zone): Instant {
  const shift = zone.toWall(change.timing.startAt) - zone.toWall(change.slot);
  return zone.toInstant(zone.toWall(slot) + shift);
}

function occurrence({ entry, timing }: Placed, startAt: Instant, length: number) {
  return { entry, startAt, endAt: startAt + length, isAllDay: timing.start.isDate };
}

/** The occurrences in the window of all the entries that share a UID. */
export function occurrencesOf(entries: Entry[], context: SeriesContext): Occurrence[] {
  const { window, floating, attempt } = context;
  const near = new Set(entries.filter((entry) => attempt(entry, () => mayTouch(entry, window))));
  if (near.size === 0) return [];

  const place = (entry: Entry) =>
    attempt(entry, () => ({ entry, timing: timingOf(entry, floating) }));
  const versions = entries.filter((entry) => !isOverride(entry));
  const series = versions.length > 0 ? place(versions.reduce(newer)) : undefined;
  const overrides = overridesBySlot(entries.filter(isOverride), series?.timing, context);

  const edits = [...overrides]
    .filter(([, entry]) => near.has(entry))
    .flatMap(([slot, entry]) => {
      const placed = place(entry);
      return placed ? { ...placed, slot } : [];
    })
    .sort((a, b) => a.slot - b.slot);
  const changes = edits.filter(({ entry }) => changesFuture(entry));
  const schedule =
    series &&
    attempt(series.entry, () =>
      scheduleOf(series.entry, series.timing, reachOf(window, series.timing, changes)),
    );

  const found: Occurrence[] = edits
    .filter(({ slot }) => !schedule?.isExcluded(slot))
    .map((edit) => ({
      ...occurrence(edit, edit.timing.startAt, lengthOr(edit.timing, series?.timing)),
      originalStartAt: edit.slot,
      isDetached: true,
    }));

  if (series && schedule) {
    for (const [slot, ownLength] of schedule.slots) {
      if (overrides.has(slot) || schedule.isExcluded(slot)) continue;
      const change = changes.findLast((each) => each.slot < slot);
      const startAt = change ? shifted(slot, change, series.timing.zone) : slot;
      const length = ownLength ?? lengthOr((change ?? series).timing, series.timing);
      found.push({
        ...occurrence(change ?? series, startAt, length),
        originalStartAt: schedule.repeats ? slot : null,
        isDetached: false,
      });
    }
  }
  return found.filter((each) => overlaps(each, window));
}
