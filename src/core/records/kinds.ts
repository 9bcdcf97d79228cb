import { attachments, meetings, mutes, preferences, todos } from '../db/schema';
import type { Topic } from '../events';

const tables = {
  meeting: meetings,
  todo: todos,
  attachment: attachments,
  mute: mutes,
  preference: preferences,
};

export type Kind = keyof typeof tables;
export type RowOf<K extends Kind> = (typeof tables)[K]['$inferSelect'];
export type NewRowOf<K extends Kind> = Omit<(typeof tables)[K]['$inferInsert'], 'clocks'>;

interface KindInfo<K extends Kind> {
  table: (typeof tables)[K];
  topic: Topic;
  /** The fields that merge, each by its own clock. Other columns stay on this device. */
  fields: (keyof RowOf<K> & string)[];
}

/** Records that merge field by field. A note is not one: its lines merge instead. */
export const KINDS: { [K in Kind]: KindInfo<K> } = {
  meeting: {
    table: tables.meeting,
    topic: 'meetings',
    fields: [
      'title',
      'startAt',
      'endAt',
      'source',
      'attendees',
      'attendeeCount',
      'location',
      'joinUrl',
      'calendarName',
      'calendarColor',
      'uidKey',
      'slotKey',
      'seriesKey',
      'cancelled',
      'nothingToNote',
      'followedUpAt',
      'mergedInto',
      'createdAt',
      'updatedAt',
      'deletedAt',
      'seen',
      'purgedAt',
    ],
  },
  todo: {
    table: tables.todo,
    topic: 'todos',
    fields: [
      'meetingId',
      'text',
      'dueDate',
      'owner',
      'done',
      'doneAt',
      'position',
      'updatedAt',
      'deletedAt',
    ],
  },
  attachment: {
    table: tables.attachment,
    topic: 'attachments',
    fields: [
      'meetingId',
      'kind',
      'fileName',
      'mimeType',
      'sizeBytes',
      'width',
      'height',
      'createdAt',
      'deletedAt',
    ],
  },
  mute: { table: tables.mute, topic: 'settings', fields: ['by', 'key', 'label', 'active'] },
  preference: { table: tables.preference, topic: 'settings', fields: ['value'] },
};
