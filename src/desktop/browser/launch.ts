import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import which from 'which';
import { AppError, messageOf } from '@/core/errors';

/** A browser that cannot start says so quickly; one that can may run for days. */
const FAILS_WITHIN_MS = 1000;

const MAC_BROWSERS = ['Google Chrome', 'Microsoft Edge', 'Brave Browser', 'Chromium', 'Vivaldi'];
const WINDOWS_BROWSERS = [
  'Google/Chrome/Application/chrome.exe',
  'BraveSoftware/Brave-Browser/Application/brave.exe',
  'Microsoft/Edge/Application/msedge.exe',
];
const LINUX_BROWSERS = [
  'google-chrome',
  'google-chrome-stable',
  'chromium',
  'chromium-browser',
  'brave-browser',
  'microsoft-edge',
  'vivaldi',
];

/** Where browsers of the Chromium family, which offer a window without tabs, are installed. */
function appBrowsers(): string[] {
  if (process.platform === 'darwin') {
    return MAC_BROWSERS.map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`);
  }
  if (process.platform !== 'win32') return LINUX_BROWSERS;
  const roots = ['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)'].flatMap(
    (name) => process.env[name] ?? [],
  );
  return WINDOWS_BROWSERS.flatMap((path) => roots.map((root) => join(root, path)));
}

function start([program = '', ...args]: string[]): Promise<void> {
  const child = spawn(program, args, { detached: true, stdio: 'ignore' });
  child.unref();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, FAILS_WITHIN_MS);
    const settle = (error?: Error) => {
      clearTimeout(timer);
      if (error) reject(error);
      else resolve();
    };
    child.once('error', settle);
    child.once('exit', (code) =>
      settle(code ? new Error(`${program} ended with status ${code}`) : undefined),
    );
  });
}

/** By custom, BROWSER lists commands to try in turn, in which `%s` stands for the address. */
export function commandsFrom(setting: string, url: string): string[][] {
  return setting.split(delimiter).map((command) => {
    if (existsSync(command)) return [command, url];
    const words = command.trim().split(/\s+/);
    if (!command.includes('%s')) return [...words, url];
    return words.map((word) => word.replaceAll('%s', url));
  });
}

async function openWithSetting(setting: string, url: string) {
  let failure: unknown;
  for (const command of commandsFrom(setting, url)) {
    try {
      return await start(command);
    } catch (error) {
      failure = error;
    }
  }
  throw failure;
}

async function openAppWindow(url: string) {
  const { DISPLAY, WAYLAND_DISPLAY } = process.env;
  if (process.platform === 'linux' && !DISPLAY && !WAYLAND_DISPLAY) {
    throw new Error('this session has no display');
  }
  const browser = appBrowsers().find((name) => which.sync(name, { nothrow: true }));
  if (!browser) return void (await (await import('open')).default(url));
  // Chromium refuses to start as root with its sandbox on.
  const asRoot = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  const quiet = ['--no-first-run', '--no-default-browser-check'];
  await start([browser, `--app=${url}`, ...quiet, ...asRoot]);
}

export async function launchBrowser(url: string) {
  const setting = process.env.BROWSER;
  try {
    await (setting ? openWithSetting(setting, url) : openAppWindow(url));
  } catch (error) {
    const advice = '"meeting-notes open --print" gives a link to open yourself.';
    throw new AppError('unavailable', `Cannot open a browser: ${messageOf(error)}. ${advice}`);
  }
}
