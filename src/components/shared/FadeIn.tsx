import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme';

interface FadeInProps {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FadeIn({ delayMs = 0, style, children }: FadeInProps): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.fadeDistance }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: motion.fadeDurationMs })));
  }, [delayMs, progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
