// On a desktop, the system's own screen lock guards the window.
export { Fragment as AppLockGate } from 'react';
export const useIsCovered = (): boolean => false;
export const AppLockRow = () => null;
