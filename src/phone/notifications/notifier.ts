import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Permission } from '@/core/ports';
import type { Notifier, NotifierStatus, PlannedNotification } from '@/core/reminders/port';
import { DAY, SECOND } from '@/core/time';
import { once } from '../once';
import { permissionOf } from '../permission';
import { CHANNEL_OF, registerKinds } from './kinds';
import { contentOf, payloadOf } from './payload';

/** A time that has passed by the time the system reads it is refused (iOS) or dropped (Android). */
const SHORTEST_WAIT = 2 * SECOND;

const isAndroid = Platform.OS === 'android';

async function permission(): Promise<Permission> {
  const channel =
    isAndroid && (await Notifications.getNotificationChannelAsync(CHANNEL_OF.reminder));
  if (channel && channel.importance === Notifications.AndroidImportance.NONE) return 'denied';
  return permissionOf(await Notifications.getPermissionsAsync());
}

const status = async (): Promise<NotifierStatus> => ({
  permission: await permission(),
  isExact: (await Notifications.getExactAlarmPermissionsAsync()).granted,
});

/** Android runs an alarm late when it is inexact or the phone dozes. After a day, it is dead. */
function isRunningLate({ content }: Notifications.NotificationRequest): boolean {
  const lateBy = Date.now() - (payloadOf(content)?.fireAt ?? 0);
  return lateBy >= 0 && lateBy < DAY;
}

async function arm(planned: PlannedNotification) {
  const fireAt = Math.max(planned.fireAt, Date.now() + SHORTEST_WAIT);
  await Notifications.scheduleNotificationAsync({
    identifier: planned.id,
    content: contentOf(planned),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS drops the fraction, and would fire before the core counts the reminder as sent.
      date: Math.ceil(fireAt / SECOND) * SECOND,
      channelId: CHANNEL_OF[planned.kind],
    },
  });
}

export function createNotifier(): Notifier {
  // Android's list of scheduled notifications outlives its alarms, which a force stop or a change
  // of permission erases. So only what this run has set, under the same permissions, is trusted.
  const armed = new Map<string, string>();

  const registered = once(registerKinds);

  async function cancel(id: string) {
    armed.delete(id);
    await Notifications.cancelScheduledNotificationAsync(id);
  }

  return {
    systemDelivers: true,
    status,

    async request(what) {
      // Android shows its prompt only once a channel exists.
      await registered();
      if (what === 'exact-alarms') await Notifications.requestExactAlarmPermissionsAsync();
      else
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        });
    },

    async schedule(wanted) {
      await registered();
      const wantedIds = new Set(wanted.map(({ id }) => id));
      // Cancelling comes first: past 64 requests, iOS drops some without a word.
      for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!wantedIds.has(request.identifier) && !isRunningLate(request)) {
          await cancel(request.identifier);
        }
      }
      for (const id of armed.keys()) if (!wantedIds.has(id)) armed.delete(id);

      const current = await status();
      // iOS refuses requests without permission. Android keeps them for when it is given.
      if (current.permission !== 'granted' && !isAndroid) return;
      for (const planned of wanted) {
        const version = JSON.stringify([planned, current]);
        if (armed.get(planned.id) === version) continue;
        await arm(planned);
        armed.set(planned.id, version);
      }
    },

    async show(planned) {
      await registered();
      await Notifications.scheduleNotificationAsync({
        identifier: planned.id,
        content: contentOf(planned),
        trigger: isAndroid ? { channelId: CHANNEL_OF[planned.kind] } : null,
      });
    },

    async withdraw(ids) {
      for (const id of ids) {
        // The core counts an alarm that is running late as shown.
        await cancel(id);
        await Notifications.dismissNotificationAsync(id);
      }
    },
  };
}
