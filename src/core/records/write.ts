import { eq, getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { param, prepared, upsert } from '../db/prepared';
import { AppError } from '../errors';
import type { Store } from '../store';
import { KINDS, type Kind, type NewRowOf, type RowOf } from './kinds';
import { nextStamp, type Clocks, type Stamp } from './stamp';

type Values = Record<string, unknown>;

function accessTo(kind: Kind) {
  const { table, fields } = KINDS[kind];
  const columns = Object.values(getTableColumns<SQLiteTable>(table));
  return {
    fields: new Set<string>(fields),
    defaults: Object.fromEntries(columns.map((column) => [column.name, column.default ?? null])),
    save: upsert<SQLiteTable>(table, [table.id]),
    byId: prepared((db) =>
      db
        .select()
        .from<SQLiteTable>(table)
        .where(eq(table.id, param('id'))),
    ),
  };
}

const access = {
  meeting: accessTo('meeting'),
  todo: accessTo('todo'),
  attachment: accessTo('attachment'),
  mute: accessTo('mute'),
  preference: accessTo('preference'),
};

export const sameValue = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

export const readRecord = <K extends Kind>(store: Store, kind: K, id: string) =>
  access[kind].byId(store).get({ id }) as RowOf<K> | undefined;

/** Stores a row as it is, clocks included. Call within a transaction, as all writes here. */
export function saveRow<K extends Kind>(store: Store, kind: K, row: RowOf<K>): void {
  access[kind].save(store, row);
  const meetingId = 'meetingId' in row ? row.meetingId : kind === 'meeting' ? row.id : undefined;
  store.changed(KINDS[kind].topic, meetingId);
}

export function insertRecord<K extends Kind>(
  store: Store,
  kind: K,
  values: NewRowOf<K>,
  stamp: Stamp = nextStamp({}, store.now(), store.writer),
): RowOf<K> {
  const { fields, defaults } = access[kind];
  const clocks: Clocks = {};
  const row: Values = { ...defaults, clocks, unsent: 1 };
  for (const [name, value] of Object.entries(values)) {
    if (value === undefined || value === defaults[name]) continue;
    row[name] = value;
    if (fields.has(name)) clocks[name] = stamp;
  }
  saveRow(store, kind, row as RowOf<K>);
  return row as RowOf<K>;
}

/** Values that only make sense together share a stamp, and so win or lose a merge together. */
const PAIRS = [
  ['startAt', 'endAt'],
  ['attendees', 'attendeeCount'],
  ['done', 'doneAt'],
];

/** Writes the fields that differ, and nothing at all if none does. */
export function updateRecord<K extends Kind>(
  store: Store,
  kind: K,
  id: string,
  patch: Partial<NewRowOf<K>>,
): RowOf<K> {
  const before = readRecord(store, kind, id);
  if (!before) throw new AppError('not-found', `There is no ${kind} with the id "${id}".`);
  const changes = Object.entries(patch).filter(
    ([name, value]) => value !== undefined && !sameValue(value, (before as Values)[name]),
  );
  if (!changes.length) return before;

  const stamp = nextStamp(before.clocks, store.now(), store.writer);
  const stamped = changes
    .flatMap(([name]) => PAIRS.find((pair) => pair.includes(name)) ?? name)
    .filter((name) => access[kind].fields.has(name));
  const row = {
    ...before,
    ...Object.fromEntries(changes),
    clocks: { ...before.clocks, ...Object.fromEntries(stamped.map((name) => [name, stamp])) },
    unsent: before.unsent + (stamped.length ? 1 : 0),
  };
  saveRow(store, kind, row);
  return row;
}

/** For records whose id is a name that any device may arrive at. */
export const putRecord = <K extends Kind>(store: Store, kind: K, values: NewRowOf<K>): RowOf<K> => {
  const { id } = values as NewRowOf<Kind>;
  return readRecord(store, kind, id)
    ? updateRecord(store, kind, id, values)
    : insertRecord(store, kind, values);
};
