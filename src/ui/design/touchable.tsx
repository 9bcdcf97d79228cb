import type { ComponentRef, KeyboardEvent, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useColors } from './theme';

export type TouchableRef = ComponentRef<typeof View>;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'ref'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** `tint` washes the background under a pointer; `fade` suits a control with its own fill. */
  feedback?: 'tint' | 'fade';
  /** The browser's tooltip. */
  tooltip?: string;
  ref?: Ref<TouchableRef>;
}

/** The base of every control: a button unless `role` says otherwise, with hover and press states. */
export function Touchable({
  role = 'button',
  feedback = 'tint',
  tooltip,
  style,
  ...props
}: TouchableProps) {
  const colors = useColors();
  const stateStyle = ({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => {
    if (props.disabled) return { opacity: 0.45 };
    if (!pressed && !hovered) return null;
    if (feedback === 'fade') return { opacity: pressed ? 0.75 : 0.9 };
    return { backgroundColor: pressed ? colors.pressed : colors.hover };
  };

  // react-native-web answers the space bar only on buttons, and passes no `title` on.
  const webProps: object = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || role === 'button' || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!props.disabled) props.onPress?.();
    },
    onPointerEnter(event: { currentTarget: HTMLElement }) {
      if (tooltip) event.currentTarget.title = tooltip;
    },
  };

  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' ? webProps : null)}
      {...props}
      onPress={props.onPress && (() => props.onPress?.())}
      style={(state) => [style, stateStyle(state)]}
    />
  );
}
