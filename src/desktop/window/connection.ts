import { createBirpc } from 'birpc';
import type { Api } from '@/core/api';
import type { Connection, ConnectionEvent } from '@/core/connection';
import { AppError } from '@/core/errors';
import { createEmitter } from '@/core/events';
import type { Build } from '../build';
import { MAX_MESSAGE_BYTES, processGone, ROUTES, wire, type WindowCalls } from '../protocol';
import { askHost, fileUri, stage, windowKey } from './host-requests';

const RETRY_MS = 1000;

/** A refused WebSocket gives no reason, so a plain request goes first. */
async function openSocket(): Promise<{ socket: WebSocket; build: Build }> {
  const build = await askHost<Build>(ROUTES.session);
  const socket = new WebSocket(`ws://${location.host}${ROUTES.socket}`, windowKey());
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onclose = () => reject(processGone());
  });
  return { socket, build };
}

/** The window's line to the background process. While it is down, calls fail as `unavailable`. */
export async function connectWindow(): Promise<Connection> {
  const first = await openSocket();
  const events = createEmitter<ConnectionEvent>();
  let current = first;
  let receive: (data: unknown) => void;
  let hasListener = false;
  let earlyPath: string | undefined;

  function steer(path?: string) {
    // After an upgrade these screens are old. The user is leaving this one anyway, so load anew.
    if (current.build.builtAt !== first.build.builtAt) location.assign(path ?? location.href);
    else if (!hasListener) earlyPath = path ?? earlyPath;
    else if (path) events.emit({ type: 'navigate', path });
    window.focus();
    return { hasFocus: document.hasFocus() };
  }

  function post(data: string) {
    if (current.socket.readyState !== WebSocket.OPEN) throw processGone();
    if (data.length > MAX_MESSAGE_BYTES / 3) {
      throw new AppError('too-large', 'That is too much text to save at once.');
    }
    current.socket.send(data);
  }

  const calls = createBirpc<Api, WindowCalls>(
    { onEvent: events.emit, steer, retire: () => window.close() },
    { ...wire, post, on: (listener) => (receive = listener) },
  );

  function attach(opened: typeof first) {
    current = opened;
    opened.socket.onmessage = ({ data }) => receive(data);
    opened.socket.onclose = () => {
      void calls.$rejectPendingCalls(({ reject }) => reject(processGone()));
      events.emit({ type: 'connection', connected: false });
      reconnect();
    };
  }

  function reconnect() {
    openSocket().then(
      (opened) => {
        attach(opened);
        events.emit({ type: 'connection', connected: true });
      },
      () => setTimeout(reconnect, RETRY_MS),
    );
  }

  attach(first);
  return {
    api: calls as Api,
    subscribe(listener) {
      if (!hasListener && earlyPath) listener({ type: 'navigate', path: earlyPath });
      hasListener = true;
      return events.subscribe(listener);
    },
    stage,
    fileUri,
  };
}
