import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, typography } from '@/ui/design';

export function RuledPaper({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const lineHeight = typography.note.lineHeight * useWindowDimensions().fontScale;
  const [lines, setLines] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setLines(Math.round(nativeEvent.layout.height / lineHeight))}
    >
      {Array.from({ length: lines }, (_, line) => (
        <View key={line} style={[styles.rule, { top: (line + 1) * lineHeight - 1 }]} />
      ))}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.rule },
}));
