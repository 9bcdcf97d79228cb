import type { Command } from 'commander';
import { showWindow } from '../../browser/show-window';
import { prepareHome } from '../../home';
import { ensureProcess } from '../../process/control';

async function open(id?: string, options: { print?: boolean } = {}) {
  const { calls, disconnect } = await ensureProcess(prepareHome());
  try {
    const path = id && `/meeting/${id}`;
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
