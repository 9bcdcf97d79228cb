import { View } from 'react-native';
import type { SwitchMarkProps } from './switch-mark';
import { makeStyles } from './theme';

/** A drawing only: react-native-web's switch would put a second control inside the row. */
export function SwitchMark({ value }: SwitchMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 40, padding: 3, borderRadius: 12, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.pen },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.desk },
}));
