import { resolve } from 'node:path';
import type { Command } from 'commander';
import type { Api } from '@/core/api';
import type { NewSource } from '@/core/calendar/port';
import { AppError } from '@/core/errors';
import type { Address } from '../../calendars/address';
import { askAddress, takingSource, type SourceOptions } from '../calendar-source';
import { plain, printJson } from '../output';
import { withSession } from '../session';

type Calendar = Awaited<ReturnType<Api['listCalendars']>>[number];

/** What went wrong in a calendar's last read, a line each. */
export const troublesOf = ({ title, problem, skipped }: Calendar): string[] =>
  (problem ? [problem] : skipped.map(({ reason }) => reason)).map((text) =>
    plain(`${title}: ${text}`),
  );

function toNewSource(address: Address): NewSource {
  if ('path' in address) return { source: resolve(address.path) };
  if ('system' in address) return { source: 'system' };
  const { url, ...login } = address.login;
  return { source: url, ...login };
}

async function add(source: string, options: SourceOptions) {
  const input = { ...toNewSource(await askAddress(source, options)), me: options.me };
  await withSession(async ({ api }) => {
    const added = new Set((await api.addCalendar(input)).map(({ id }) => id));
    for (const calendar of (await api.listCalendars()).filter(({ id }) => added.has(id))) {
      console.log(`Added ${plain(calendar.title)} (${calendar.id}).`);
      for (const line of troublesOf(calendar)) console.error(`warning: ${line}`);
    }
  });
}

const list = ({ json }: { json?: boolean }) =>
  withSession(async ({ api }) => {
    const calendars = await api.listCalendars();
    if (json) return printJson(calendars);
    for (const calendar of calendars) {
      const { id, title, account, enabled } = calendar;
      console.log(plain(`${id}  ${title}  (${account})${enabled ? '' : '  switched off'}`));
      for (const line of troublesOf(calendar)) console.log(`  ${line}`);
    }
    if (calendars.length === 0)
      console.log('No calendars yet. Add one: meeting-notes calendar add SOURCE');
  });

const remove = (name: string) =>
  withSession(async ({ api }) => {
    const calendars = await api.listCalendars();
    const [calendar, ...others] = calendars.filter(
      ({ id, title, account }) => id === name || title === name || account === resolve(name),
    );
    if (!calendar || others.length > 0) {
      const cause = calendar ? 'Several calendars match' : 'No calendar matches';
      throw new AppError('not-found', `${cause}. Give an id from: meeting-notes calendar list`);
    }
    await api.removeCalendar({ id: calendar.id });
    console.log(`Removed ${plain(calendar.title)}. Its meetings that have notes are kept.`);
  });

export function register(program: Command) {
  const calendar = program.command('calendar').description('add, list and remove calendars');
  takingSource(calendar.command('add'))
    .description('watch a calendar, or update one that is already watched')
    .action(add);
  calendar
    .command('list')
    .description('show the calendars, and any trouble in reading them')
    .option('--json', 'print JSON')
    .action(list);
  calendar
    .command('remove')
    .description('stop watching a calendar')
    .argument('<calendar>', 'its id, title or path')
    .action(remove);
}
