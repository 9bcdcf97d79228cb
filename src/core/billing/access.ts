import { deviceValue } from '../db/device-value';
import { AppError } from '../errors';
import type { Store } from '../store';
import { DAY, type Instant } from '../time';
import type { Entitlement } from './service';

export const TRIAL_DAYS = 7;

const trialStart = deviceValue<Instant | null>('trialStartAt', null, 'settings');
export const entitlement = deviceValue<Entitlement>(
  'entitlement',
  { active: false, expiresAt: null },
  'settings',
);

export const KEPT_AFTER_ERASING = [trialStart.key, entitlement.key];

export function startTrialOnce(store: Store): void {
  if (trialStart.read(store) === null) trialStart.write(store, store.now());
}

export function readAccess(store: Store, at: Instant = store.now()) {
  const trialStartAt = trialStart.read(store) ?? at;
  const trialEndAt = trialStartAt + TRIAL_DAYS * DAY;
  const { active, expiresAt } = entitlement.read(store);
  return {
    trialStartAt,
    trialEndAt,
    entitlementActive: active,
    entitlementExpiresAt: expiresAt,
    canWrite: active || at < trialEndAt,
  };
}

export type Access = ReturnType<typeof readAccess>;

/** Guards creating and editing. Text that was typed in time passes with the time of typing. */
export function requireWriteAccess(store: Store, at?: Instant): void {
  if (readAccess(store, at).canWrite) return;
  throw new AppError(
    'trial-ended',
    'Your free trial has ended. Subscribe in the app to keep writing; reading and searching stay free.',
  );
}
