import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  /** Draws the box alone, as beside a to-do. */
  hideLabel?: boolean;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

export function Checkbox({ label, hideLabel, checked, onChange, disabled }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.target, hideLabel && styles.alone]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon icon={Check} color="desk" size={16} />}
      </View>
      {!hideLabel && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.control,
  },
  alone: { width: TARGET, justifyContent: 'center' },
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 4,
  },
  checked: { backgroundColor: colors.pen, borderColor: colors.pen },
  label: { flexShrink: 1 },
}));
