import { crc32 } from 'node:zlib';
import { NotificationCenter, WindowsToaster, type NotificationCallback } from 'node-notifier';
import type { PlannedNotification } from '@/core/reminders/port';
import { ICON } from '../build';
import { buttonsOf, type Display, type OnChoice } from './display';

/** A helper reports a refusal at once, and otherwise nothing until the user answers. */
const REFUSED_WITHIN_MS = 1500;
const LISTEN_FOR_SECONDS = 12 * 3600;

interface Helper {
  notify(notification: PlannedNotification, callback: NotificationCallback): void;
  remove(id: string): void;
}

const labelsOf = (notification: PlannedNotification) =>
  buttonsOf(notification).map(({ label }) => label);

function macHelper(): Helper {
  const center = new NotificationCenter();
  process.once('exit', () => center.clearAll());
  return {
    notify(notification, callback) {
      const { title, body: message, id: group } = notification;
      // The helper reports a click only on a notification that has a button.
      const actions = ['Open', ...labelsOf(notification)];
      center.notify({ title, message, group, actions, timeout: LISTEN_FOR_SECONDS }, callback);
    },
    remove: (id) => center.notify({ remove: id }),
  };
}

function windowsHelper(): Helper {
  const toaster = new WindowsToaster();
  const numberOf = (id: string) => crc32(id) >>> 1;
  return {
    notify(notification, callback) {
      const { title, body: message, id } = notification;
      const labels = labelsOf(notification);
      const actions = labels.length > 0 ? labels : undefined;
      toaster.notify(
        { title, message, actions, id: numberOf(id), icon: ICON, duration: 'long' },
        callback,
      );
    },
    remove: (id) => toaster.notify({ remove: numberOf(id) }),
  };
}

/** macOS and Windows notifications, through the helper programs that node-notifier ships. */
export function createHelperDisplay(system: 'darwin' | 'win32', onChoice: OnChoice): Display {
  const helper = system === 'darwin' ? macHelper() : windowsHelper();
  const shown = new Set<string>();

  return {
    // Neither helper can be asked beforehand.
    isAvailable: async () => true,

    show: (notification) =>
      new Promise((resolve, reject) => {
        shown.add(notification.id);
        setTimeout(resolve, REFUSED_WITHIN_MS);
        helper.notify(notification, (error, response, metadata) => {
          if (error instanceof Error) return reject(error);
          const pressed = metadata?.activationValue ?? metadata?.activationType;
          const button = buttonsOf(notification).find(({ label }) => label === pressed);
          if (button || response === 'activate') onChoice(notification, button?.choice ?? 'open');
          resolve();
        });
      }),

    async withdraw(id) {
      if (shown.delete(id)) helper.remove(id);
    },
  };
}
