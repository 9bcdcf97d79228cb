import { deviceValue } from '../db/device-value';

/** Whether this device syncs. Set by sync itself, and off until the user sets that up. */
export const syncEnabled = deviceValue('syncEnabled', false, 'sync');
