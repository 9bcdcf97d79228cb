import * as v from 'valibot';

const wholeNumber = (name: string, min: number, max: number) => {
  const message = `${name} must be a whole number from ${min} to ${max}.`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};
const onOrOff = (name: string) => v.boolean(`${name} must be true or false.`);

export const MAX_REMINDER_DELAY_MIN = 60;

/** The settings that users set directly. */
export const SettingsInput = v.strictObject(
  {
    reminderDelayMin: wholeNumber('reminderDelayMin', 0, MAX_REMINDER_DELAY_MIN),
    skipWeekends: onOrOff('skipWeekends'),
    skipSolo: onOrOff('skipSolo'),
    holdUntilGap: onOrOff('holdUntilGap'),
    briefBeforeMeetings: onOrOff('briefBeforeMeetings'),
    morningReminder: onOrOff('morningReminder'),
    morningReminderHour: wholeNumber('morningReminderHour', 0, 23),
    hideTitles: onOrOff('hideTitles'),
    appLock: onOrOff('appLock'),
    onboarded: onOrOff('onboarded'),
  },
  ({ received }) => `${received} is not a setting that can be changed.`,
);

export type Settings = v.InferOutput<typeof SettingsInput>;

/** These follow the user to each synced device. */
export const SHARED_DEFAULTS = {
  reminderDelayMin: 2,
  skipWeekends: false,
  skipSolo: false,
  holdUntilGap: false,
  briefBeforeMeetings: false,
  morningReminder: false,
  morningReminderHour: 8,
};

export const DEVICE_DEFAULTS = { hideTitles: false, appLock: false, onboarded: false };
