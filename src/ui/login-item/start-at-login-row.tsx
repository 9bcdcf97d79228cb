import { useAction, useApi, useApiQuery } from '@/ui/client';
import { SwitchRow } from '@/ui/design';

/** Shows nothing on a phone. */
export function StartAtLoginRow() {
  const api = useApi();
  const { data: isOn } = useApiQuery('getStartAtLogin', undefined, { topics: ['settings'] });
  const change = useAction((enabled: boolean) => api.setStartAtLogin({ enabled }));
  if (typeof isOn !== 'boolean') return null;
  return (
    <SwitchRow
      label="Start at login"
      detail="Keeps reminders coming after a restart, and adds Meeting Notes to your apps"
      value={isOn}
      onChange={(enabled) => void change.run(enabled)}
    />
  );
}
