import { router } from 'expo-router';
import ListX from 'lucide-react-native/icons/list-x';
import { View } from 'react-native';
import type { MeetingSummary } from '@/core/meetings/summary';
import { Button, makeStyles, Menu, space, TARGET, Text } from '@/ui/design';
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
          <Menu
            label="More for Needs notes"
            items={[
              { label: 'Nothing to note for all', icon: ListX, onPress: () => dismiss(meetings) },
            ]}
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
