import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { sizes, useTheme } from '../../theme';

interface SliderProps {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  /** The value as a screen reader speaks it, such as "40%". */
  valueText: string;
  onValueChange?: (value: number) => void;
  onSlidingComplete: (value: number) => void;
  disabled?: boolean;
}

export function Slider({ label, valueText, ...sliderProps }: SliderProps): ReactElement {
  const { colors } = useTheme();
  const { value, minimumValue, maximumValue, step, disabled } = sliderProps;
  const fillColor = disabled ? colors.track : colors.accent;

  return (
    <NativeSlider
      {...sliderProps}
      aria-label={label}
      // Native accessibility values must be integers, so they count steps.
      aria-valuemin={0}
      aria-valuemax={Math.round((maximumValue - minimumValue) / step)}
      aria-valuenow={Math.round((value - minimumValue) / step)}
      aria-valuetext={valueText}
      tapToSeek
      minimumTrackTintColor={fillColor}
      maximumTrackTintColor={colors.track}
      thumbTintColor={fillColor}
      style={{ height: sizes.touchTarget }}
    />
  );
}
