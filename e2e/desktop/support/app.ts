import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import { createFileStore } from '@/desktop/files';
import { connectToProcess } from '@/desktop/process/client';
import { launchChromium, newPage } from './browser';
import { BIN, isolated, runCommand, temporaryFolder, type Env } from './command';

async function serve(home: string, env?: Env) {
  const child = spawn(process.execPath, [BIN, 'serve'], {
    env: isolated(home, { MEETING_NOTES_END_WITH_PARENT: '1', ...env }),
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  await Promise.race([once(child.stdout, 'data'), exited]);
  const running = await connectToProcess(home);
  if (!running) throw new Error('The background process did not start.');
  return { child, exited, running };
}

export type App = Awaited<ReturnType<typeof startApp>>;

/** The built app's real background process, on a temporary data folder unless given one. */
export async function startApp(options: { home?: string; env?: Env } = {}) {
  const { home = temporaryFolder(), env } = options;
  let current = await serve(home, env);
  let browser: Promise<Browser> | undefined;
  /** Uncaught errors and blocked loads in any page so far. */
  const pageErrors: string[] = [];

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    current.child.kill(signal);
    await current.exited;
  }

  async function close() {
    await (await browser)?.close();
    await stop();
    // A command may have started another.
    if (await connectToProcess(home)) await runCommand(home, ['stop']);
    if (!options.home) rmSync(home, { recursive: true, force: true });
  }

  return {
    home,
    files: createFileStore(home),
    pageErrors,
    get api() {
      return current.running.calls;
    },
    get record() {
      return current.running.record;
    },
    run: (...args: string[]) => runCommand(home, args, { env }),

    /** Opens a screen through a one-time link. Takes Playwright's `viewport`, `colorScheme`… */
    async openPage(path = '/', context?: BrowserContextOptions) {
      const page = await newPage(await (browser ??= launchChromium()), context);
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) pageErrors.push(message.text());
      });
      await page.goto(await current.running.calls.createLink(path), { waitUntil: 'commit' });
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
      return page;
    },

    stop,
    /** Starts the process again after `stop`. */
    async start() {
      current = await serve(home, env);
    },
    close,
    [Symbol.asyncDispose]: close,
  };
}
