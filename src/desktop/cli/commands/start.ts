import type { Command } from 'commander';
import { prepareHome } from '../../home';
import { ensureProcess } from '../../process/control';

export function register(program: Command) {
  program
    .command('start')
    .description('start the background process, without a window')
    .action(async () => {
      const { record, disconnect } = await ensureProcess(prepareHome());
      disconnect();
      console.log(`Running as process ${record.pid}.`);
    });
}
