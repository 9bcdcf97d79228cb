import { prepared, upsert } from '../db/prepared';
import { calendars, type CalendarRow } from '../db/schema';
import { sameValue } from '../records/write';
import type { Store } from '../store';
import { detectionWindow } from './detection';
import { linksEndingAfter, updateSourceState } from './links';
import type { CalendarInfo } from './port';

const all = prepared((db) =>
  db.select().from(calendars).orderBy(calendars.account, calendars.title),
);
const save = upsert(calendars, [calendars.id]);

export const listCalendars = (store: Store): CalendarRow[] =>
  all(store)
    .all()
    .filter(({ missing }) => !missing);

const isWatched = ({ enabled, missing }: CalendarRow) => enabled && !missing;

export function updateCalendar(store: Store, before: CalendarRow, patch: Partial<CalendarRow>) {
  const after = { ...before, ...patch };
  if (sameValue(before, after)) return;
  save(store, after);
  store.changed('calendars');
  if (isWatched(before) === isWatched(after)) return;
  for (const link of linksEndingAfter(store, before.id, detectionWindow(store.now()).startAt)) {
    updateSourceState(store, link.meetingId);
  }
}

/** Records the calendars that the device lists. New ones are watched. */
export function recordCalendars(store: Store, listed: CalendarInfo[]): void {
  const known = all(store).all();
  const absent = known.filter(({ id }) => !listed.some((calendar) => calendar.id === id));
  for (const { id, title, color, account, removable } of listed) {
    const info = { id, title, color, account, removable, missing: false };
    const row = known.find((calendar) => calendar.id === id);
    if (row) {
      updateCalendar(store, row, { ...info, enabled: row.enabled || (row.missing && removable) });
      continue;
    }
    // An iOS resync gives a calendar a new id, which must not switch it back on.
    const former = absent.find((old) => old.title === title && old.account === account);
    const enabled = removable || (former?.enabled ?? true);
    save(store, { ...info, enabled, problem: null, skipped: null });
    store.changed('calendars');
  }
  for (const row of absent) {
    // A phone that lists no calendar at all has more likely failed than lost them.
    if (listed.length || row.removable) updateCalendar(store, row, { missing: true });
  }
}
