import { customType, integer } from 'drizzle-orm/sqlite-core';

// drizzle's own JSON column stores a prepared statement's null as the text "null".
export const json = <Value>() =>
  customType<{ data: Value; driverData: string | null }>({
    dataType: () => 'text',
    toDriver: (value) => (value === null ? null : JSON.stringify(value)),
    fromDriver: (text) => JSON.parse(text ?? 'null'),
  })();

// drizzle's own blob column needs Node's Buffer.
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const flag = () => integer({ mode: 'boolean' }).notNull().default(false);
