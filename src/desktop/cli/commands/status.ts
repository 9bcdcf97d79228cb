import type { Command } from 'commander';
import type { Api } from '@/core/api';
import { localMinute, plain } from '../output';
import { withSession, type Session } from '../session';

async function describeProcess({ api, background }: Session) {
  if (!background) return ['not running, so no reminders come ("meeting-notes" starts it)'];
  const { notifications } = await api.getStatus();
  return [
    `running as process ${background.pid} on port ${background.port}`,
    ...(notifications?.permission === 'granted' ? [] : ['this desktop cannot show notifications']),
  ];
}

async function describeCalendars(api: Api) {
  const lines = (await api.listCalendars()).map(({ title, enabled, problem }) => {
    if (!enabled) return `${title} (switched off)`;
    return problem ? `${title} (cannot be read: ${problem})` : title;
  });
  return lines.length > 0 ? lines : ['none ("meeting-notes calendar add" adds one)'];
}

async function describeReminder(api: Api) {
  const next = await api.getNextReminder();
  return [next?.fireAt ? `${localMinute(next.fireAt)}  ${next.title}` : 'none'];
}

async function describeTrial(api: Api) {
  const { entitlementActive, canWrite, trialEndAt } = await api.getAccess();
  if (entitlementActive) return ['subscribed'];
  return [`${canWrite ? 'ends' : 'ended'} ${localMinute(trialEndAt)}`];
}

export function register(program: Command) {
  program
    .command('status')
    .description('show the background process, calendars, next reminder, sync and trial')
    .action(() =>
      withSession(async (session) => {
        const report = {
          Background: await describeProcess(session),
          Calendars: await describeCalendars(session.api),
          'Next reminder': await describeReminder(session.api),
          Trial: await describeTrial(session.api),
          'Data folder': [session.home],
        };
        for (const [label, lines] of Object.entries(report)) {
          lines.forEach((line, at) =>
            console.log((at ? '' : `${label}:`).padEnd(16) + plain(line)),
          );
        }
      }),
    );
}
