import AlignLeft from 'lucide-react-native/icons/text-align-start';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet, View } from 'react-native';
import type { MeetingSummary } from '@/core/meetings/summary';
import { Icon, plural, space, Text, type Glyph } from '@/ui/design';

interface Badge {
  icon: Glyph;
  spoken: string;
  count?: string;
  isOpen?: boolean;
}

export function badgesOf(meeting: MeetingSummary): Badge[] {
  const { noteStart, openTodos, totalTodos, attachmentCount } = meeting;
  return [
    !!noteStart && { icon: AlignLeft, spoken: 'has a note' },
    totalTodos > 0 && {
      icon: SquareCheck,
      count: `${openTodos}/${totalTodos}`,
      spoken: `${openTodos} of ${plural(totalTodos, 'to-do')} open`,
      isOpen: openTodos > 0,
    },
    attachmentCount > 0 && {
      icon: Paperclip,
      count: String(attachmentCount),
      spoken: plural(attachmentCount, 'attachment'),
    },
  ].filter((badge) => !!badge);
}

export function Badges({ badges }: { badges: Badge[] }) {
  return badges.map(({ icon, count, spoken, isOpen }) => {
    const color = isOpen ? 'pen' : 'inkSoft';
    return (
      <View key={spoken} style={styles.badge}>
        <Icon icon={icon} color={color} size={14} />
        {!!count && (
          <Text variant="detail" color={color} tabular>
            {count}
          </Text>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: space.sm },
});
