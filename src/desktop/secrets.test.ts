import { execFileSync, spawn } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '@test/desktop-calendars';
import { lacks } from '@test/programs';
import { usePrivateSessionBus } from '@test/session-bus';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSecretStore } from './secrets';

// Elsewhere the keychain cannot be swapped for a private one.
describe.runIf(process.platform === 'linux')('secrets', () => {
  // First, as the library remembers the first bus address that it sees.
  test.skipIf(lacks('dbus-daemon', 'dbus-send', 'gnome-keyring-daemon'))(
    'with one they go there, apart for each data folder',
    async () => {
      const session = await usePrivateSessionBus();
      const keyring = spawn('gnome-keyring-daemon', [
        '--foreground',
        '--unlock',
        '--components=secrets',
      ]);
      onTestFinished(() => void keyring.kill());
      keyring.stdin.end('login password');
      const listNames = [
        '--print-reply',
        '--dest=org.freedesktop.DBus',
        '/',
        'org.freedesktop.DBus.ListNames',
      ];
      await expect
        .poll(() => String(execFileSync('dbus-send', listNames)), { timeout: 20_000 })
        .toContain('org.freedesktop.secrets');

      const home = scratchFolder();
      const [mine, other] = [home, scratchFolder()].map(createSecretStore);
      expect(await mine.location()).toBe('keychain');
      await mine.set('link', 's3cret');
      await other.set('link', 'other');
      await other.remove('link');
      expect([await mine.get('link'), await other.get('link')]).toEqual(['s3cret', null]);
      expect(readFileSync(join(home, 'secrets.json'), 'utf8')).not.toContain('s3cret');

      await session.stop();
      await expect(mine.get('link')).rejects.toThrow('keychain cannot be opened');
    },
  );

  test('without a keychain they go in a file that only the user can read', async () => {
    const home = scratchFolder();
    vi.stubEnv('DBUS_SESSION_BUS_ADDRESS', `unix:path=${home}/no-bus`);
    onTestFinished(() => void vi.unstubAllEnvs());
    const secrets = createSecretStore(home);
    expect(await secrets.location()).toBe('file');
    await secrets.set('link', 's3cret');
    expect(await createSecretStore(home).get('link')).toBe('s3cret');
    const path = join(home, 'secrets.json');
    expect(statSync(path).mode & 0o777).toBe(0o600);
    await secrets.remove('link');
    expect(await secrets.get('link')).toBeNull();

    writeFileSync(path, '{"version":1,"data":s3cret');
    await expect(secrets.get('link')).rejects.toThrow(
      /it is damaged\. Delete it to start afresh\.$/,
    );
    writeFileSync(path, '{"version":2}');
    await expect(secrets.set('link', 'new')).rejects.toThrow('newer version');
  });
});
