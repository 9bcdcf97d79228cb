import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { APP_NAME } from '../notifications/display';

type Command = [program: string, ...args: string[]];

const BY_TITLE = ['search', '--name', `^${APP_NAME}$`];

const ACTIVATE_ON_WINDOWS = `if (-not (New-Object -ComObject WScript.Shell).AppActivate('${APP_NAME}')) { exit 1 }`;

function commands(): Command[] {
  if (process.platform === 'win32') {
    return [['powershell.exe', '-NoProfile', '-NonInteractive', '-Command', ACTIVATE_ON_WINDOWS]];
  }
  // macOS would first ask the user to let this process control their browser.
  if (process.platform === 'darwin') return [];
  return [
    ['xdotool', ...BY_TITLE, 'windowactivate'],
    ['wmctrl', '-F', '-a', APP_NAME],
    // Without a window manager.
    ['xdotool', ...BY_TITLE, 'windowraise', 'windowfocus'],
  ];
}

/** Asks the desktop to bring the app's window to the front, which a page may not do itself. */
export async function raiseWindow(): Promise<boolean> {
  for (const [program, ...args] of commands()) {
    const options = { timeout: 3000, windowsHide: true };
    const run = promisify(execFile)(program, args, options);
    if (await run.then(Boolean, () => false)) return true;
  }
  return false;
}
