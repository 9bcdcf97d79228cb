import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, type ViewProps } from 'react-native';

const DISTANCE = 120;

/** Slides up as it appears. A Modal's own slide would drag the dimmed backdrop along. */
export function Rise({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: isReduced ? 0 : 240,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
