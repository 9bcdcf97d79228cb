import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: Glyph;
  selected?: boolean;
  danger?: boolean;
  onPress?: () => void;
  /** Adds a cross, and makes the whole chip the button "Remove <label>". */
  onRemove?: () => void;
}

export function Chip({ label, icon, selected, danger, onPress, onRemove }: ChipProps) {
  const styles = useStyles();
  const isInked = selected || !!onRemove;
  const color = danger ? 'danger' : isInked ? 'pen' : 'ink';
  const face = (
    <View style={[styles.face, isInked && styles.inked]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="detail" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {onRemove && <Icon icon={X} color={color} size={14} />}
    </View>
  );
  if (!onPress && !onRemove) return face;
  return (
    <Touchable
      feedback="fade"
      aria-label={onRemove ? `Remove ${label}` : label}
      {...(selected === undefined ? null : { role: 'checkbox', 'aria-checked': selected })}
      onPress={onRemove ?? onPress}
      style={styles.target}
    >
      {face}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    minHeight: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  face: {
    minHeight: 30,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  inked: { backgroundColor: colors.penWash, borderColor: colors.pen },
  label: { flexShrink: 1, fontWeight: '500' },
}));
