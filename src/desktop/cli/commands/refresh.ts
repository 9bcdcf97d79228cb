import type { Command } from 'commander';
import { withSession } from '../session';
import { troublesOf } from './calendar';

const refresh = () =>
  withSession(async ({ api }) => {
    await api.refreshCalendars();
    const watched = (await api.listCalendars()).filter(({ enabled }) => enabled);
    for (const calendar of watched) {
      const level = calendar.problem ? 'error' : 'warning';
      for (const line of troublesOf(calendar)) console.error(`${level}: ${line}`);
    }
    const read = watched.filter(({ problem }) => !problem).length;
    console.log(
      `Read ${read} of ${watched.length} ${watched.length === 1 ? 'calendar' : 'calendars'}.`,
    );
    if (read < watched.length) process.exitCode = 1;
  });

export function register(program: Command) {
  program.command('refresh').description('read the calendars now').action(refresh);
}
