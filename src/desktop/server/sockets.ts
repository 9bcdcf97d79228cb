import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { createBirpc, type BirpcReturn } from 'birpc';
import { WebSocketServer, type WebSocket } from 'ws';
import { AppError } from '@/core/errors';
import type { CoreEvent } from '@/core/events';
import type { Log } from '../log';
import { MAX_MESSAGE_BYTES, ROUTES, wire, type WindowCalls } from '../protocol';
import type { Access, Role } from './access';

export type WindowPeer = BirpcReturn<WindowCalls, object>;

interface Options {
  access: Access;
  /** What each kind of peer may call. */
  offered: Record<Role, object>;
  log: Log;
  onCall(): void;
}

/** The connected windows and commands. */
export function createSockets({ access, offered, log, onCall }: Options) {
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  const peers = new Map<WindowPeer, Role>();

  function welcome(socket: WebSocket, role: Role) {
    const peer: WindowPeer = createBirpc<WindowCalls, object>(offered[role], {
      ...wire,
      eventNames: ['onEvent', 'retire'],
      post: (data) => socket.send(data),
      on: (receive) =>
        socket.on('message', (data) => {
          Promise.resolve(receive(data)).catch(() => socket.close(1007, 'Not a call'));
        }),
      resolver: (name, found) => (Object.hasOwn(offered[role], name) ? found : undefined),
      onFunctionError(error, name) {
        if (!(error instanceof AppError) && Object.hasOwn(offered[role], name)) {
          log(`${name} failed`, error);
        }
      },
    });
    peers.set(peer, role);
    socket.on('message', onCall);
    socket.on('error', (error) => log('A connection failed', error));
    socket.on('close', () => {
      peers.delete(peer);
      peer.$close();
    });
  }

  return {
    upgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
      // The only header that a page can set on a WebSocket.
      const role = access.roleOf(request.headers['sec-websocket-protocol']);
      if (role && access.isLocal(request) && request.url === ROUTES.socket) {
        server.handleUpgrade(request, stream, head, (socket) => welcome(socket, role));
      } else {
        stream.on('error', () => stream.destroy());
        stream.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n', () => stream.destroy());
      }
    },
    broadcast(event: CoreEvent) {
      for (const peer of peers.keys()) void peer.onEvent(event);
    },
    /** Newest first. */
    windows: () => [...peers.keys()].filter((peer) => peers.get(peer) === 'window').reverse(),
  };
}
