import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';
import { typography, type ColorName } from './tokens';

const HEADING_LEVELS: Partial<Record<keyof typeof typography, number>> = {
  title: 1,
  heading: 1,
  section: 2,
};

interface TextProps extends NativeTextProps {
  /** `title`, `heading` and `section` are also headings to a screen reader. */
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Figures of equal width, for times and counts. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color = 'ink', tabular, style, ...props }: TextProps) {
  const colors = useColors();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level ? { role: 'heading', 'aria-level': level, maxFontSizeMultiplier: 1.8 } : null)}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
