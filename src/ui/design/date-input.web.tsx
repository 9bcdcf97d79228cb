import type { DateInputProps } from './date-input';
import { useColors } from './theme';
import { radius, space, TARGET } from './tokens';

export function DateInput({ mode, label, value, onChange, optional, invalid }: DateInputProps) {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      required={!optional}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        height: TARGET,
        padding: `0 ${space.md}px`,
        border: `1px solid ${invalid ? colors.danger : colors.outline}`,
        borderRadius: radius.control,
        background: colors.raised,
        color: value ? colors.ink : colors.inkSoft,
        font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
      }}
    />
  );
}
