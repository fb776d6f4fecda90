import NativeSlider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';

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
  /** Called when a drag ends, and for each step that a screen reader makes. */
  onSlidingComplete: (value: number) => void;
  disabled?: boolean;
}

export function Slider({
  label,
  valueText,
  onValueChange,
  onSlidingComplete,
  ...sliderProps
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const { value, minimumValue, maximumValue, step, disabled } = sliderProps;
  const fillColor = disabled ? colors.track : colors.accent;
  const isDraggingRef = useRef(false);

  function handleSlidingStart(): void {
    isDraggingRef.current = true;
  }

  function handleValueChange(nextValue: number): void {
    if (isDraggingRef.current) {
      onValueChange?.(nextValue);
    } else if (nextValue !== value) {
      // For a TalkBack adjustment, the library emits no start or completion event.
      onSlidingComplete(nextValue);
    }
  }

  function handleSlidingComplete(nextValue: number): void {
    isDraggingRef.current = false;
    onSlidingComplete(nextValue);
  }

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
      onSlidingStart={handleSlidingStart}
      onValueChange={handleValueChange}
      onSlidingComplete={handleSlidingComplete}
      minimumTrackTintColor={fillColor}
      maximumTrackTintColor={colors.track}
      thumbTintColor={fillColor}
      style={{ height: sizes.touchTarget }}
    />
  );
}
