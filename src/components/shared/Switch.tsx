import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SpringPressable } from './SpringPressable';
import { THUMB_TRAVEL_DISTANCE, useStyles } from './Switch.styles';
import { playHaptic } from '../../services/haptics';
import { motion } from '../../theme';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** React Native's own switch is lower than the 44-point touch target and cannot be resized. */
export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL_DISTANCE : 0, motion.spring) }],
  }));

  function toggleValue(): void {
    playHaptic('toggle');
    onValueChange(!value);
  }

  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </SpringPressable>
  );
}
