import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { radius, TARGET, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  /** Read by screen readers, and shown as the tooltip. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color = 'ink', style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} tooltip={label} {...props} style={[styles.button, style]}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
