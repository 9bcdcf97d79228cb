import { useSettings } from '@/ui/client';
import { Row, Screen, Section, shortcutLabel, SwitchRow } from '@/ui/design';
import { AppLockRow } from '@/ui/lock';
import { StartAtLoginRow } from '@/ui/login-item/start-at-login-row';
import { showShortcuts } from '@/ui/shell/shortcuts';
import { DeleteAllRow } from './delete-all-row';
import { ReminderSections } from './reminder-sections';
import { SubscriptionSection } from './subscription-section';

export function SettingsScreen() {
  const [settings, change] = useSettings();
  if (!settings) return <Screen title="Settings">{null}</Screen>;
  return (
    <Screen title="Settings">
      <ReminderSections settings={settings} change={change} />
      <Section title="This device">
        <StartAtLoginRow />
        <SwitchRow
          label="Hide titles in notifications"
          value={settings.hideTitles}
          onChange={(hideTitles) => change({ hideTitles })}
        />
        <AppLockRow />
        {!!shortcutLabel('?') && <Row label="Keyboard shortcuts" onPress={showShortcuts} />}
      </Section>
      <SubscriptionSection />
      <Section footer="Meeting Notes has no account, no tracking and no server. Your notes stay on this device.">
        <DeleteAllRow />
      </Section>
    </Screen>
  );
}
