import type { Command } from 'commander';
import type { Api } from '@/core/api';
import { AppError } from '@/core/errors';
import { showWindow } from '../../browser/show-window';
import { prepareHome } from '../../home';
import { ensureProcess } from '../../process/control';

async function notePath(api: Api, id: string) {
  const meeting = await api.getMeeting({ id });
  if (!meeting) throw new AppError('not-found', `There is no meeting with the id "${id}".`);
  return `/meeting/${encodeURIComponent(meeting.id)}?focus=note`;
}

async function open(id?: string, options: { print?: boolean } = {}) {
  const { calls, disconnect } = await ensureProcess(prepareHome());
  try {
    const path = id && (await notePath(calls, id));
    if (options.print) console.log(await calls.createLink(path ?? '/'));
    else await showWindow(calls, path);
  } finally {
    disconnect();
  }
}

export function register(program: Command) {
  program
    .command('open')
    .description('open the window, starting the background process if needed')
    .argument('[id]', 'a meeting to open, with the cursor in its note')
    .option('--print', 'print a one-time link instead')
    .action(open);
}
