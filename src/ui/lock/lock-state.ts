import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { MINUTE, type Instant } from '@/core/time';

/** Long enough to pick a file or copy a line from another app. */
const LOCK_AFTER = MINUTE;

export const useLockState = create(() => ({
  isInFront: AppState.currentState === 'active',
  isUnlocked: false,
  /** The prompt comes by itself once for each return to the app, and after that on request. */
  hasAsked: false,
}));

let isAsking = false;
let left: { at: Instant; whileAsking: boolean } | null = null;

export function followAppState(): void {
  const state = AppState.currentState;
  if (state === 'background') left ??= { at: Date.now(), whileAsking: isAsking };
  if (state === 'active' && left) {
    const away = Date.now() - left.at;
    // Setting the clock back must not pass for a short absence.
    if (away < 0 || away >= LOCK_AFTER) useLockState.setState({ isUnlocked: false });
    // Android's passcode page counts as leaving, and cancelling it must not bring it back.
    if (!left.whileAsking) useLockState.setState({ hasAsked: false });
    left = null;
  }
  useLockState.setState({ isInFront: state === 'active' });
}

export const hasScreenLock = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Asks for the owner's face, finger or passcode. A device that has none of them opens. */
export async function unlock(): Promise<boolean> {
  if (isAsking) return false;
  isAsking = true;
  useLockState.setState({ hasAsked: true });
  try {
    const isOwner =
      !(await hasScreenLock()) ||
      (await authenticateAsync({ promptMessage: 'Unlock Meeting Notes' })).success;
    if (isOwner) {
      if (left) left.at = Date.now();
      useLockState.setState({ isUnlocked: true });
    }
    return isOwner;
  } finally {
    isAsking = false;
  }
}
