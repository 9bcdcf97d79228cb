import { View } from 'react-native';
import { makeStyles } from './theme';

interface ProgressBarProps {
  /** For screen readers: what is in progress. */
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps) {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, Math.round((100 * done) / total)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.hairline },
  fill: { height: 4, backgroundColor: colors.pen },
}));
