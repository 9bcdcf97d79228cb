import { StyleSheet, View } from 'react-native';
import { useApiQuery, useNow } from '@/ui/client';
import { Chip, formatDate, space } from '@/ui/design';
import { setFilters, type Filters } from './search-state';

function describeRange({ from, to }: Filters, now: number): string | null {
  const [first, last] = [from, to].map((date) => date && formatDate(date, now));
  if (first && last) return first === last ? first : `${first} – ${last}`;
  return first ? `From ${first}` : last ? `Until ${last}` : null;
}

/** The filters in force. Tapping one removes it. */
export function FilterChips({ filters }: { filters: Filters }) {
  const calendars = useApiQuery('listCalendars').data;
  const calendar = calendars?.find(({ id }) => id === filters.calendarId);
  const chips: [label: string | null | false, without: Partial<Filters>][] = [
    [describeRange(filters, useNow()), { from: null, to: null }],
    [filters.hasOpenTodos && 'Open to-dos', { hasOpenTodos: false }],
    [filters.hasAttachments && 'Attachments', { hasAttachments: false }],
    [filters.calendarId && (calendar?.title ?? 'Calendar'), { calendarId: null }],
  ];
  return (
    <View style={styles.chips}>
      {chips.map(
        ([label, without], index) =>
          !!label && (
            <Chip
              key={index}
              label={label}
              onRemove={() => setFilters({ ...filters, ...without })}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginBottom: -space.sm },
});
