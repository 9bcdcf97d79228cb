import { AppError } from '@/core/errors';
import { useAction, useSettings } from '@/ui/client';
import { SwitchRow } from '@/ui/design';
import { hasScreenLock, unlock } from './lock-state';

export function AppLockRow() {
  const [settings, change] = useSettings();
  const toggle = useAction(async (appLock: boolean) => {
    if (appLock && !(await hasScreenLock())) {
      throw new AppError(
        'unavailable',
        'Set a passcode in this device’s settings first. The app lock uses it.',
      );
    }
    if (await unlock()) change({ appLock });
  });
  return (
    <SwitchRow
      label="App lock"
      detail="Ask for your face, fingerprint or passcode after a minute away"
      value={settings?.appLock ?? false}
      onChange={(value) => void toggle.run(value)}
    />
  );
}
