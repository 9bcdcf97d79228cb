import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { put, type App, type Entries } from './entry';

/** Paths reach the script as variables, so that none is ever read as code. Style 7 is minimised. */
const MAKE_SHORTCUT = [
  "$ErrorActionPreference = 'Stop'",
  '$link = (New-Object -ComObject WScript.Shell).CreateShortcut($env:LINK_PATH)',
  '$link.TargetPath = $env:LINK_PROGRAM',
  '$link.Arguments = $env:LINK_ARGUMENTS',
  '$link.IconLocation = $env:LINK_ICON',
  '$link.WindowStyle = 7',
  '$link.Save()',
].join('; ');

/** A Windows path holds no quotation mark, but a backslash at its end would escape ours. */
const argument = (text: string) => `"${text.replace(/\\+$/, '$&$&')}"`;

/** An icon file that holds one PNG of 256 pixels, a size that is written as zero. */
function ico(png: Buffer): Buffer {
  const header = Buffer.alloc(22);
  header.writeUInt16LE(1, 2); // Type: icon
  header.writeUInt16LE(1, 4); // Images
  header.writeUInt16LE(1, 10); // Planes
  header.writeUInt16LE(32, 12); // Bits per pixel
  header.writeUInt32LE(png.length, 14);
  header.writeUInt32LE(header.length, 18);
  return Buffer.concat([header, png]);
}

export function windowsEntries({ name, command: [program, ...args], icon, home }: App): Entries {
  const roaming = process.env.APPDATA || join(homedir(), 'AppData/Roaming');
  const programs = join(roaming, 'Microsoft/Windows/Start Menu/Programs');
  const loginPath = join(programs, 'Startup', `${name}.lnk`);
  const launcherPath = join(programs, `${name}.lnk`);
  const iconPath = join(home, 'icon.ico');

  async function shortcut(path: string, command: string) {
    const env = {
      ...process.env,
      LINK_PATH: path,
      LINK_PROGRAM: program,
      LINK_ARGUMENTS: [...args, command].map(argument).join(' '),
      LINK_ICON: `${iconPath},0`,
    };
    const flags = ['-NoProfile', '-NonInteractive', '-Command', MAKE_SHORTCUT];
    await promisify(execFile)('powershell.exe', flags, { env, windowsHide: true });
  }

  return {
    loginPath,
    otherPaths: [launcherPath, iconPath],
    async add() {
      await put(iconPath, ico(await readFile(icon)));
      await shortcut(launcherPath, 'open');
      await shortcut(loginPath, 'start');
    },
  };
}
