import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

/** Import each from `lucide-react-native/icons/<name>`: the package's root bundles them all. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ icon: Drawing, color = 'inkSoft', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Drawing color={colors[color]} size={size} strokeWidth={size < 20 ? 2 : 1.75} />
    </View>
  );
}
