import { fork } from 'node:child_process';
import { AppError, type ErrorCode } from '@/core/errors';
import { MINUTE } from '@/core/time';
import type { Jobs } from './jobs';

const MAX_JOB_TIME = 3 * MINUTE;
const MAX_CHILDREN = 4;

export interface Request {
  name: keyof Jobs;
  job: unknown;
}

export type Reply = { result: unknown } | { code: ErrorCode; message: string };

const isBundled = import.meta.url.endsWith('.mjs');
const script = new URL(`reader-process.${isBundled ? 'mjs' : 'ts'}`, import.meta.url);
// Companies and self-hosted servers put their own authorities in the system's store.
const execArgv = ['--use-system-ca', ...(isBundled ? [] : ['--import', 'tsx'])];

function run<Result>(request: Request): Promise<Result> {
  const child = fork(script, {
    execArgv,
    // Keeps one list of attendees for a whole series, where JSON would repeat it.
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const timer = setTimeout(() => child.kill('SIGKILL'), MAX_JOB_TIME);
  return new Promise<Result>((resolve, reject) => {
    child.on('error', reject);
    child.once('close', () => {
      const cause = child.killed ? 'took too long' : 'stopped unexpectedly';
      reject(new AppError('unavailable', `Reading the calendar ${cause}.`));
    });
    child.once('message', (reply: Reply) => {
      if ('result' in reply) resolve(reply.result as Result);
      else reject(new AppError(reply.code, reply.message));
    });
    child.send(request);
  }).finally(() => {
    clearTimeout(timer);
    child.kill();
  });
}

const running = new Set<Promise<unknown>>();

async function runInTurn<Result>(request: Request): Promise<Result> {
  while (running.size >= MAX_CHILDREN) await Promise.race(running).catch(() => {});
  const job: Promise<Result> = run<Result>(request).finally(() => running.delete(job));
  running.add(job);
  return job;
}

/** Runs each job in a process of its own, whose memory goes back to the system when it is done. */
export const childJobs: Jobs = {
  find: (job) => runInTurn({ name: 'find', job }),
  read: (job) => runInTurn({ name: 'read', job }),
};
