import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { AboveKeyboard, KeyboardScroll } from './keyboard';
import { Text } from './text';
import { makeStyles, useColors } from './theme';
import { READING_WIDTH, space } from './tokens';

/** Goes back, or to Home from a screen that a link opened. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

interface ScreenProps {
  title?: string;
  /** Shows the back button. A function replaces what it does. */
  back?: boolean | (() => void);
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list: it then fills the width, down to the edge. */
  scroll?: boolean;
  /** Pads and spaces the content, as for a form. Rows bring their own padding. */
  padded?: boolean;
  background?: 'desk' | 'paper';
  children: ReactNode;
}

export function Screen({
  title,
  back,
  actions,
  footer,
  scroll = true,
  padded,
  background = 'desk',
  children,
}: ScreenProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // With a footer the whole screen makes way for the keyboard, so the content must not as well.
  const Frame = footer ? AboveKeyboard : View;
  const Scroll = footer ? ScrollView : KeyboardScroll;
  return (
    <Frame style={[styles.fill, { backgroundColor: colors[background], paddingTop: insets.top }]}>
      {(!!title || !!back || !!actions) && (
        <View style={[styles.header, scroll && styles.column, !!back && styles.headerWithBack]}>
          {!!back && (
            <IconButton
              icon={Platform.OS === 'ios' ? ChevronLeft : ArrowLeft}
              label="Back"
              onPress={back === true ? goBack : back}
            />
          )}
          <View style={styles.fill}>
            {!!title && (
              <Text variant={back ? 'heading' : 'title'} numberOfLines={1}>
                {title}
              </Text>
            )}
          </View>
          {actions}
        </View>
      )}
      {scroll ? (
        <Scroll
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            padded && styles.padded,
            { paddingBottom: space.xl + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </Scroll>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {!!footer && (
        <View style={[styles.column, styles.footer, { paddingBottom: space.md + insets.bottom }]}>
          {footer}
        </View>
      )}
    </Frame>
  );
}

const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  headerWithBack: { paddingLeft: space.xs },
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
}));
