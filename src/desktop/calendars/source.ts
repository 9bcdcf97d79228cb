import * as v from 'valibot';
import type { CalendarRead } from '@/core/calendar/port';
import type { ReadOptions } from './ics/read';

/** One calendar that the user added. It holds no secret. */
export const Source = v.object({
  id: v.string(),
  kind: v.picklist(['file', 'folder', 'copy', 'link', 'caldav', 'evolution', 'eventkit']),
  /** A path, or the system's id. Empty for a server, whose address is part of its `Login`. */
  address: v.string(),
  title: v.string(),
  color: v.nullable(v.string()),
  account: v.string(),
  me: v.nullable(v.string()),
  /** For a copy, hashes of some of its events, by which a later upload is recognised. */
  sample: v.optional(v.array(v.string())),
});
export type Source = v.InferOutput<typeof Source>;

export interface Login {
  url: string;
  username?: string;
  password?: string;
}

/** A calendar found at what the user entered. */
export interface Found extends Omit<Source, 'id' | 'me'> {
  login?: Login;
}

/** What tells whether a source has changed. */
export interface Version {
  tag: string | null;
  etag?: string | null;
  modified?: string | null;
}

export interface ReadJob extends ReadOptions {
  address: string;
  login: Login | null;
  /** The version that the caller has already read for this window. */
  known: Version | null;
}

export interface Reading {
  version: Version;
  /** Null if the known version still holds. */
  read: CalendarRead | null;
}

export const isKnown = ({ known }: ReadJob, { tag }: Version): boolean =>
  tag !== null && tag === known?.tag;
