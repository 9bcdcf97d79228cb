import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, makeStyles, radius, space, Text, Touchable, useColors } from '@/ui/design';
import { openTab, TABS, type TabPath } from './tabs';

interface TabBarProps {
  current: TabPath;
  /** Stands at the side of a wide screen, and not below a narrow one. */
  rail?: boolean;
}

/** The pad's binding, which holds the three tabs. */
export function TabBar({ current, rail }: TabBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const clearance = rail
    ? { paddingTop: insets.top + space.sm, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={[styles.binding, clearance]}>
      <View role="tablist" style={rail ? styles.rail : styles.bar}>
        {TABS.map(({ path, label, icon }) => {
          const isCurrent = path === current;
          const color = isCurrent ? 'onBinding' : 'onBindingSoft';
          return (
            <Touchable
              key={path}
              role="tab"
              aria-selected={isCurrent}
              feedback="fade"
              onPress={() => openTab(path)}
              style={[styles.tab, !rail && styles.stretched]}
            >
              <View style={[styles.icon, isCurrent && { backgroundColor: colors.bindingHover }]}>
                <Icon icon={icon} color={color} size={22} />
              </View>
              <Text color={color} maxFontSizeMultiplier={1.25} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  binding: { backgroundColor: colors.binding },
  rail: { minWidth: 76, gap: space.sm },
  bar: { flexDirection: 'row' },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radius.control },
  stretched: { flex: 1 },
  icon: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.control },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
}));
