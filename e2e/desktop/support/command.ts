import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { ROOT } from '../../../bin/paths.mjs';

/** Set MEETING_NOTES_BIN to test an installed package instead of the checkout. */
export const BIN = process.env.MEETING_NOTES_BIN ?? join(ROOT, 'bin/meeting-notes.mjs');

export type Env = Record<string, string | undefined>;

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'meeting-notes-'));

/** Keeps a test away from the tester's own notes, notifications, browser and login items. */
export const isolated = (home: string, env: Env = {}): Env => ({
  ...process.env,
  MEETING_NOTES_HOME: home,
  HOME: join(home, 'user'),
  APPDATA: join(home, 'user'),
  XDG_CONFIG_HOME: undefined,
  XDG_DATA_HOME: undefined,
  DBUS_SESSION_BUS_ADDRESS: `unix:path=${join(home, 'no-bus')}`,
  DISPLAY: undefined,
  WAYLAND_DISPLAY: undefined,
  BROWSER: 'true',
  ...env,
});

/** Runs `meeting-notes` on a data folder, to its end. */
export async function runCommand(
  home: string,
  args: string[],
  options: { env?: Env; input?: string; cwd?: string } = {},
) {
  const env = isolated(home, options.env);
  const child = spawn(process.execPath, [BIN, ...args], { env, cwd: options.cwd });
  child.stdin.end(options.input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}
