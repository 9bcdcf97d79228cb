import type { Api } from '@/core/api';
import { AppError, explainFullDisk, messageOf, type ErrorCode } from '@/core/errors';
import type { CoreEvent } from '@/core/events';

export const ROUTES = {
  link: '/open',
  socket: '/host/socket',
  session: '/host/session',
  staging: '/host/staging',
  file: '/host/file',
};

/** Where the window keeps its key. Unlike a cookie, this storage belongs to one port. */
export const KEY_ITEM = 'meeting-notes.key';

export const MAX_MESSAGE_BYTES = 8 * 2 ** 20;
export const MAX_UPLOAD_BYTES = 64 * 2 ** 30;

/** What the command line may ask of the background process, beside the core's API. */
export interface ProcessControl {
  createLink(path: string): Promise<string>;
  /** Brings an open window to the front, at `path` if given. False if a new one is needed. */
  steerWindow(path?: string): Promise<boolean>;
  stopProcess(): Promise<void>;
}

export type CommandCalls = Api & ProcessControl;

export interface Listener {
  onEvent(event: CoreEvent): void;
}

export interface WindowCalls extends Listener {
  steer(path?: string): { hasFocus: boolean };
  /** Another window is taking this one's place. */
  retire(): void;
}

export interface WireError {
  code?: ErrorCode;
  message: string;
}

export function toWireError(thrown: unknown): WireError {
  const error = explainFullDisk(thrown);
  return { code: error instanceof AppError ? error.code : undefined, message: messageOf(error) };
}

export const fromWireError = ({ code, message }: WireError): Error =>
  code ? new AppError(code, message) : new Error(message);

/** birpc's options for both ends. Calls have no time limit, since an import may take minutes. */
export const wire = {
  timeout: -1,
  serialize: (message: { e?: unknown }) =>
    JSON.stringify(message.e ? { ...message, e: toWireError(message.e) } : message),
  deserialize(data: unknown) {
    const message = JSON.parse(String(data));
    if (message.e) message.e = fromWireError(message.e);
    // JSON turns an argument that was left undefined into null.
    if (message.a?.[0] === null) message.a[0] = undefined;
    return message;
  },
};

export const processGone = () =>
  new AppError('unavailable', 'Meeting Notes is not running. Start it with "meeting-notes".');
