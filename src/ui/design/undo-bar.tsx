import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { AboveKeyboard } from './keyboard';
import { useShortcut } from './shortcut';
import { Text } from './text';
import { makeStyles } from './theme';
import { showError } from './toast';
import { radius, SHADOW, space, TARGET } from './tokens';
import { Touchable } from './touchable';

const SHOWN_FOR_MS = 8000;
/** Clears a tab bar or a screen's footer. */
const LIFT = 72;

const useOffer = create<{ offer: { message: string; undo(): unknown } | null }>(() => ({
  offer: null,
}));

const withdraw = () => useOffer.setState({ offer: null });

/** Says what was just done and offers to take it back. A failure of `undo` is shown. */
export function showUndo(message: string, undo: () => unknown): void {
  useOffer.setState({ offer: { message, undo } });
  AccessibilityInfo.announceForAccessibility(message);
}

function undoOffer() {
  const { offer } = useOffer.getState();
  withdraw();
  Promise.resolve(offer?.undo()).catch(showError);
}

export function UndoBar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { offer } = useOffer();
  useShortcut('mod+z', undoOffer, { enabled: !!offer, whileTyping: false });
  useEffect(() => {
    if (!offer) return;
    const timer = setTimeout(withdraw, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [offer]);

  return (
    <AboveKeyboard role="status" style={styles.stage}>
      {offer && (
        <View style={[styles.bar, { marginBottom: insets.bottom + LIFT }]}>
          <Text color="onBinding" numberOfLines={2} style={styles.message}>
            {offer.message}
          </Text>
          <Touchable feedback="fade" onPress={undoOffer} style={styles.undo}>
            <Text variant="label" color="onBinding" style={styles.undoLabel}>
              Undo
            </Text>
          </Touchable>
        </View>
      )}
    </AboveKeyboard>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderWidth: 1,
    borderColor: colors.bindingHover,
    borderRadius: radius.control,
    backgroundColor: colors.binding,
    boxShadow: SHADOW,
  },
  message: { flex: 1, paddingVertical: space.md },
  undo: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.lg },
  undoLabel: { textDecorationLine: 'underline' },
}));
