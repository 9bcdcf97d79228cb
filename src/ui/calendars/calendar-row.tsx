import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { attempt, useApi, type Output } from '@/ui/client';
import {
  Banner,
  confirm,
  IconButton,
  makeStyles,
  plural,
  space,
  SwitchRow,
  useColors,
} from '@/ui/design';

type Calendar = Output<'listCalendars'>[number];

const MAX_REASONS = 3;

function Trouble({ calendar: { problem, skipped } }: { calendar: Calendar }) {
  const api = useApi();
  if (problem) {
    const retry = { label: 'Try again', onPress: () => attempt(() => api.refreshCalendars()) };
    const title = 'Not up to date. Its reminders stay as they were.';
    return <Banner tone="danger" title={title} message={problem} action={retry} />;
  }
  if (skipped.length === 0) return null;
  const lines = skipped.slice(0, MAX_REASONS).map(({ reason }) => reason);
  if (skipped.length > MAX_REASONS) lines.push('And more.');
  return (
    <Banner
      title={`${plural(skipped.length, 'event')} could not be read`}
      message={lines.join('\n')}
    />
  );
}

interface CalendarRowProps {
  calendar: Calendar;
  isWatched: boolean;
  onChange(isWatched: boolean): void;
}

export function CalendarRow({ calendar, isWatched, onChange }: CalendarRowProps) {
  const api = useApi();
  const styles = useStyles();
  const colors = useColors();
  const { id, title, account, color, removable } = calendar;

  async function remove() {
    const isSure = await confirm({
      title: `Remove “${title}”?`,
      message: 'Its reminders stop. Meetings that have notes, to-dos or files are kept.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (isSure) await attempt(() => api.removeCalendar({ id }));
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.toggle}>
          <SwitchRow
            label={title}
            detail={account}
            leading={<View style={[styles.swatch, { backgroundColor: color ?? colors.outline }]} />}
            value={isWatched}
            onChange={onChange}
          />
        </View>
        {removable && (
          <View style={styles.remove}>
            <IconButton icon={Trash} label={`Remove ${title}`} color="inkSoft" onPress={remove} />
          </View>
        )}
      </View>
      {isWatched && <Trouble calendar={calendar} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row' },
  toggle: { flex: 1 },
  swatch: { width: 14, height: 14, borderRadius: 3 },
  remove: {
    justifyContent: 'center',
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
