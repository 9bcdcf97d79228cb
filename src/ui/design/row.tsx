import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  detail?: string;
  /** Stands in place of the detail. */
  error?: string;
  /** The present setting, shown at the end of the row. */
  value?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Replaces the chevron. It may hold a control only in a row without `onPress`. */
  trailing?: ReactNode;
  /** A row that acts at once, where a plain one leads to another screen. */
  tone?: 'action' | 'danger';
}

export function Row({
  label,
  detail,
  error,
  value,
  icon,
  leading,
  trailing,
  tone,
  ...props
}: RowProps) {
  const styles = useStyles();
  const toneColor = tone && (tone === 'danger' ? 'danger' : 'pen');
  const content = (
    <>
      {icon ? <Icon icon={icon} color={toneColor} /> : leading}
      <View style={styles.words}>
        <Text color={toneColor}>{label}</Text>
        {!!(error ?? detail) && (
          <Text
            variant="detail"
            color={error ? 'danger' : 'inkSoft'}
            role={error ? 'alert' : undefined}
          >
            {error ?? detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text color="inkSoft" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (props.onPress && !tone && <Icon icon={ChevronRight} size={18} />)}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flex: 1, paddingVertical: space.xs },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
