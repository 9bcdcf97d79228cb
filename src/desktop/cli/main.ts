import { Command } from 'commander';
import { explainFullDisk, messageOf } from '@/core/errors';
import { installedBuild } from '../build';
import * as open from './commands/open';
import * as serve from './commands/serve';
import * as stop from './commands/stop';

// Each of these loads with every command, so it leaves what is heavy to `import()`.
const commands = [open, serve, stop];

const program = new Command('meeting-notes')
  .description('Reminds you as each meeting ends. With no command, opens the window.')
  .version(installedBuild().version);
for (const command of commands) command.register(program);

// A reader such as `head` may leave early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

const args = process.argv.slice(2);
program.parseAsync(args.length > 0 ? args : ['open'], { from: 'user' }).catch((error: unknown) => {
  process.stderr.write(`error: ${messageOf(explainFullDisk(error))}\n`, () => process.exit(1));
});
