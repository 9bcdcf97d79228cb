import type { Command } from 'commander';
import { AppError } from '@/core/errors';
import { askAddress, takingSource, type SourceOptions } from '../calendar-source';
import { plain, printJson } from '../output';

interface Options extends SourceOptions {
  now?: string;
  zone: string;
  json?: boolean;
}

const iso = (at: number) => new Date(at).toISOString();

async function agenda(source: string, options: Options) {
  const { zone, me = null } = options;
  const { localTime, startOfDate } = await import('@/core/time');
  if (!localTime(0, zone).isValid) {
    throw new AppError('invalid', `"${zone}" is not a time zone. Give one like Europe/Berlin.`);
  }
  const now = options.now === undefined ? Date.now() : startOfDate(options.now, zone).toMillis();
  if (Number.isNaN(now)) {
    throw new AppError(
      'invalid',
      `"${options.now}" is not a time. Give one like 2027-01-06T09:00Z.`,
    );
  }

  const { agendaOf } = await import('../../calendars/agenda');
  const { meetings, skipped } = await agendaOf(await askAddress(source, options), {
    now,
    zone,
    me,
  });
  for (const { reason } of skipped) console.error(`warning: ${plain(reason)}`);
  if (options.json) {
    return printJson(
      meetings.map(({ title, startAt, endAt }) => ({
        title,
        startAt: iso(startAt),
        endAt: iso(endAt),
      })),
    );
  }
  const { meetingTitle } = await import('@/core/calendar/detection');
  for (const { title, startAt, endAt } of meetings) {
    const start = localTime(startAt, zone).toFormat('ccc yyyy-MM-dd HH:mm');
    console.log(
      `${start}–${localTime(endAt, zone).toFormat('HH:mm')}  ${plain(meetingTitle({ title }))}`,
    );
  }
  if (meetings.length === 0) console.log('No meetings from 7 days before to 14 days after.');
}

export function register(program: Command) {
  takingSource(program.command('agenda'))
    .description('show the meetings that a calendar gives, and store nothing')
    .option('--now <iso>', 'look 7 days back and 14 ahead from this time')
    .option('--zone <iana>', 'the zone for display, and for times without one', 'system')
    .option('--json', 'print JSON')
    .action(agenda);
}
