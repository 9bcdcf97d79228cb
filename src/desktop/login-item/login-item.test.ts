import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join, resolve } from 'node:path';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { lacks } from '@test/programs';
import { loginItemOf } from '.';
import { linuxEntries } from './linux';
import { macEntries } from './macos';
import { windowsEntries } from './windows';

const AWKWARD = `/Zoë's "notes" $HOME \`id\` 100%u & <more>\\`;
const icon = resolve('assets/desktop-icon.png');

let user: string;
beforeEach(() => {
  user = mkdtempSync(join(tmpdir(), 'login-'));
  for (const name of ['HOME', 'APPDATA']) vi.stubEnv(name, user);
  for (const name of ['XDG_CONFIG_HOME', 'XDG_DATA_HOME']) vi.stubEnv(name, undefined);
});
afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(user, { recursive: true });
});

/** An app whose command prints its arguments. */
const app = () => ({
  id: 'meeting-notes',
  name: 'Meeting Notes',
  command: ['printf', '%s\\n', AWKWARD],
  icon,
  home: user,
});
const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, { encoding: 'utf8' });
const filesBelow = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

async function switchOnAndOff(entries, whileOn: () => void) {
  const item = loginItemOf(entries);
  const before = filesBelow(user);
  await item.setEnabled(true);
  expect(await item.isEnabled()).toBe(true);
  whileOn();
  await item.setEnabled(false);
  expect(await item.isEnabled()).toBe(false);
  expect(filesBelow(user)).toEqual(before);
}

describe.skipIf(process.platform === 'win32')('start at login', () => {
  test.skipIf(lacks('gio', 'desktop-file-validate'))('Linux runs the entries as written', () =>
    switchOnAndOff(linuxEntries(app()), () => {
      const login = join(user, '.config/autostart/meeting-notes.desktop');
      const launcher = join(user, '.local/share/applications/meeting-notes.desktop');
      expect(run('desktop-file-validate', login, launcher)).toBe('');
      expect(run('gio', 'launch', login)).toBe(`${AWKWARD}\nserve\n--background\n`);
      expect(run('gio', 'launch', launcher)).toBe(`${AWKWARD}\nopen\n`);
    }),
  );

  test.skipIf(lacks('python3'))('macOS gets an agent that starts an app bundle', () =>
    switchOnAndOff(macEntries(app()), () => {
      const toJson =
        'import json,plistlib,sys; print(json.dumps(plistlib.load(open(sys.argv[1],"rb"))))';
      const readPlist = (path: string) => JSON.parse(run('python3', '-c', toJson, path));
      const bundle = join(user, 'Applications/Meeting Notes.app');
      const agent = join(user, 'Library/LaunchAgents/app.meetingnotes.meeting-notes.plist');
      expect(readPlist(agent)).toMatchObject({
        RunAtLoad: true,
        ProgramArguments: ['/usr/bin/open', '-g', '-a', bundle, '--args', 'start'],
      });

      const info = readPlist(join(bundle, 'Contents/Info.plist'));
      expect(info.NSCalendarsFullAccessUsageDescription).toContain('calendar');
      const program = join(bundle, 'Contents/MacOS', info.CFBundleExecutable);
      expect(run(program)).toBe(`${AWKWARD}\nopen\n`);
      expect(run(program, 'start')).toBe(`${AWKWARD}\nstart\n`);

      const icns = readFileSync(join(bundle, 'Contents/Resources', info.CFBundleIconFile));
      expect([icns.toString('ascii', 0, 4), icns.readUInt32BE(4)]).toEqual(['icns', icns.length]);
      expect(icns.subarray(16)).toEqual(readFileSync(icon));
    }),
  );

  test('Windows is asked for two shortcuts, through a stand-in for PowerShell', () => {
    const standIn = '#!/bin/sh\nprintf "%s %s" "$LINK_PROGRAM" "$LINK_ARGUMENTS" > "$LINK_PATH"\n';
    writeFileSync(join(user, 'powershell.exe'), standIn, { mode: 0o755 });
    vi.stubEnv('PATH', user + delimiter + process.env.PATH);
    const programs = join(user, 'Microsoft/Windows/Start Menu/Programs');
    mkdirSync(join(programs, 'Startup'), { recursive: true });

    const command = ['node.exe', 'C:\\My apps\\main.mjs', '--home', 'D:\\'];
    return switchOnAndOff(windowsEntries({ ...app(), command }), () => {
      const line = 'node.exe "C:\\My apps\\main.mjs" "--home" "D:\\\\"';
      expect(readFileSync(join(programs, 'Meeting Notes.lnk'), 'utf8')).toBe(`${line} "open"`);
      expect(readFileSync(join(programs, 'Startup/Meeting Notes.lnk'), 'utf8')).toBe(
        `${line} "start"`,
      );
      const ico = readFileSync(join(user, 'icon.ico'));
      expect(ico.subarray(ico.readUInt32LE(18))).toEqual(readFileSync(icon));
    });
  });
});
