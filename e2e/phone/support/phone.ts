import { act, configure, render, userEvent } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { getRouteInfoFromState } from 'expo-router/build/global-state/getRouteInfoFromState';
import { navigationRef } from 'expo-router/build/global-state/navigationRef';
import { createElement } from 'react';
import { AppState } from 'react-native';
import { calendar } from '../stand-ins/calendar';
import { isIos } from '../stand-ins/native';
import {
  deliverDue,
  nextAlarm,
  notifications,
  responseTo,
  sendResponse,
} from '../stand-ins/notifications';
import { dialogs, setAppState } from '../stand-ins/screen';
import { runTask, tasks } from '../stand-ins/tasks';
import { app, endApp, nextTurn } from './process';

configure({ asyncUtilTimeout: 5000 });

export const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

/** Loads the bundle as the system does, for the screens or for a background task. */
const loadBundle = () => require('@/start');

/** Lets work finish that needs no time to pass. */
export async function settle() {
  for (let round = 0; round < 5; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Awaits the app's work while its short timers run, since the clock stands still otherwise. */
export async function finish(work) {
  let isDone = false;
  const done = () => (isDone = true);
  work.then(done, done);
  await act(async () => {
    for (await nextTurn(); !isDone; await nextTurn()) await jest.advanceTimersByTimeAsync(1);
  });
  await settle();
  return work;
}

function openCore() {
  loadBundle();
  return require('@/phone/core').openCore();
}

/** The core's API, to arrange and inspect a library. It works before a launch too. */
export const api = new Proxy(
  {},
  { get: (_, name) => (input) => finish(openCore().then((core) => core.api[name](input))) },
);

export const phone = {
  /** Permissions given and onboarding done, with the app not running. */
  async setUp() {
    calendar.permission.grant();
    notifications.permission.grant();
    notifications.hasExactAlarms = true;
    await api.updateSettings({ onboarded: true });
    await endApp();
  },

  async launch(location = '/') {
    loadBundle();
    setAppState('active');
    // Not renderRouter, which would start the clock anew and drop the timers of a running core.
    const routes = { context: getMockContext('./src/app'), location };
    app.unmount = (await render(createElement(ExpoRoot, routes))).unmount;
    await settle();
  },

  get path() {
    return getRouteInfoFromState(navigationRef.getRootState()).pathname;
  },

  async background() {
    if (isIos) await act(() => setAppState('inactive'));
    await act(() => setAppState('background'));
    await settle();
  },

  async foreground() {
    await act(() => setAppState('active'));
    await settle();
  },

  /** Ends the process without warning, so that only what was already stored survives. */
  forceQuit: endApp,

  async relaunch(url) {
    await endApp();
    await phone.launch(url);
  },

  /** Lets time pass. The system delivers notifications; the app's timers run only while it is open. */
  async wait(duration) {
    const end = Date.now() + duration;
    do {
      const step = Math.max(0, Math.min(end, nextAlarm()) - Date.now());
      if (AppState.currentState === 'active') await act(() => jest.advanceTimersByTimeAsync(step));
      else jest.setSystemTime(Date.now() + step);
      await act(deliverDue);
    } while (Date.now() < end);
    await settle();
  },

  /** Taps a notification, or the button of that title, with the text typed there. */
  async tap(notification, buttonTitle, text) {
    const action = notification.actions.find((each) => each.buttonTitle === buttonTitle);
    if (buttonTitle && !action) throw new Error(`The notification has no "${buttonTitle}" button`);
    const response = responseTo(notification, action, text);

    // Only Android runs code for a button while the app is not in front.
    if (action && !isIos && AppState.currentState !== 'active' && tasks.forNotifications) {
      loadBundle();
      await finish(runTask(tasks.forNotifications, response));
    }
    const opensApp = action?.options?.opensAppToForeground ?? true;
    if (opensApp || app.unmount) await act(() => sendResponse(response));
    if (opensApp) await (app.unmount ? phone.foreground() : phone.launch());
    await settle();
    return response;
  },

  /** The system's periodic wake-up, which starts the app without screens if need be. */
  async runBackgroundTask() {
    loadBundle();
    return finish(runTask(tasks.periodic.name, null));
  },

  /** Presses a button of the alert on top. */
  async answerAlert(text) {
    const button = dialogs.alerts.pop()?.buttons.find((each) => each.text === text);
    if (!button) throw new Error(`No open alert has a "${text}" button`);
    await act(async () => void button.onPress?.());
    await settle();
  },
};
