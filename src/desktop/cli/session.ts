import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { Api } from '@/core/api';
import { AppError, explainFullDisk, messageOf } from '@/core/errors';
import type { CoreEvent, Unsubscribe } from '@/core/events';
import type { FileStore } from '@/core/ports';
import { createFileStore } from '../files';
import { prepareHome } from '../home';
import { claim } from '../process/claim';
import { ensureProcess, isOutdated } from '../process/control';
import type { ProcessRecord } from '../process/record';

export interface Session {
  api: Api;
  subscribe(listener: (event: CoreEvent) => void): Unsubscribe;
  home: string;
  /** The background process, or null if the core runs inside this command. */
  background: ProcessRecord | null;
  /** For reading what the core left in `outbox/`. */
  files: FileStore;
  /** Copies one of the user's files into `staging/` and returns its stored name. */
  stage(path: string): Promise<string>;
}

type Reached = Pick<Session, 'api' | 'subscribe' | 'background'> & { close(): unknown };

async function reachCore(home: string): Promise<Reached> {
  const claimed = await claim(home);
  if ('release' in claimed) {
    const { openCore } = await import('../host');
    const { core, close } = await openCore(home, null);
    const leave = () => close().finally(claimed.release);
    return { api: core.api, subscribe: core.subscribe, background: null, close: leave };
  }
  let { running } = claimed;
  if (isOutdated(running)) {
    running.disconnect();
    running = await ensureProcess(home);
  }
  const { calls, subscribe, record, disconnect } = running;
  return { api: calls, subscribe, background: record, close: disconnect };
}

/** Runs a command's work on the background process if there is one, and otherwise right here. */
export async function withSession<Result>(
  work: (session: Session) => Promise<Result>,
): Promise<Result> {
  const home = prepareHome();
  const files = createFileStore(home);
  const staged: string[] = [];

  async function stage(path: string) {
    const name = `staging/${randomUUID()}`;
    try {
      await files.write(name, read(path));
    } catch (error) {
      throw explainFullDisk(error);
    }
    staged.push(name);
    return name;
  }

  const { close, ...reached } = await reachCore(home);
  try {
    return await work({ ...reached, home, files, stage });
  } finally {
    await Promise.all(staged.map((name) => files.remove(name)));
    await close();
  }
}

async function* read(path: string): AsyncIterable<Uint8Array> {
  try {
    yield* createReadStream(path);
  } catch (error) {
    throw new AppError('not-found', `Cannot read ${path}: ${messageOf(error)}`);
  }
}
