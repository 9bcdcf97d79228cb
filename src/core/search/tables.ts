import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The FTS5 index over `search_texts`. A value in the column of its own name is a command. */
export const searchIndex = sqliteTable('search_index', {
  command: text('search_index'),
  rowid: integer(),
  text: text(),
});
