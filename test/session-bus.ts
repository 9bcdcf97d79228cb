import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFinished, vi } from 'vitest';
import { scratchFolder } from './desktop-calendars';

/**
 * Gives this test a session bus and a home of its own. The bus starts the machine's services on
 * demand, and they end with it.
 */
export async function usePrivateSessionBus() {
  const home = scratchFolder();
  for (const name of ['HOME', 'XDG_RUNTIME_DIR']) vi.stubEnv(name, home);
  for (const name of [
    'XDG_CONFIG_HOME',
    'XDG_DATA_HOME',
    'XDG_CACHE_HOME',
    'DISPLAY',
    'GNOME_KEYRING_CONTROL',
  ]) {
    vi.stubEnv(name, undefined);
  }
  const args = ['--session', '--print-address', `--address=unix:path=${home}/bus`];
  const bus = spawn('dbus-daemon', args, { detached: true, stdio: ['ignore', 'pipe', 'ignore'] });
  const exited = once(bus, 'exit');
  async function stop() {
    if (bus.exitCode === null && bus.signalCode === null) process.kill(-bus.pid, 'SIGKILL');
    await exited;
  }
  onTestFinished(() => stop().finally(vi.unstubAllEnvs));
  const [address] = await once(createInterface(bus.stdout), 'line');
  vi.stubEnv('DBUS_SESSION_BUS_ADDRESS', address);
  return { stop };
}
