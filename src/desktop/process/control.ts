import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parse } from 'node:path';
import { AppError } from '@/core/errors';
import { COMMAND_SCRIPT, installedBuild, isNewer } from '../build';
import { logPath } from '../log';
import { fromWireError, type WireError } from '../protocol';
import { connectToProcess, type RunningProcess } from './client';

/** What a process started in the background tells its starter. */
export interface StartReport {
  error?: WireError;
}

export const isOutdated = ({ record }: RunningProcess) => isNewer(installedBuild(), record.build);

/** The process drops this connection last, as it exits. */
export async function stopProcess(running: RunningProcess) {
  await running.calls.stopProcess();
  await running.ended;
}

/** Settles once a process of the installed build answers, which may be one that won a race. */
export async function startInBackground(home: string) {
  const child = spawn(process.execPath, [COMMAND_SCRIPT, 'serve', '--background'], {
    // Not the caller's folder, which this process would keep from being unmounted or deleted.
    cwd: parse(home).root,
    env: { ...process.env, MEETING_NOTES_HOME: home },
    detached: true,
    windowsHide: true,
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const [report]: (StartReport | undefined)[] = await Promise.race([
    once(child, 'message'),
    once(child, 'disconnect'),
  ]);
  if (child.connected) child.disconnect();
  child.unref();
  if (report?.error) throw fromWireError(report.error);
}

/** The background process, started if it is not running and replaced if it is older. */
export async function ensureProcess(home: string): Promise<RunningProcess> {
  const found = await connectToProcess(home);
  if (found && !isOutdated(found)) return found;
  found?.disconnect();
  await startInBackground(home);
  const started = await connectToProcess(home);
  if (started) return started;
  throw new AppError('unavailable', `The background process did not start. See ${logPath(home)}.`);
}
