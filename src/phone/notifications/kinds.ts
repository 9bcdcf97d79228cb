import {
  AndroidImportance,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  type NotificationAction,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { PlannedNotification } from '@/core/reminders/port';

export const REPLY = 'reply';
export const SNOOZE = 'snooze';
export const NOTHING_TO_NOTE = 'nothing';

/** Android users switch each channel on and off by itself. */
export const CHANNEL_OF: Record<PlannedNotification['kind'], string> = {
  reminder: 'reminders',
  group: 'reminders',
  brief: 'briefs',
  due: 'due',
};

const CHANNELS = [
  { id: CHANNEL_OF.reminder, name: 'After meetings', importance: AndroidImportance.HIGH },
  { id: CHANNEL_OF.brief, name: 'Before meetings', importance: AndroidImportance.DEFAULT },
  { id: CHANNEL_OF.due, name: 'To-dos due', importance: AndroidImportance.DEFAULT },
];

// An action that does not open a killed app reaches its code only on Android, through a task.
const quietly = { opensAppToForeground: Platform.OS !== 'android' };

const buttons: NotificationAction[] = [
  { identifier: SNOOZE, buttonTitle: 'Snooze', options: quietly },
  { identifier: NOTHING_TO_NOTE, buttonTitle: 'Nothing to note', options: quietly },
];

const reply: NotificationAction = {
  identifier: REPLY,
  buttonTitle: 'Add note',
  textInput: { submitButtonTitle: 'Save', placeholder: 'What was decided?' },
  // Typed text is never left to background work, which the system may cut short.
  options: { opensAppToForeground: true },
};

/** Tells the system about the channels, and the buttons of each kind of notification. */
export async function registerKinds(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const { id, ...channel } of CHANNELS) await setNotificationChannelAsync(id, channel);
  }
  await setNotificationCategoryAsync('reminder', [reply, ...buttons]);
  await setNotificationCategoryAsync('group', buttons);
}
