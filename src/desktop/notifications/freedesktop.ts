import { once, type EventEmitter } from 'node:events';
import { Message, sessionBus, type MessageBus } from '@jellybrick/dbus-next';
import type { PlannedNotification } from '@/core/reminders/port';
import { ICON } from '../build';
import { APP_NAME, buttonsOf, isReminder, type Display, type OnChoice } from './display';

const NAME = 'org.freedesktop.Notifications';
const SERVICE = { destination: NAME, interface: NAME, path: '/org/freedesktop/Notifications' };
const ADD_MATCH = {
  destination: 'org.freedesktop.DBus',
  interface: 'org.freedesktop.DBus',
  path: '/org/freedesktop/DBus',
  member: 'AddMatch',
  signature: 's',
};
const SIGNALS = [
  `type='signal',sender='${NAME}',interface='${NAME}'`,
  `type='signal',sender='org.freedesktop.DBus',member='NameOwnerChanged',arg0='${NAME}'`,
];
const ANSWER_WITHIN_MS = 10_000;
const UNTIL_DISMISSED = 0;
const USUAL_TIME = -1;

/** Some servers show `&#39;` as it stands, so only what markup needs is escaped. */
const escapeMarkup = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

/** Linux notifications, over the session's D-Bus. */
export function createFreedesktopDisplay(onChoice: OnChoice, onServiceChange: () => void): Display {
  /** Numbers start again with each server, so the server is part of what names one. */
  const shown = new Set<{ server?: string; number: number; notification: PlannedNotification }>();
  let connection: MessageBus | null = null;

  function hear({ interface: name, member, sender, body: [number, key] }: Message) {
    // At login this process may be up before the desktop's notification service is.
    if (member === 'NameOwnerChanged') onServiceChange();
    if (name !== NAME) return;
    for (const entry of shown) {
      if (entry.server !== sender || entry.number !== number) continue;
      if (member === 'NotificationClosed') shown.delete(entry);
      if (member !== 'ActionInvoked') continue;
      const button = buttonsOf(entry.notification).find(({ choice }) => choice === key);
      onChoice(entry.notification, button?.choice ?? 'open');
    }
  }

  function connect(): MessageBus {
    const bus = sessionBus();
    bus.on('message', hear);
    (bus as EventEmitter).on('error', () => {
      if (connection === bus) connection = null;
      bus.disconnect();
    });
    for (const rule of SIGNALS) {
      bus.call(new Message({ ...ADD_MATCH, body: [rule] })).catch(() => undefined);
    }
    return bus;
  }

  async function call(member: string, signature = '', body: unknown[] = []) {
    const bus = (connection ??= connect());
    const done = new AbortController();
    const signal = AbortSignal.any([done.signal, AbortSignal.timeout(ANSWER_WITHIN_MS)]);
    // The library leaves a call pending for ever when the bus fails.
    const failure = once(bus, 'error', { signal }).then(([error]) => Promise.reject(error));
    const reply = bus.call(new Message({ ...SERVICE, member, signature, body }));
    return Promise.race([reply, failure]).finally(() => done.abort());
  }

  const capabilities = async () => (await call('GetCapabilities'))?.body[0] as string[];

  return {
    isAvailable: () => capabilities().then(Boolean, () => false),

    async show(notification) {
      const { title, body } = notification;
      const readsMarkup = (await capabilities()).includes('body-markup');
      const buttons = buttonsOf(notification).flatMap(({ choice, label }) => [choice, label]);
      const reply = await call('Notify', 'susssasa{sv}i', [
        APP_NAME,
        0,
        ICON,
        title,
        readsMarkup ? escapeMarkup(body) : body,
        ['default', 'Open', ...buttons],
        {},
        // A meeting that runs over must not cost its reminder.
        isReminder(notification) ? UNTIL_DISMISSED : USUAL_TIME,
      ]);
      shown.add({ server: reply?.sender, number: Number(reply?.body[0]), notification });
    },

    async withdraw(id) {
      for (const entry of shown) {
        if (entry.notification.id !== id) continue;
        shown.delete(entry);
        // Addressed to the server that showed it: its successor may have reused the number.
        const close = { member: 'CloseNotification', signature: 'u', body: [entry.number] };
        const message = new Message({ ...SERVICE, destination: entry.server, ...close });
        connection?.call(message).catch(() => undefined);
      }
    },
  };
}
