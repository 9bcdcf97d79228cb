import type { Api } from './api';
import type { CoreEvent, Unsubscribe } from './events';

export type ConnectionEvent =
  | CoreEvent
  /** The user opened a notification. One that arrived before any listener goes to the first. */
  | { type: 'navigate'; path: string }
  /** Desktop only: the background process went away, or came back. */
  | { type: 'connection'; connected: boolean };

/** What a host hands the screens: the core in-process on a phone, over a socket on desktop. */
export interface Connection {
  api: Api;
  subscribe(listener: (event: ConnectionEvent) => void): Unsubscribe;
  /**
   * Copies a picked file, given by its file: or blob: address, into `staging/` and returns its
   * stored name. Large content never travels through an API call.
   */
  stage(uri: string): Promise<string>;
  /** An address from which this device's screens can load a stored file. */
  fileUri(name: string): string;
}
