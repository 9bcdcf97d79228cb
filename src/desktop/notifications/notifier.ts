import type { Notifier } from '@/core/reminders/port';
import { createAlarm } from '../process/alarm';
import type { Display, OnChoice } from './display';

const RETRY_MS = 60_000;

export async function openDisplay(
  onChoice: OnChoice,
  onServiceChange: () => void,
): Promise<Display> {
  const system = process.platform;
  if (system === 'darwin' || system === 'win32') {
    return (await import('./helper-programs')).createHelperDisplay(system, onChoice);
  }
  return (await import('./freedesktop')).createFreedesktopDisplay(onChoice, onServiceChange);
}

/** No desktop keeps a schedule for us, so the process wakes itself and calls `onDue`. */
export function createNotifier(display: Display, onDue: () => void): Notifier {
  const next = createAlarm(onDue);
  let wasRefused = false;
  const retry = createAlarm(() => {
    wasRefused = false;
    onDue();
  });
  return {
    systemDelivers: false,
    status: async () => ({
      permission: !wasRefused && (await display.isAvailable()) ? 'granted' : 'unavailable',
      isExact: true,
    }),
    async request() {
      // No desktop lets a program ask ahead; the next notification will tell.
      wasRefused = false;
    },
    schedule: async (wanted) => next.set(wanted[0]?.fireAt ?? null),
    show: (notification) =>
      display.show(notification).catch((error: unknown) => {
        wasRefused = true;
        retry.set(Date.now() + RETRY_MS);
        throw error;
      }),
    async withdraw(ids) {
      for (const id of ids) await display.withdraw(id);
    },
  };
}
