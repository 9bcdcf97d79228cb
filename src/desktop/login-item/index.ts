import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { AppError, messageOf } from '@/core/errors';
import type { LoginItem } from '@/core/login-item/port';
import { COMMAND_SCRIPT, ICON } from '../build';
import { defaultHome } from '../home';
import { APP_NAME } from '../notifications/display';
import type { App, Entries } from './entry';
import { linuxEntries } from './linux';
import { macEntries } from './macos';
import { windowsEntries } from './windows';

function appOf(home: string): App {
  const tag = home === defaultHome() ? '' : hash('sha256', home).slice(0, 6);
  return {
    id: tag ? `meeting-notes-${tag}` : 'meeting-notes',
    name: tag ? `${APP_NAME} (${tag})` : APP_NAME,
    // Full paths, since a login session has neither the shell's PATH nor its variables.
    command: [process.execPath, COMMAND_SCRIPT, '--home', home],
    icon: ICON,
    home,
  };
}

export function loginItemOf({ loginPath, otherPaths, add }: Entries): LoginItem {
  async function remove() {
    for (const path of [loginPath, ...otherPaths]) await rm(path, { recursive: true, force: true });
  }

  return {
    isEnabled: async () => existsSync(loginPath),
    setEnabled: (enabled) =>
      (enabled ? add() : remove()).catch((error: unknown) => {
        const message = `Could not change what starts at login: ${messageOf(error)}`;
        throw new AppError('unavailable', message, { cause: error });
      }),
  };
}

export function createLoginItem(home: string): LoginItem {
  const app = appOf(home);
  if (process.platform === 'darwin') return loginItemOf(macEntries(app));
  return loginItemOf(process.platform === 'win32' ? windowsEntries(app) : linuxEntries(app));
}
