import { Tabs } from 'expo-router/js-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/ui/design';
import { useIsOnboarding } from '@/ui/onboarding/use-is-onboarding';
import { useResendUnsaved } from '@/ui/note/use-resend-unsaved';
import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export function TabsLayout() {
  useResendUnsaved();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasBar = !useIsOnboarding() && !isWide;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        // The bar already keeps the screens clear of the home indicator.
        <SafeAreaInsetsContext value={hasBar ? { ...insets, bottom: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      )}
      tabBar={({ state }) => hasBar && <TabBar current={TABS[state.index]?.path ?? '/'} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="todos" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
