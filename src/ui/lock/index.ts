export { AppLockGate, useIsCovered } from './app-lock-gate';
export { AppLockRow } from './app-lock-row';
