import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { attempt, useAction, useApi } from '@/ui/client';
import { Button } from '@/ui/design';
import { PadList } from '@/ui/design/pad-list';
import { StepPage, type StepProps } from './step';

const NEEDS = [
  {
    icon: CalendarDays,
    title: 'Calendar',
    text: 'To know when your meetings end. It is only read, and never changed.',
  },
  { icon: Bell, title: 'Notifications', text: 'To remind you after each meeting.' },
];

/** A phone's second step. A refusal still leads on, to Home and its banners. */
export function PermissionsStep({ onBack, onDone }: StepProps) {
  const api = useApi();
  const ask = useAction(async () => {
    const calendar = await attempt(() => api.requestCalendarPermission());
    await attempt(() => api.requestNotifications({ what: 'permission' }));
    onDone();
    if (calendar === 'granted') router.push('/calendars?onboarding=1');
  });
  return (
    <StepPage
      title="Two permissions"
      lead="Your device will ask for each. Without them you can still add meetings yourself."
      back={onBack}
      actions={<Button variant="primary" label="Continue" busy={ask.busy} onPress={ask.run} />}
    >
      <PadList items={NEEDS} />
    </StepPage>
  );
}
