import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { BillingService } from './billing/service';
import type { CalendarPort } from './calendar/port';
import type { LoginItem } from './login-item/port';
import type { Notifier } from './reminders/port';
import type { Instant } from './time';

/** Everything the core needs from the device that it runs on. */
export interface Host {
  /** Open and migrated: see `prepareDatabase`. */
  db: Database;
  clock: Clock;
  calendars: CalendarPort;
  /** Null in a short-lived command, which leaves reminders to the background process. */
  notifier: Notifier | null;
  files: FileStore;
  secrets: SecretStore;
  /** A real store. Without one, subscribing takes no payment. */
  billing?: BillingService;
  /** Desktop only. */
  loginItem?: LoginItem;
  randomBytes(length: number): Uint8Array;
  /** Hears of failures in work that no caller is waiting for. */
  reportError(context: string, error: unknown): void;
}

export type Database = BaseSQLiteDatabase<'sync', unknown>;

export interface Clock {
  now(): Instant;
  /** The device's present zone, as luxon names it: 'system' on a real device. */
  zone(): string;
}

/** `undetermined` can still be asked for; `denied` needs the system's settings. */
export type Permission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAt: Instant;
}

/**
 * The app's own files, by relative name with forward slashes. `attachments/` is kept; `staging/`
 * (coming in) and `outbox/` (going out) are temporary. A name that leaves the storage is refused.
 */
export interface FileStore {
  /** Creates folders as needed. The file appears whole and durable, or not at all. */
  write(name: string, chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>): Promise<void>;
  read(name: string): AsyncIterable<Uint8Array>;
  stat(name: string): Promise<StoredFile | null>;
  /** Creates folders as needed, and replaces a file of that name. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder; a missing one is no error. */
  remove(name: string): Promise<void>;
  /** Every file below a folder, at any depth; none if it is missing. */
  list(folder: string): Promise<StoredFile[]>;
}

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Where secrets are kept: `file` on a desktop that has no keychain. */
  location(): Promise<'keychain' | 'file'>;
}
