import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles, useColors } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const INK = { primary: 'onPrimary', secondary: 'ink', plain: 'pen', danger: 'danger' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof INK;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({ label, variant = 'secondary', icon, busy, style, ...props }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const ink = INK[variant];
  return (
    <Touchable
      feedback={variant === 'primary' ? 'fade' : 'tint'}
      aria-busy={busy}
      {...props}
      onPress={busy ? undefined : props.onPress}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={18} />
      )}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.danger },
  plain: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
}));
