import type { Command } from 'commander';
import type { Api } from '@/core/api';
import { AppError } from '@/core/errors';
import { withSession } from '../session';

const isoOf = (at: number | null) => (at === null ? null : new Date(at).toISOString());

async function readAll(api: Api): Promise<Record<string, unknown>> {
  const { appLock, onboarded, ...settings } = await api.getSettings();
  const access = await api.getAccess();
  return {
    ...settings,
    startAtLogin: await api.getStartAtLogin(),
    trialStartAt: isoOf(access.trialStartAt),
    entitlementActive: access.entitlementActive,
    entitlementExpiresAt: isoOf(access.entitlementExpiresAt),
  };
}

/** Text that is no number and no switch stays text, for the setting's own rule to refuse. */
function valueOf(text: string): unknown {
  if (/^-?\d+(\.\d+)?$/.test(text)) return Number(text);
  if (/^(true|on|yes)$/i.test(text)) return true;
  return /^(false|off|no)$/i.test(text) ? false : text;
}

async function config(api: Api, key?: string, text?: string) {
  const all = await readAll(api);
  if (key === undefined) {
    for (const [name, value] of Object.entries(all)) console.log(`${name} ${value}`);
  } else if (!Object.hasOwn(all, key)) {
    const known = Object.keys(all).join(', ');
    throw new AppError('invalid', `"${key}" is not a setting. There are: ${known}.`);
  } else if (text === undefined) {
    console.log(String(all[key]));
  } else if (key === 'startAtLogin') {
    await api.setStartAtLogin({ enabled: valueOf(text) as boolean });
  } else {
    await api.updateSettings({ [key]: valueOf(text) });
  }
}

export function register(program: Command) {
  program
    .command('config')
    .description('list the settings, or read or set one')
    .argument('[key]', 'such as reminderDelayMin')
    .argument('[value]')
    .action((key?: string, text?: string) => withSession(({ api }) => config(api, key, text)));
}
