import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { makeStyles } from './theme';
import { space, TARGET } from './tokens';

export interface Action {
  label: string;
  onPress(): void;
}

interface BannerProps {
  tone?: 'info' | 'danger';
  icon?: Glyph;
  title?: string;
  message: string;
  action?: Action;
  onDismiss?: () => void;
}

/** A notice that stays until its cause is gone, with the way forward. */
export function Banner({ tone = 'info', icon, title, message, action, onDismiss }: BannerProps) {
  const styles = useStyles();
  const isDanger = tone === 'danger';
  return (
    <View role={isDanger ? 'alert' : 'status'} style={[styles.banner, isDanger && styles.danger]}>
      <View style={styles.icon}>
        <Icon
          icon={icon ?? (isDanger ? TriangleAlert : Info)}
          color={isDanger ? 'danger' : 'pen'}
          size={18}
        />
      </View>
      <View style={styles.content}>
        <View style={styles.words}>
          {!!title && <Text variant="label">{title}</Text>}
          <Text variant="detail">{message}</Text>
        </View>
        {action && <Button variant="plain" {...action} style={styles.action} />}
      </View>
      {onDismiss && <IconButton icon={X} label="Dismiss" color="inkSoft" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: colors.penWash,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  danger: { backgroundColor: colors.dangerWash },
  icon: { height: TARGET, justifyContent: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: 2, paddingVertical: space.md },
  action: { marginLeft: -space.sm },
}));
