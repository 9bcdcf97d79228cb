import type { ReactNode } from 'react';
import { Text as NativeText, useWindowDimensions, View } from 'react-native';
import type { MeetingSummary } from '@/core/meetings/summary';
import type { Highlighted } from '@/core/search/passage';
import type { SearchHit } from '@/core/search/search';
import { useNow } from '@/ui/client';
import { formatDay, formatSpan, formatTime, makeStyles, space, Text, Touchable } from '@/ui/design';
import { Badges, badgesOf } from './badges';

const PASSAGE_PREFIXES = { note: '', todo: 'To-do: ', attendee: 'With ' };

/** Room for "10:30 AM" at the usual text size. */
const TIME_WIDTH = 62;

interface MeetingRowProps {
  meeting: MeetingSummary & Partial<SearchHit>;
  onPress?: () => void;
  selected?: boolean;
  /** False under a heading that already names the day. */
  showDate?: boolean;
  /** A control at the end of the row. */
  trailing?: ReactNode;
}

/** A line of the ledger: the times, the margin, then the title and what was captured. */
export function MeetingRow({
  meeting,
  onPress,
  selected,
  showDate = true,
  trailing,
}: MeetingRowProps) {
  const styles = useStyles();
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const { title, startAt, endAt, passage, highlightedTitle } = meeting;
  const badges = badgesOf(meeting);
  const status = meeting.isCancelled ? 'Cancelled' : startAt <= now && now < endAt && 'Now';
  const preview = passage ? null : meeting.noteStart.replace(/\s+/g, ' ').trim();
  const facts = [
    showDate && formatDay(startAt, now),
    preview || (meeting.nothingToNote && !badges.length ? 'Nothing to note' : meeting.calendarName),
  ];
  const spoken = [
    title,
    formatSpan(meeting, now),
    status,
    ...badges.map((badge) => badge.spoken),
    passage?.runs.map((run) => run.text).join(''),
  ];

  const Body = onPress ? Touchable : View;
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Body
        {...(onPress && {
          onPress,
          'aria-label': spoken.filter(Boolean).join(', '),
          'aria-current': selected,
        })}
        style={styles.body}
      >
        <View style={[styles.times, { width: space.xl + TIME_WIDTH * Math.min(fontScale, 1.5) }]}>
          <Text variant="detail" tabular maxFontSizeMultiplier={1.5} style={styles.start}>
            {formatTime(startAt)}
          </Text>
          <Text variant="detail" color="inkSoft" tabular maxFontSizeMultiplier={1.5}>
            {formatTime(endAt)}
          </Text>
        </View>
        <View style={[styles.words, !!trailing && styles.beforeTrailing]}>
          <Text numberOfLines={2} style={styles.title}>
            {highlightedTitle ? <Runs runs={highlightedTitle} /> : title}
          </Text>
          <View style={styles.details}>
            <Text variant="detail" color="inkSoft" numberOfLines={1} style={styles.facts}>
              {!!status && (
                <Text variant="detail" color={status === 'Now' ? 'pen' : 'danger'}>
                  {status}
                  {facts.some(Boolean) && ' · '}
                </Text>
              )}
              {facts.filter(Boolean).join(' · ')}
            </Text>
            <Badges badges={badges} />
          </View>
          {passage && (
            <Text variant="detail" numberOfLines={2}>
              {PASSAGE_PREFIXES[passage.from]}
              <Runs runs={passage.runs} />
            </Text>
          )}
        </View>
      </Body>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

function Runs({ runs }: { runs: Highlighted }) {
  const styles = useStyles();
  return runs.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} testID="match" style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.hairline },
  selected: { backgroundColor: colors.paper },
  body: { flex: 1, minHeight: 60, flexDirection: 'row' },
  times: {
    alignItems: 'flex-end',
    gap: 2,
    paddingVertical: space.sm + 1,
    paddingRight: space.sm + 2,
    borderRightWidth: 1,
    borderColor: colors.margin,
  },
  start: { lineHeight: 22, fontWeight: '600' },
  words: {
    flex: 1,
    gap: 2,
    paddingVertical: space.sm + 1,
    paddingLeft: space.md,
    paddingRight: space.lg,
  },
  beforeTrailing: { paddingRight: 0 },
  title: { fontWeight: '500' },
  details: { flexDirection: 'row', alignItems: 'center' },
  facts: { flex: 1 },
  match: { backgroundColor: colors.highlight },
  trailing: { justifyContent: 'center', paddingRight: space.xs },
}));
