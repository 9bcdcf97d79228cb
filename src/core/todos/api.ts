import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import * as v from 'valibot';
import { requireWriteAccess } from '../billing/access';
import { param, prepared } from '../db/prepared';
import { meetings, todos } from '../db/schema';
import { call, Id, PlainDateInput } from '../input';
import { markWritten } from '../meetings/activity';
import { isPresent } from '../meetings/conditions';
import { requireMeeting } from '../meetings/lookup';
import { insertRecord, updateRecord } from '../records/write';
import type { Store } from '../store';
import { Owner, TodoText } from './rules';

const { id, meetingId, text, dueDate, owner, done, doneAt, position } = todos;

const ofMeeting = prepared((db) =>
  db
    .select({ id, meetingId, text, dueDate, owner, done, doneAt, position })
    .from(todos)
    .where(and(eq(meetingId, param('id')), isNull(todos.deletedAt)))
    .orderBy(position, id),
);

const acrossMeetings = (which: SQL, order: SQL) =>
  prepared((db) =>
    db
      .select({
        id,
        meetingId,
        text,
        dueDate,
        owner,
        done,
        doneAt,
        position,
        meetingTitle: meetings.title,
      })
      .from(todos)
      .crossJoin(meetings)
      .where(and(which, isNull(todos.deletedAt), eq(meetings.id, meetingId), isPresent))
      .orderBy(order)
      .limit(param('limit')),
  );
const open = acrossMeetings(sql`done = 0`, sql`dueDate nulls last, meetingId, position`);
const completed = acrossMeetings(sql`done = 1`, sql`doneAt desc`);

const Details = { dueDate: v.nullish(PlainDateInput), owner: v.nullish(Owner) };

export const todosApi = (store: Store) => ({
  listMeetingTodos: call(v.object({ meetingId: Id }), (input) =>
    ofMeeting(store).all({ id: requireMeeting(store, input.meetingId).id }),
  ),

  addTodo: call(v.object({ meetingId: Id, text: TodoText, ...Details }), (input) =>
    store.transact(() => {
      requireWriteAccess(store);
      const meeting = requireMeeting(store, input.meetingId);
      const last = ofMeeting(store).all({ id: meeting.id }).at(-1);
      markWritten(store, meeting);
      const todo = insertRecord(store, 'todo', {
        ...input,
        id: store.newId(),
        meetingId: meeting.id,
        position: (last?.position ?? 0) + 1,
        updatedAt: store.now(),
      });
      return { id: todo.id };
    }),
  ),

  /** Open ones by due date, overdue first and undated last; completed ones latest first. */
  listTodos: call(
    v.object({ done: v.boolean(), limit: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
    (input) => (input.done ? completed : open)(store).all({ limit: input.limit }),
  ),

  editTodo: call(v.object({ id: Id, text: TodoText, ...Details }), (input) =>
    store.transact(() => {
      requireWriteAccess(store);
      updateRecord(store, 'todo', input.id, { ...input, updatedAt: store.now() });
    }),
  ),

  setTodoDeleted: call(v.object({ id: Id, deleted: v.boolean() }), (input) =>
    store.transact(() => {
      updateRecord(store, 'todo', input.id, { deletedAt: input.deleted ? store.now() : null });
    }),
  ),

  setTodoDone: call(v.object({ id: Id, done: v.boolean() }), (input) =>
    store.transact(() => {
      requireWriteAccess(store);
      const now = store.now();
      updateRecord(store, 'todo', input.id, {
        done: input.done,
        doneAt: input.done ? now : null,
        updatedAt: now,
      });
    }),
  ),
});
