import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, space, Text, useIsWide } from '@/ui/design';

export interface StepProps {
  onBack(): void;
  onDone(): void;
}

interface StepPageProps {
  title: string;
  lead: string;
  back?: () => void;
  children: ReactNode;
  /** The way on: at the thumb on a phone, below the content on a wide screen. */
  actions: ReactNode;
}

export function StepPage({ title, lead, back, children, actions }: StepPageProps) {
  const isWide = useIsWide();
  return (
    <Screen back={back} padded>
      <View style={[styles.page, isWide && styles.centred]}>
        <View style={[styles.content, !isWide && !back && styles.centredContent]}>
          <Text variant="title">{title}</Text>
          <Text color="inkSoft" style={styles.lead}>
            {lead}
          </Text>
          {children}
        </View>
        <View style={[styles.actions, !isWide && styles.atBottom]}>{actions}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, width: '100%', maxWidth: 480, alignSelf: 'center', gap: space.xl },
  centred: { justifyContent: 'center' },
  content: { gap: space.sm },
  centredContent: { flexGrow: 1, justifyContent: 'center', paddingTop: space.xl },
  lead: { paddingBottom: space.lg },
  actions: { gap: space.sm },
  atBottom: { marginTop: 'auto' },
});
