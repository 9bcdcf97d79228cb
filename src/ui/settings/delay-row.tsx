import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import * as v from 'valibot';
import { MAX_REMINDER_DELAY_MIN, SettingsInput } from '@/core/settings/rules';
import { plural, Row, space, TextField } from '@/ui/design';
import { Stepper } from './stepper';

const minutesIn = (text: string) => (text.trim() ? Number(text) : NaN);
const isDelay = (text: string) => v.is(SettingsInput.entries.reminderDelayMin, minutesIn(text));

export function DelayRow({ value, onChange }: { value: number; onChange(value: number): void }) {
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState<string | null>(null);
  const isWrong = !!typed && !isDelay(typed);

  function step(minutes: number) {
    setTyped(null);
    onChange(minutes);
  }

  // Saved when typing ends, or "75" would set 7 on its way to being refused.
  function finishTyping() {
    if (typed !== null && isDelay(typed)) step(minutesIn(typed));
    else if (!isWrong) setTyped(null);
  }

  return (
    <Row
      label="Reminder delay"
      detail={
        value ? `${plural(value, 'minute')} after a meeting ends` : 'As soon as a meeting ends'
      }
      error={isWrong ? `Enter 0 to ${MAX_REMINDER_DELAY_MIN} minutes.` : undefined}
      trailing={
        <Stepper name="reminder" value={value} max={MAX_REMINDER_DELAY_MIN} onChange={step}>
          <TextField
            label="Reminder delay in minutes"
            hideLabel
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={typed ?? String(value)}
            onChangeText={setTyped}
            onBlur={finishTyping}
            style={[styles.input, { width: 48 * fontScale }]}
          />
        </Stepper>
      }
    />
  );
}

const styles = StyleSheet.create({ input: { paddingHorizontal: space.xs, textAlign: 'center' } });
