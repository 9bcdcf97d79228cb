import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { chromium, type Browser } from 'playwright-core';
import which from 'which';
import { OFFLINE_FLAGS } from './browser';
import { temporaryFolder } from './command';

/**
 * Lets a test reach the window that the app opens for itself. The app finds the real Chromium on
 * `env`'s PATH, with a profile of its own and its debugging port open.
 */
export function watchAppWindow() {
  const folder = temporaryFolder();
  const portFile = join(folder, 'profile/DevToolsActivePort');
  const flags = [
    `--user-data-dir='${folder}/profile'`,
    '--remote-debugging-port=0',
    '--password-store=basic',
    '--disable-gpu',
    '--no-sandbox',
    ...OFFLINE_FLAGS,
  ];
  const script = `#!/bin/sh\nexec '${which.sync('chromium')}' ${flags.join(' ')} "$@"\n`;
  writeFileSync(join(folder, 'google-chrome'), script, { mode: 0o755 });
  const port = () => (existsSync(portFile) ? readFileSync(portFile, 'utf8').split('\n')[0] : '');
  let browser: Browser | undefined;

  async function close() {
    if (port()) {
      browser ??= await chromium.connectOverCDP(`http://127.0.0.1:${port()}`);
      const ended = new Promise((resolve) => browser.once('disconnected', resolve));
      const session = await browser.newBrowserCDPSession();
      await Promise.race([session.send('Browser.close').catch(() => null), ended]);
    }
    rmSync(folder, { recursive: true, force: true, maxRetries: 20 });
  }

  return {
    env: { BROWSER: undefined, PATH: folder + delimiter + process.env.PATH },
    isOpen: () => port() !== '',
    /** The open windows, once there is one. */
    async pages() {
      while (!port()) await sleep(20);
      browser ??= await chromium.connectOverCDP(`http://127.0.0.1:${port()}`);
      const [context] = browser.contexts();
      while (context.pages().length === 0) await sleep(20);
      return context.pages();
    },
    close,
    [Symbol.asyncDispose]: close,
  };
}
