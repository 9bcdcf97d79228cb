import type { Command } from 'commander';
import { prepareHome } from '../../home';
import { claim } from '../../process/claim';
import { stopProcess } from '../../process/control';

export function register(program: Command) {
  program
    .command('stop')
    .description('end the background process')
    .action(async () => {
      const claimed = await claim(prepareHome());
      if ('release' in claimed) return console.log('Meeting Notes is not running.');
      await stopProcess(claimed.running);
      console.log('Stopped. No reminders come until it is started again.');
    });
}
