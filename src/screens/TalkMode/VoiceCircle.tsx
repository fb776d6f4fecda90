import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useStyles } from './VoiceCircle.styles';
import { BrandMark } from '../../components/shared';
import { getToneColors, useTheme, type Tone } from '../../theme';

const MARK_SIZE_RATIO = 0.8;
const MIN_HALO_SCALE = 1.14;
const MAX_HALO_SCALE = 1.4;
const PULSE_LEVEL = 0.5;
const PULSE_TIMING = { duration: 700 };

interface VoiceCircleProps {
  size: number;
  tone: Tone;
  /** From 0 to 1. */
  voiceLevel: SharedValue<number>;
  /** Speech synthesis reports no level, so the assistant's turn is shown as a steady pulse. */
  isPulsing: boolean;
}

export function VoiceCircle({ size, tone, voiceLevel, isPulsing }: VoiceCircleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(tone);
  const isMotionReduced = useReducedMotion();
  const pulseLevel = useSharedValue(0);

  useEffect(() => {
    pulseLevel.set(
      isPulsing ? withRepeat(withTiming(PULSE_LEVEL, PULSE_TIMING), -1, true) : withTiming(0),
    );
  }, [isPulsing, pulseLevel]);

  const haloStyle = useAnimatedStyle(() => {
    const level = isMotionReduced ? 0 : Math.max(voiceLevel.get(), pulseLevel.get());
    return { transform: [{ scale: interpolate(level, [0, 1], [MIN_HALO_SCALE, MAX_HALO_SCALE]) }] };
  });

  const haloMargin = (size * (MAX_HALO_SCALE - 1)) / 2;

  return (
    <View aria-hidden style={{ width: size, height: size, margin: haloMargin }}>
      <Animated.View style={[styles.halo, { backgroundColor: colors[background] }, haloStyle]} />
      <View style={[styles.ring, { borderColor: colors[foreground] }]}>
        <BrandMark size={size * MARK_SIZE_RATIO} />
      </View>
    </View>
  );
}
