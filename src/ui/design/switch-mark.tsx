import { Switch, View } from 'react-native';
import { useColors } from './theme';

export interface SwitchMarkProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The system's switch. Its row speaks for it to screen readers. */
export function SwitchMark({ value, onChange, disabled }: SwitchMarkProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Switch
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: colors.pen, false: colors.outline }}
        thumbColor="#FFFFFF"
      />
    </View>
  );
}
