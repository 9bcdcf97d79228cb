import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { openCore } from './core';
import { NOTHING_TO_NOTE, SNOOZE } from './notifications/kinds';
import { respond } from './notifications/responses';
import { reportError } from './report-error';

const REFRESH = 'refresh-calendars';
const BUTTONS = 'notification-buttons';

/** The shortest that either system allows. */
const REFRESH_MINUTES = 15;

// The system starts these without any screen, so they are defined as the bundle loads.
defineTask(REFRESH, async () => {
  try {
    const core = await openCore();
    await core.api.refreshCalendars();
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    reportError('Refreshing in the background', error);
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

defineTask<Notifications.NotificationTaskPayload>(BUTTONS, async ({ data }) => {
  // A reply comes here too, but it opens the app, whose screens then handle it.
  if (!('actionIdentifier' in data) || ![SNOOZE, NOTHING_TO_NOTE].includes(data.actionIdentifier))
    return;
  const core = await openCore();
  await respond(core.api, data);
  // The system may stop the app once this returns.
  await core.reconcileReminders();
});

export async function registerTasks(): Promise<void> {
  await BackgroundTask.registerTaskAsync(REFRESH, { minimumInterval: REFRESH_MINUTES });
  if (Platform.OS === 'android') await Notifications.registerTaskAsync(BUTTONS);
}
