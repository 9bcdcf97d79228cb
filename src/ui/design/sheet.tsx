import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Overlay, type OverlayProps } from './overlay';
import { Rise } from './rise';
import { Text } from './text';
import { makeStyles, useIsWide } from './theme';
import { radius, SHADOW, space } from './tokens';

interface SheetProps extends OverlayProps {
  title: string;
  /** Buttons, the main one last. */
  footer?: ReactNode;
  /** False for rows, which bring their own padding. */
  padded?: boolean;
}

/** A sheet on a phone and a dialog on a wide screen. Its children are mounted only while open. */
export function Sheet({ title, footer, padded = true, children, ...overlay }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [Panel] = useState(() => (isWide || Platform.OS === 'web' ? View : Rise));
  return (
    <Overlay
      {...overlay}
      label={title}
      dim
      style={[isWide ? styles.centre : styles.bottom, { paddingTop: insets.top + space.xl }]}
    >
      <Panel style={[styles.panel, isWide ? styles.dialog : { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text variant="heading" aria-level={2} numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" color="inkSoft" onPress={overlay.onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={[styles.content, padded && styles.padded]}
        >
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Panel>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: SHADOW,
  },
  dialog: { width: 480, marginBottom: space.xl, borderRadius: radius.sheet },
  header: { flexDirection: 'row', alignItems: 'flex-start', padding: space.sm },
  title: { flex: 1, padding: space.sm },
  scroll: { flexGrow: 0 },
  content: { paddingBottom: space.lg },
  padded: { gap: space.lg, paddingHorizontal: space.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
