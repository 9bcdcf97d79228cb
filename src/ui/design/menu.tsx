import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type KeyboardEvent, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Sheet } from './sheet';
import { Text } from './text';
import { makeStyles, useIsWide } from './theme';
import { radius, SHADOW, space, TARGET } from './tokens';
import { Touchable, type TouchableRef } from './touchable';

export interface MenuItem {
  label: string;
  icon?: Glyph;
  danger?: boolean;
  disabled?: boolean;
  /** Runs once the menu has closed, so it may open a sheet or a system picker. */
  onPress(): void;
}

interface MenuProps {
  /** Names the button and the menu. */
  label: string;
  icon?: Glyph;
  items: (MenuItem | false | null | undefined)[];
  /** Draws another trigger than the icon button. Give it the `ref`, which places the menu. */
  trigger?: (props: { ref: Ref<TouchableRef>; onPress(): void }) => ReactNode;
}

const MENU_WIDTH = 264;

function moveFocusWithArrows({ key, currentTarget, target }: KeyboardEvent<HTMLElement>) {
  const step = { ArrowDown: 1, ArrowUp: -1 }[key];
  if (!step) return;
  const items = [...currentTarget.querySelectorAll<HTMLElement>('[role=menuitem][tabindex="0"]')];
  items.at((items.indexOf(target as HTMLElement) + step) % items.length)?.focus();
}

const arrowKeys: object = Platform.OS === 'web' ? { onKeyDown: moveFocusWithArrows } : {};

/** A button and its actions: a sheet on a phone, a menu at the button on a wide screen. */
export function Menu({ label, icon = Ellipsis, items, trigger }: MenuProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const screen = useWindowDimensions();
  const [button, setButton] = useState<TouchableRef | null>(null);
  const [chosen, setChosen] = useState<MenuItem | null>(null);
  const [visible, setVisible] = useState(false);
  const [anchor, setAnchor] = useState<{ right: number; bottom: number } | null>(null);
  const shown = items.filter((item) => !!item);

  function open() {
    setChosen(null);
    setVisible(true);
    button?.measureInWindow((x, y, width, height) =>
      setAnchor({ right: x + width, bottom: y + height }),
    );
  }

  const overlay = { visible, onClose: () => setVisible(false), onClosed: () => chosen?.onPress() };
  const list = (
    <View role="menu" aria-label={label} {...arrowKeys}>
      {shown.map((item) => (
        <Touchable
          key={item.label}
          role="menuitem"
          disabled={item.disabled}
          onPress={() => {
            setChosen(item);
            setVisible(false);
          }}
          style={styles.item}
        >
          {item.icon && <Icon icon={item.icon} color={item.danger ? 'danger' : 'inkSoft'} />}
          <Text color={item.danger ? 'danger' : 'ink'} style={styles.label}>
            {item.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  const height = shown.length * TARGET + 2 * space.sm;
  const top = Math.max(space.sm, Math.min(anchor?.bottom ?? 0, screen.height - height - space.xl));
  const left = Math.max(space.sm, (anchor?.right ?? 0) - MENU_WIDTH);
  return (
    <>
      {trigger ? (
        trigger({ ref: setButton, onPress: open })
      ) : (
        <IconButton
          ref={setButton}
          icon={icon}
          label={label}
          aria-expanded={visible}
          onPress={open}
        />
      )}
      {isWide ? (
        <Overlay {...overlay} label={label} dim={false}>
          <View
            style={[
              styles.popover,
              { top, left, maxHeight: screen.height - top - space.sm, opacity: anchor ? 1 : 0 },
            ]}
          >
            <ScrollView>{list}</ScrollView>
          </View>
        </Overlay>
      ) : (
        <Sheet {...overlay} title={label} padded={false}>
          {list}
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  popover: {
    position: 'absolute',
    width: MENU_WIDTH,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: SHADOW,
  },
  item: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  label: { flex: 1 },
}));
