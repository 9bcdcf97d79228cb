import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface PadListProps {
  items: { title: string; text: string; icon?: Glyph }[];
  /** Puts numbers in the margin, in place of ticks. */
  numbered?: boolean;
}

/** A few points written on a small legal pad. */
export function PadList({ items, numbered }: PadListProps) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.pad}>
      {items.map(({ title, text, icon }, index) => (
        <View key={title} role="listitem" style={[styles.line, index > 0 && styles.ruled]}>
          <View style={styles.margin}>
            {numbered ? (
              <Text variant="section" role="none" aria-level={undefined} color="pen">
                {index + 1}
              </Text>
            ) : (
              <Icon icon={icon ?? Check} color="pen" />
            )}
          </View>
          <View style={styles.words}>
            <Text style={styles.title}>{title}</Text>
            <Text color="inkSoft">{text}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pad: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderTopWidth: 14,
    borderColor: colors.binding,
    backgroundColor: colors.paper,
  },
  line: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
  margin: {
    width: 48,
    alignItems: 'center',
    paddingTop: space.md + 1,
    borderRightWidth: 1,
    borderColor: colors.margin,
  },
  words: { flex: 1, padding: space.md },
  title: { fontWeight: '600' },
}));
