import { Option, type Command } from 'commander';
import { AppError } from '@/core/errors';
import { prepareHome } from '../../home';
import { claim } from '../../process/claim';
import { isOutdated, stopProcess, type StartReport } from '../../process/control';
import { toWireError } from '../../protocol';
import { wholeNumber } from '../options';

/** Starts the process here, taking over from an older version. Gives whichever one now runs. */
async function serve(port?: number) {
  const home = prepareHome();
  for (;;) {
    const claimed = await claim(home);
    if ('release' in claimed) return (await import('../../process/run')).runProcess(home, port);
    if (!isOutdated(claimed.running)) {
      claimed.running.disconnect();
      return claimed.running.record;
    }
    await stopProcess(claimed.running);
  }
}

async function serveInBackground() {
  const report = (outcome: StartReport) =>
    new Promise((resolve) => process.send?.(outcome, resolve) ?? resolve(null));
  try {
    await serve();
  } catch (error) {
    await report({ error: toWireError(error) });
    throw error;
  }
  await report({});
}

export function register(program: Command) {
  program
    .command('serve')
    .description('run the background process in the foreground')
    .option(
      '--port <number>',
      'the port on 127.0.0.1 (default: as last time)',
      wholeNumber(0, 65535),
    )
    .addOption(new Option('--background').hideHelp())
    .action(async (options: { port?: number; background?: boolean }) => {
      if (options.background) return serveInBackground();
      const { pid, port } = await serve(options.port);
      if (pid !== process.pid) {
        const message = `Already running as process ${pid}. End it with "meeting-notes stop".`;
        throw new AppError('refused', message);
      }
      console.log(
        `Running on http://127.0.0.1:${port}. Open the window with "meeting-notes open".`,
      );
    });
}
