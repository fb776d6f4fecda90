import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from './Skeleton.styles';
import { radius } from '../../theme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width,
  height,
  radius: borderRadius = radius.sm,
  style,
}: SkeletonProps): ReactElement {
  const styles = useStyles();

  return <View style={[styles.shape, { width, height, borderRadius }, style]} />;
}

interface SkeletonGroupProps {
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its `Skeleton` children together, and presents them to screen readers as one item. */
export function SkeletonGroup({ label, style, children }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeAnimation = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeAnimation, Infinity, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label ?? t('loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();

  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={radius.pill} />
          <View style={styles.lines}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="85%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
