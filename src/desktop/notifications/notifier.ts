import type { Notifier } from '@/core/reminders/port';
import { createAlarm } from '../process/alarm';
import type { Display, OnChoice } from './display';

const RETRY_MS = 60_000;

export async function openDisplay(onChoice: OnChoice): Promise<Display> {
  const system = process.platform;
  if (system === 'darwin' || system === 'win32') {
    return (await import('./helper-programs')).createHelperDisplay(system, onChoice);
  }
  return (await import('./freedesktop')).createFreedesktopDisplay(onChoice);
}

/** No desktop keeps a schedule for us, so the process wakes itself and calls `onDue`. */
export function createNotifier(display: Display, onDue: () => void): Notifier {
  const next = createAlarm(onDue);
  // At login this process may be up before the desktop's notification service is.
  const retry = createAlarm(onDue);
  return {
    systemDelivers: false,
    status: async () => ({
      permission: (await display.isAvailable()) ? 'granted' : 'unavailable',
      isExact: true,
    }),
    async request() {
      // No desktop lets a program ask ahead of its first notification.
    },
    schedule: async (wanted) => next.set(wanted[0]?.fireAt ?? null),
    show: (notification) =>
      display.show(notification).catch((error: unknown) => {
        retry.set(Date.now() + RETRY_MS);
        throw error;
      }),
    async withdraw(ids) {
      for (const id of ids) await display.withdraw(id);
    },
  };
}
