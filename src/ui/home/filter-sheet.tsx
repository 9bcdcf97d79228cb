import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery, useNow } from '@/ui/client';
import { Button, Checkbox, Chip, DateField, localDate, Sheet, space } from '@/ui/design';
import { Field } from '@/ui/design/field';
import { dateRanges } from './date-ranges';
import { NO_FILTERS, setFilters, type Filters } from './search-state';

const MONDAY = 2;

export function FilterSheet({ initial, onClose }: { initial: Filters; onClose(): void }) {
  const [draft, setDraft] = useState(initial);
  const calendars = useApiQuery('listCalendars').data ?? [];
  const ranges = dateRanges(localDate(useNow()), getCalendars()[0]?.firstWeekday ?? MONDAY);
  const isBackwards = !!draft.from && !!draft.to && draft.to < draft.from;
  const change = (changes: Partial<Filters>) => setDraft((last) => ({ ...last, ...changes }));

  function apply(filters: Filters) {
    setFilters(filters);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Filter"
      onClose={onClose}
      footer={
        <>
          <Button label="Reset" onPress={() => apply(NO_FILTERS)} />
          <Button
            label="Apply"
            variant="primary"
            disabled={isBackwards}
            onPress={() => apply(draft)}
          />
        </>
      }
    >
      <View>
        <View style={styles.dates}>
          <View style={styles.date}>
            <DateField
              optional
              label="From"
              value={draft.from}
              onChange={(from) => change({ from })}
            />
          </View>
          <View style={styles.date}>
            <DateField
              optional
              label="To"
              value={draft.to}
              error={isBackwards ? 'Choose a day on or after From.' : null}
              onChange={(to) => change({ to })}
            />
          </View>
        </View>
        <View style={styles.chips}>
          {ranges.map(({ label, from, to }) => {
            const isChosen = draft.from === from && draft.to === to;
            const range = isChosen ? { from: null, to: null } : { from, to };
            return (
              <Chip key={label} label={label} selected={isChosen} onPress={() => change(range)} />
            );
          })}
        </View>
      </View>
      <View>
        <Checkbox
          label="Has open to-dos"
          checked={draft.hasOpenTodos}
          onChange={(hasOpenTodos) => change({ hasOpenTodos })}
        />
        <Checkbox
          label="Has attachments"
          checked={draft.hasAttachments}
          onChange={(hasAttachments) => change({ hasAttachments })}
        />
      </View>
      {calendars.length > 0 && (
        <Field label="Calendar">
          <View role="group" aria-label="Calendar" style={styles.chips}>
            {[{ id: null, title: 'Any' }, ...calendars].map(({ id, title }) => (
              <Chip
                key={id}
                label={title}
                selected={draft.calendarId === id}
                onPress={() => change({ calendarId: id })}
              />
            ))}
          </View>
        </Field>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', gap: space.md, paddingBottom: space.xs },
  date: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
