import { Row, type RowProps } from './row';
import { SwitchMark } from './switch-mark';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark value={value} onChange={onChange} disabled={props.disabled} />}
    />
  );
}
