import { Command } from 'commander';
import { explainFullDisk, messageOf } from '@/core/errors';
import { installedBuild } from '../build';
import * as agenda from './commands/agenda';
import * as calendar from './commands/calendar';
import * as config from './commands/config';
import * as open from './commands/open';
import * as refresh from './commands/refresh';
import * as search from './commands/search';
import * as serve from './commands/serve';
import * as start from './commands/start';
import * as status from './commands/status';
import * as stop from './commands/stop';
import * as write from './commands/write';

// Each of these loads with every command, so it leaves what is heavy to `import()`.
const commands = [
  open,
  start,
  serve,
  stop,
  status,
  calendar,
  refresh,
  agenda,
  search,
  write,
  config,
];

const program = new Command('meeting-notes')
  .description('Reminds you as each meeting ends. With no command, opens the window.')
  .version(installedBuild().version)
  .option('--home <folder>', 'the data folder, instead of MEETING_NOTES_HOME or the usual place')
  .on('option:home', (folder: string) => (process.env.MEETING_NOTES_HOME = folder))
  .enablePositionalOptions();
for (const command of commands) command.register(program);

// A reader such as `head` may leave early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

const args = process.argv.slice(2);
program.parseAsync(args.length > 0 ? args : ['open'], { from: 'user' }).catch((error: unknown) => {
  process.stderr.write(`error: ${messageOf(explainFullDisk(error))}\n`, () => process.exit(1));
});
