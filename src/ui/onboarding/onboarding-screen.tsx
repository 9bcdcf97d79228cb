import { useState } from 'react';
import { useApiQuery, useSettings } from '@/ui/client';
import { CalendarStep } from './calendar-step';
import { PermissionsStep } from './permissions-step';
import { WelcomeStep } from './welcome-step';

export function OnboardingScreen() {
  const [, change] = useSettings();
  const [isWelcomed, setIsWelcomed] = useState(false);
  const status = useApiQuery('getStatus').data;

  if (!isWelcomed || !status) return <WelcomeStep onNext={() => setIsWelcomed(true)} />;
  const Step = status.canAddCalendars ? CalendarStep : PermissionsStep;
  return <Step onBack={() => setIsWelcomed(false)} onDone={() => change({ onboarded: true })} />;
}
