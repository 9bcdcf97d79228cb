import type { PlannedNotification } from '@/core/reminders/port';

export const APP_NAME = 'Meeting Notes';

const BUTTONS = [
  { choice: 'snooze', label: 'Snooze' },
  { choice: 'nothing-to-note', label: 'Nothing to note' },
] as const;

export type Choice = 'open' | (typeof BUTTONS)[number]['choice'];

export const isReminder = ({ kind }: PlannedNotification) =>
  kind === 'reminder' || kind === 'group';

export const buttonsOf = (notification: PlannedNotification) =>
  isReminder(notification) ? BUTTONS : [];

export type OnChoice = (notification: PlannedNotification, choice: Choice) => void;

/** One system's way of putting notifications on the screen. */
export interface Display {
  isAvailable(): Promise<boolean>;
  show(notification: PlannedNotification): Promise<void>;
  withdraw(id: string): Promise<void>;
}
