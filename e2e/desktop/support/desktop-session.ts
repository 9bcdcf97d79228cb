import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { temporaryFolder } from './command';

export const SESSION_PROGRAMS = ['Xvfb', 'dbus-daemon', 'dbus-send', 'dunst', 'dunstctl'];

/** A bus that starts no service by itself. */
const busConfig = (folder: string) => `<busconfig>
  <type>session</type>
  <listen>unix:path=${join(folder, 'bus')}</listen>
  <policy context="default">
    <allow send_destination="*"/><allow receive_sender="*"/><allow own="*"/>
  </policy>
</busconfig>`;

/** A private Linux desktop: a display, a session bus, and dunst showing its notifications. */
export async function startDesktopSession() {
  const folder = temporaryFolder();
  const children: ChildProcess[] = [];
  const env: Record<string, string> = {};
  const fullEnv = () => ({ ...process.env, WAYLAND_DISPLAY: undefined, ...env });

  function start(program: string, ...args: string[]) {
    const child = spawn(program, args, { env: fullEnv(), stdio: ['ignore', 'pipe', 'ignore'] });
    children.push(child);
    return createInterface(child.stdout);
  }
  const firstLine = async (lines) => (await once(lines, 'line'))[0];
  const run = async (program: string, ...args: string[]) =>
    (await promisify(execFile)(program, args, { env: fullEnv() })).stdout.trim();

  env.DISPLAY = `:${await firstLine(start('Xvfb', '-displayfd', '1', '-screen', '0', '1280x800x24', '-noreset'))}`;
  writeFileSync(join(folder, 'bus.conf'), busConfig(folder));
  env.DBUS_SESSION_BUS_ADDRESS = await firstLine(
    start('dbus-daemon', `--config-file=${join(folder, 'bus.conf')}`, '--print-address'),
  );

  /** Each notification so far, as dunst prints it. */
  let printed = '';
  async function startDunst() {
    const config = join(folder, 'dunstrc');
    // Its menu of buttons is a program that picks a line, and this one picks the line that it is told.
    writeFileSync(
      config,
      `[global]\nmarkup = full\ndmenu = grep -F -f ${join(folder, 'button')}\n`,
    );
    start('dunst', '-print', '-config', config).on('line', (line) => (printed += `${line}\n`));
    while (!(await run('dunstctl', 'count').catch(() => null)));
  }

  async function close() {
    for (const child of children.reverse()) {
      if (child.kill()) await once(child, 'exit');
    }
    rmSync(folder, { recursive: true, force: true });
  }

  return {
    env,
    start,
    run,
    startDunst,
    /** The text of every notification that has arrived, as it was sent. */
    received: () => [...printed.matchAll(/^\tbody: '(.*)'$/gm)].map(([, body]) => body),
    onScreen: async () => Number(await run('dunstctl', 'count', 'displayed')),
    click: () => run('dunstctl', 'action', '0'),
    dismissAll: () => run('dunstctl', 'close-all'),
    async press(label: string) {
      writeFileSync(join(folder, 'button'), label);
      await run('dunstctl', 'context');
    },
    close,
    [Symbol.asyncDispose]: close,
  };
}
