import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A titled run of ruled rows. It reaches its parent's edges: the rows bring their own padding. */
export function Section({ title, footer, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {!!title && (
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.rows}>{children}</View>
      {!!footer && (
        <Text variant="detail" color="inkSoft" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  section: { paddingTop: space.xl },
  title: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  rows: { borderTopWidth: 1, borderColor: colors.hairline },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
}));
