import { once } from 'node:events';
import { cpSync, existsSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readRecord } from '@/desktop/process/record';
import { DIST, ROOT } from '../../bin/paths.mjs';
import { runCommand, startApp, temporaryFolder } from './support';

function newHome() {
  const home = temporaryFolder();
  onTestFinished(async () => {
    await runCommand(home, ['stop']);
    rmSync(home, { recursive: true });
  });
  return home;
}

describe('the background process', () => {
  test('is one per data folder, however many start at once', async () => {
    const home = newHome();
    const starts = await Promise.all([1, 2, 3].map(() => runCommand(home, ['start'])));
    const { pid } = readRecord(home);
    expect(starts.map(({ stdout }) => stdout)).toEqual(
      Array(3).fill(`Running as process ${pid}.\n`),
    );
    expect(readFileSync(join(home, 'meeting-notes.log'), 'utf8').match(/Started/g)).toHaveLength(1);
    expect(await runCommand(home, ['serve'])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`Already running as process ${pid}`),
    });

    expect((await runCommand(home, ['stop'])).stdout).toContain('Stopped');
    expect((await runCommand(home, ['status'])).stdout).toContain('not running');
  });

  test('comes back on its port after a kill, and with a new key if the port was taken', async () => {
    await using app = await startApp();
    const { port, windowKey, commandKey } = app.record;
    await app.stop('SIGKILL');
    await app.start();
    expect(app.record).toMatchObject({ port, windowKey });
    expect(app.record.commandKey).not.toBe(commandKey);

    await app.stop('SIGKILL');
    await using other = createServer().listen(port, '127.0.0.1');
    await once(other, 'listening');
    expect((await app.run('serve', '--port', String(port))).stderr).toContain('Cannot use port');
    await app.start();
    expect(app.record.port).not.toBe(port);
    expect(app.record.windowKey).not.toBe(windowKey);
  });

  test('gives way to a newer version, and never to an older one', async () => {
    await using app = await startApp();
    const upgrade = join(app.home, 'upgrade');
    cpSync(join(DIST, 'host'), join(upgrade, 'host'), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules'), join(upgrade, 'node_modules'), 'junction');
    writeFileSync(join(upgrade, 'host/build.json'), '{"version":"100.0.0","builtAt":0}');
    await app.api.updateSettings({ reminderDelayMin: 7 });

    const env = { MEETING_NOTES_DIST: upgrade };
    expect((await runCommand(app.home, ['config', 'reminderDelayMin'], { env })).stdout).toBe(
      '7\n',
    );
    const { pid, port, windowKey, build } = readRecord(app.home);
    expect(build.version).toBe('100.0.0');
    expect(app.record).toMatchObject({ port, windowKey });
    expect((await app.run('start')).stdout).toContain(String(pid));
  });

  test.skipIf(process.platform === 'win32')('opens its link with BROWSER', async () => {
    const home = newHome();
    const [browser, opened] = [join(home, 'my browser'), join(home, 'opened')];
    writeFileSync(browser, `#!/bin/sh\necho "$@" > '${opened}'\n`, { mode: 0o755 });
    expect((await runCommand(home, [], { env: { BROWSER: browser } })).code).toBe(0);
    await expect.poll(() => existsSync(opened) && readFileSync(opened, 'utf8')).toContain('ticket');
    const link = readFileSync(opened, 'utf8');
    const { windowKey } = readRecord(home);
    expect(link).not.toContain(windowKey);
    expect(await (await fetch(link)).text()).toContain(windowKey);

    expect(await runCommand(home, [], { env: { BROWSER: 'no-such-browser' } })).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('open --print'),
    });
  });
});
