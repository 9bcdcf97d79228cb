import { useIsWide } from '@/ui/design';
import { HomeScreen } from '@/ui/home/home-screen';
import { OnboardingScreen } from '@/ui/onboarding/onboarding-screen';
import { useIsOnboarding } from '@/ui/onboarding/use-is-onboarding';
import { TodosScreen } from '@/ui/todos/todos-screen';
import { BlankPage } from './blank-page';

// On a wide screen these two lists stand in their own pane, and their routes are the page beside it.

export function MeetingsRoute() {
  const isWide = useIsWide();
  const isOnboarding = useIsOnboarding();
  if (isOnboarding === undefined) return null;
  if (isOnboarding) return <OnboardingScreen />;
  return isWide ? <BlankPage message="Choose a meeting to see its notes." /> : <HomeScreen />;
}

export function TodosRoute() {
  const isWide = useIsWide();
  return isWide ? <BlankPage message="Choose a to-do to open its meeting." /> : <TodosScreen />;
}
