import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './banner';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { space } from './tokens';

interface EmptyStateProps {
  icon: Glyph;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <View style={styles.area}>
      <Icon icon={icon} size={32} />
      {!!title && (
        <Text variant="heading" aria-level={2} style={styles.words}>
          {title}
        </Text>
      )}
      {!!message && (
        <Text color="inkSoft" style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button variant="primary" {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
  words: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: space.sm },
});
