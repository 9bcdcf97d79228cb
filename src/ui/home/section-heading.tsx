import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';
import type { MeetingSummary } from '@/core/meetings/summary';
import { Button, IconButton, makeStyles, space, TARGET, Text } from '@/ui/design';
import type { SectionName } from './lines';
import { useNothingToNote } from './use-nothing-to-note';

interface SectionHeadingProps {
  section: SectionName;
  meetings: MeetingSummary[];
}

export function SectionHeading({ section, meetings }: SectionHeadingProps) {
  const styles = useStyles();
  const dismiss = useNothingToNote();
  const needsNotes = section === 'Needs notes';
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text variant="section">{section}</Text>
        {needsNotes && (
          <Text variant="detail" color="inkSoft" tabular>
            {meetings.length}
          </Text>
        )}
      </View>
      {needsNotes && (
        <>
          <Button variant="plain" label="Catch up" onPress={() => router.navigate('/catch-up')} />
          <IconButton
            icon={CheckCheck}
            label="Nothing to note for all"
            color="inkSoft"
            onPress={() => dismiss(meetings)}
          />
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: {
    minHeight: TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: space.sm },
}));
