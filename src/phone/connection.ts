import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import type { Connection, ConnectionEvent } from '@/core/connection';
import type { Core } from '@/core/core';
import { createEmitter } from '@/core/events';
import { MINUTE } from '@/core/time';
import { fileUri, stage } from './files';
import { respond } from './notifications/responses';
import { inBackground } from './report-error';

/** The system does not announce calendar changes, and a tablet can stay open all day. */
const REFRESH_WHILE_OPEN = 5 * MINUTE;

function keepFresh(core: Core) {
  const refreshIfOpen = () => {
    if (AppState.currentState === 'active') inBackground('Refreshing', core.api.refreshCalendars());
  };
  AppState.addEventListener('change', refreshIfOpen);
  setInterval(refreshIfOpen, REFRESH_WHILE_OPEN);
  // Each delivery makes room for one more in the system's short list.
  Notifications.addNotificationReceivedListener(() =>
    inBackground('Planning reminders', core.reconcileReminders()),
  );
}

export function openConnection(core: Core): Connection {
  const events = createEmitter<ConnectionEvent>();
  core.subscribe(events.emit);

  let listeners = 0;
  let waitingPath: string | null = null;
  function navigate(path: string | null) {
    if (path === null) return;
    waitingPath = listeners === 0 ? path : null;
    events.emit({ type: 'navigate', path });
  }

  const onResponse = (response: Notifications.NotificationResponse) =>
    inBackground('Answering a notification', respond(core.api, response).then(navigate));
  Notifications.addNotificationResponseReceivedListener(onResponse);
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) onResponse(launchedBy);

  keepFresh(core);
  inBackground('Starting', core.start());

  return {
    api: core.api,
    stage,
    fileUri,
    subscribe(listener) {
      const unsubscribe = events.subscribe(listener);
      listeners += 1;
      navigate(waitingPath);
      return () => {
        listeners -= 1;
        unsubscribe();
      };
    },
  };
}
