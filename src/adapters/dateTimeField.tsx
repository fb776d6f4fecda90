import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';

import { useStyles } from './dateTimeField.styles';
import { useTheme } from '../theme';
import type { RegionalSettings } from '../types/regionalSettings';
import { formatDate, formatTime } from '../utils/dateFormat';
import { toInstant, toWallClock, type WallClock } from '../utils/wallClock';

export interface DateTimeFieldProps {
  label: string;
  /** The part of `value` that the field edits. The other part is kept. */
  mode: 'date' | 'time';
  value: WallClock;
  settings: RegionalSettings;
  onChange: (value: WallClock) => void;
}

export type DateTimeFieldAdapter = ComponentType<DateTimeFieldProps>;

export function NativeDateTimeField(props: DateTimeFieldProps): ReactElement {
  const { label, mode, value, settings, onChange } = props;
  const styles = useStyles();
  const { colors, scheme } = useTheme();

  const date = new Date(toInstant(value, settings.timeZone));
  const pickerProps = {
    mode,
    value: date,
    timeZoneName: settings.timeZone,
    onValueChange: (_event: unknown, selectedDate: Date) =>
      onChange(toWallClock(selectedDate.getTime(), settings.timeZone)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accentText}
        themeVariant={scheme}
      />
    );
  }

  // On Android the component reopens its dialog whenever a callback prop changes.
  const text = mode === 'date' ? formatDate(date, settings) : formatTime(date, settings);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={() =>
        DateTimePickerAndroid.open({ ...pickerProps, is24Hour: settings.uses24HourClock })
      }
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
}
