import { AppState } from 'react-native';
import { isIos, onProcessEnd, perTest, standIn, systemPermission } from './native';

const IOS_LIMIT = 64;
/** Android may take up to an hour. */
export const INEXACT_DELAY = 20 * 60_000;

const RECEIVED = 'onDidReceiveNotification';
const RESPONSE = 'onDidReceiveNotificationResponse';

/** Each notification is `{ id, title, body, fireAt, channelId, actions }`. */
export const notifications = perTest(() => ({
  permission: systemPermission(),
  /** Android 14 and later start without. */
  hasExactAlarms: isIos,
  channels: new Map(),
  categories: new Map(),
  /** Soonest first. On Android, one whose alarm was erased has `ringsAt: Infinity`. */
  scheduled: [],
  /** On screen now. */
  shown: [],
  /** Everything that was ever shown. */
  delivered: [],
}));

const without = (list, id) => list.filter((notification) => notification.id !== id);

function requestOf({ id, title, body, data, fireAt, channelId, scheduledAt }) {
  return isIos
    ? {
        identifier: id,
        content: { title, body, data },
        trigger: { type: 'timeInterval', seconds: (fireAt - scheduledAt) / 1000 },
      }
    : {
        identifier: id,
        content: { title, body, dataString: JSON.stringify(data) },
        trigger: { type: 'date', value: fireAt, channelId },
      };
}

const recordOf = (notification) => ({
  request: requestOf(notification),
  date: notification.shownAt,
});

function present(scheduled) {
  const isMuted = notifications.channels.get(scheduled.channelId)?.importance === 2;
  if (!notifications.permission.isGranted || isMuted) return;
  const actions = notifications.categories.get(scheduled.category) ?? [];
  const notification = { ...scheduled, actions, shownAt: Date.now() };
  notifications.shown = [...without(notifications.shown, notification.id), notification];
  notifications.delivered.push(notification);
  if (AppState.currentState === 'active') emitter.emit(RECEIVED, recordOf(notification));
}

export const nextAlarm = () => Math.min(...notifications.scheduled.map(({ ringsAt }) => ringsAt));

export function deliverDue() {
  for (const due of notifications.scheduled.filter(({ ringsAt }) => ringsAt <= Date.now())) {
    notifications.scheduled = without(notifications.scheduled, due.id);
    present(due);
  }
}

/** Android's "Force stop" erases the alarms and leaves the library's list of them. */
export function eraseAlarms() {
  if (!isIos) for (const notification of notifications.scheduled) notification.ringsAt = Infinity;
}

let lastResponse = null;
const emitter = standIn('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
});

/** The system's report of a tap, or of a button if `action` is given. */
export function responseTo(notification, action, userText) {
  // Android leaves the notification on screen after a button.
  if (isIos || !action) notifications.shown = without(notifications.shown, notification.id);
  const actionIdentifier = action?.identifier ?? 'expo.modules.notifications.actions.DEFAULT';
  return { actionIdentifier, notification: recordOf(notification), userText };
}

export function sendResponse(response) {
  lastResponse = response;
  emitter.emit(RESPONSE, response);
}

onProcessEnd(() => {
  lastResponse = null;
  [RECEIVED, RESPONSE].forEach((event) => emitter.removeAllListeners(event));
});

standIn('ExpoNotificationScheduler', {
  getAllScheduledNotificationsAsync: async () => notifications.scheduled.map(requestOf),
  async cancelScheduledNotificationAsync(id) {
    notifications.scheduled = without(notifications.scheduled, id);
  },
  async scheduleNotificationAsync(id, { title, body, data, categoryIdentifier }, trigger) {
    if (isIos && !notifications.permission.isGranted) throw new Error('Source is not authorized');
    const request = {
      id,
      title,
      body,
      data,
      category: categoryIdentifier,
      channelId: trigger?.channelId,
      scheduledAt: Date.now(),
    };
    if (trigger?.type !== 'date') return present({ ...request, fireAt: Date.now() });

    const fireAt = isIos ? Math.floor(trigger.timestamp / 1000) * 1000 : trigger.timestamp;
    if (isIos && fireAt <= Date.now()) throw new Error('time interval must be greater than 0');
    const kept = without(notifications.scheduled, id);
    const isDropped = fireAt < Date.now() || (isIos && kept.length >= IOS_LIMIT);
    const ringsAt = fireAt + (notifications.hasExactAlarms ? 0 : INEXACT_DELAY);
    if (!isDropped) kept.push({ ...request, fireAt, ringsAt });
    notifications.scheduled = kept.sort((a, b) => a.fireAt - b.fireAt);
    return id;
  },
});

standIn('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: async () => notifications.shown.map(recordOf),
  async dismissNotificationAsync(id) {
    notifications.shown = without(notifications.shown, id);
  },
});

function permissionResponse() {
  const response = notifications.permission.response();
  // Android says "denied" even before it has asked.
  return isIos || response.granted ? response : { ...response, status: 'denied' };
}

const exactAlarms = () => ({ granted: notifications.hasExactAlarms });

standIn('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => permissionResponse(),
  async requestPermissionsAsync() {
    if (isIos || notifications.channels.size > 0) notifications.permission.ask();
    return permissionResponse();
  },
  getExactAlarmPermissionsAsync: async () => exactAlarms(),
  async requestExactAlarmPermissionsAsync() {
    notifications.hasExactAlarms = true;
    return exactAlarms();
  },
});

standIn('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: async (id) => notifications.channels.get(id) ?? null,
  async setNotificationChannelAsync(id, channel) {
    // Once a channel exists, its importance is the user's.
    if (!notifications.channels.has(id)) notifications.channels.set(id, channel);
  },
});

standIn('ExpoNotificationCategoriesModule', {
  setNotificationCategoryAsync: async (id, actions) =>
    void notifications.categories.set(id, actions),
});

standIn('ExpoNotificationsHandlerModule', {});
standIn('ExpoNotificationChannelGroupManager', {});
standIn('ExpoBadgeModule', {});
standIn('ExpoPushTokenManager', {});
standIn('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });
