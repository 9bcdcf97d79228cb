import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useColors, useIsDark, useIsWide } from '@/ui/design';
import { HomeScreen } from '@/ui/home/home-screen';
import { useIsOnboarding, useLinkEndsOnboarding } from '@/ui/onboarding/use-is-onboarding';
import { TodosScreen } from '@/ui/todos/todos-screen';
import { ConnectionBanner } from './connection-banner';
import { useFollowLinks } from './links';
import { Shortcuts } from './shortcuts';
import { TabBar } from './tab-bar';
import { useCurrentTab } from './tabs';

/**
 * On a wide screen the rail and the list stand beside the stack of screens. The stack keeps its
 * place in the tree, so turning a tablet or resizing the window leaves an open entry as it is.
 */
export function Panes() {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isWide = useIsWide();
  const tab = useCurrentTab();
  const hasRail = useIsOnboarding() === false && isWide;
  const theme = useIsDark() ? DarkTheme : DefaultTheme;
  useFollowLinks();
  useLinkEndsOnboarding();

  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: colors.desk } }}>
      <ConnectionBanner />
      <View style={[styles.panes, { paddingRight: insets.right }]}>
        {hasRail ? <TabBar rail current={tab} /> : <View style={{ width: insets.left }} />}
        {hasRail && tab !== '/settings' && (
          <View
            role="region"
            aria-label="List"
            style={[styles.list, { width: Math.min(420, Math.max(320, width * 0.32)) }]}
          >
            {tab === '/' ? <HomeScreen /> : <TodosScreen />}
          </View>
        )}
        <View role="main" style={styles.stack}>
          <Stack screenOptions={{ headerShown: false, animation: isWide ? 'none' : 'default' }} />
        </View>
      </View>
      <Shortcuts />
    </ThemeProvider>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { borderRightWidth: 1, borderColor: colors.hairline },
  stack: { flex: 1 },
}));
