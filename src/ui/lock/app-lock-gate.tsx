import { requireOptionalNativeModule } from 'expo';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { showFailure, useApiQuery } from '@/ui/client';
import { Cover } from './cover';
import { followAppState, unlock, useLockState } from './lock-state';

/** Android only: see modules/app-switcher. */
const appSwitcher = requireOptionalNativeModule<{ setHidden(hidden: boolean): Promise<void> }>(
  'AppSwitcher',
);

const CoveredContext = createContext(false);

/** True while the lock hides the screens. A link waits for it, so that its note gets the cursor. */
export const useIsCovered = (): boolean => use(CoveredContext);

const askToUnlock = () => void unlock().catch(showFailure);

/** Once shown, its children stay mounted behind the lock, so that nothing typed is lost. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { data: settings, isError } = useApiQuery('getSettings', undefined, {
    topics: ['settings'],
  });
  const { isInFront, isUnlocked, hasAsked } = useLockState();
  const isOn = settings?.appLock ?? isError;
  const isLocked = isOn && !isUnlocked;
  const isCovered = isLocked || (isOn && !isInFront);

  const [wasOpen, setWasOpen] = useState(false);
  if (!wasOpen && (settings || isError) && !isCovered) setWasOpen(true);

  useEffect(() => {
    followAppState();
    const subscription = AppState.addEventListener('change', followAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isInFront) appSwitcher?.setHidden(isOn).catch(showFailure);
  }, [isOn, isInFront]);

  useEffect(() => {
    if (isLocked && isInFront && !hasAsked) askToUnlock();
  }, [isLocked, isInFront, hasAsked]);

  return (
    <CoveredContext value={isCovered}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={{ flex: 1, opacity: isLocked ? 0 : 1 }}
      >
        {wasOpen && children}
      </View>
      {isCovered && <Cover onUnlock={isLocked ? askToUnlock : undefined} />}
    </CoveredContext>
  );
}
