import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, space } from '@/ui/design';

interface StepperProps {
  /** Completes the buttons' labels, "Earlier …" and "Later …". */
  name: string;
  value: number;
  max: number;
  onChange(value: number): void;
  children: ReactNode;
}

export function Stepper({ name, value, max, onChange, children }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Earlier ${name}`}
        disabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      {children}
      <IconButton
        icon={Plus}
        label={`Later ${name}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
});
