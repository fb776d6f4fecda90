import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.7;
const DISABLED_OPACITY = 0.5;
// iOS lists only custom actions, so the standard `longpress` name would reach Android alone.
const LONG_PRESS_ACTION_NAME = 'secondaryAction';

export interface SpringPressableProps extends Omit<
  PressableProps,
  'children' | 'onLongPress' | 'onPressIn' | 'onPressOut' | 'style'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onLongPress?: () => void;
  /** Name under which screen readers offer `onLongPress` as an accessibility action. */
  longPressLabel?: string;
}

export function SpringPressable({
  role = 'button',
  style,
  longPressLabel,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDimmed
      ? DISABLED_OPACITY
      : interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressedScale]) }],
  }));

  const longPressActionProps: PressableProps = {
    accessibilityActions: [{ name: LONG_PRESS_ACTION_NAME, label: longPressLabel }],
    onAccessibilityAction: () => pressableProps.onLongPress?.(),
  };

  return (
    <AnimatedPressable
      {...(longPressLabel ? longPressActionProps : undefined)}
      {...pressableProps}
      role={role}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, animatedStyle]}
    />
  );
}
