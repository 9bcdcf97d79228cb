import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { AppError, messageOf } from '@/core/errors';

const MAX_CONNECTIONS = 512;

async function listenOn(port: number): Promise<{ server: Server; port: number }> {
  // A large backup may take longer to upload than Node's five minutes.
  const server = createServer({ requestTimeout: 0, headersTimeout: 30_000 });
  server.maxConnections = MAX_CONNECTIONS;
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}

/** Listens on the port that was asked for, else on last time's, else on any. */
export async function listen(asked: number | undefined, previous = 0) {
  if (asked === undefined) return listenOn(previous).catch(() => listenOn(0));
  return listenOn(asked).catch((error: unknown) => {
    throw new AppError('unavailable', `Cannot use port ${asked}: ${messageOf(error)}`);
  });
}
