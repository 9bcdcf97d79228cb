import { once } from 'node:events';
import { createBirpc } from 'birpc';
import { createEmitter, type CoreEvent, type Emitter } from '@/core/events';
import { processGone, ROUTES, wire, type CommandCalls, type Listener } from '../protocol';
import { readRecord, type ProcessRecord } from './record';

export interface RunningProcess {
  record: ProcessRecord;
  calls: CommandCalls;
  subscribe: Emitter<CoreEvent>['subscribe'];
  /** Settles when the connection ends, from either side. */
  ended: Promise<void>;
  disconnect(): void;
}

/** False also for another user's process, which may have taken over the number and the port. */
function isOurs(pid: number): boolean {
  try {
    return pid !== process.pid && process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Null if no background process answers for this data folder. */
export async function connectToProcess(home: string): Promise<RunningProcess | null> {
  const record = readRecord(home);
  if (!record || !isOurs(record.pid)) return null;

  const { WebSocket } = await import('ws');
  const address = `ws://127.0.0.1:${record.port}${ROUTES.socket}`;
  const socket = new WebSocket(address, record.commandKey, {
    maxPayload: 0,
    handshakeTimeout: 5000,
    perMessageDeflate: false,
  });
  const events = createEmitter<CoreEvent>();
  const calls = createBirpc<CommandCalls, Listener>(
    { onEvent: events.emit },
    { ...wire, post: (data) => socket.send(data), on: (receive) => socket.on('message', receive) },
  );
  const ended = new Promise<void>((resolve) => socket.once('close', () => resolve()));
  void ended.then(() => calls.$close(processGone()));
  socket.on('error', () => socket.terminate());
  try {
    await once(socket, 'open');
  } catch {
    return null;
  }
  return {
    record,
    calls: calls as CommandCalls,
    subscribe: events.subscribe,
    ended,
    disconnect: () => socket.terminate(),
  };
}
