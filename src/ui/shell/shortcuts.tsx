import { router, usePathname } from 'expo-router';
import { View } from 'react-native';
import { create } from 'zustand';
import { useAddMeeting } from '@/ui/add-meeting/use-add-meeting';
import {
  makeStyles,
  radius,
  Sheet,
  shortcutLabel,
  space,
  Text,
  useIsWide,
  useShortcut,
} from '@/ui/design';
import { requestSearchFocus } from '@/ui/home/search-state';
import { KEYS, LISTED_KEYS } from './keys';
import { openTab, useCurrentTab } from './tabs';

const useList = create(() => ({ isOpen: false }));

export const showShortcuts = (): void => useList.setState({ isOpen: true });

/** The shortcuts that work on every screen, and the list of them all. */
export function Shortcuts() {
  const styles = useStyles();
  const { isOpen } = useList();
  const isWide = useIsWide();
  const isBesideList = useCurrentTab() === '/' && isWide;
  const isOnHome = usePathname() === '/';

  useShortcut(KEYS.search, () => {
    if (!isOnHome && !isBesideList) openTab('/');
    requestSearchFocus();
  });
  useShortcut(KEYS.addMeeting, useAddMeeting());
  useShortcut(KEYS.catchUp, () => router.navigate('/catch-up'));
  useShortcut(KEYS.meetings, () => openTab('/'));
  useShortcut(KEYS.todos, () => openTab('/todos'));
  useShortcut(KEYS.settings, () => openTab('/settings'));
  useShortcut(KEYS.list, showShortcuts);

  return (
    <Sheet
      title="Keyboard shortcuts"
      visible={isOpen}
      onClose={() => useList.setState({ isOpen: false })}
    >
      <View role="list" tabIndex={0} style={styles.list}>
        {LISTED_KEYS.map(([label, keys]) => (
          <View key={label} role="listitem" style={styles.line}>
            <Text style={styles.label}>{label}</Text>
            {keys.map((key) => (
              <Text key={key} variant="detail" style={styles.key}>
                {shortcutLabel(key)}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <Text variant="detail" color="inkSoft">
        A key by itself works whenever you are not typing.
      </Text>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  key: {
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 2,
    textAlign: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
}));
