import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimeFieldProps } from '../../src/adapters/dateTimeField';

interface TextBinding {
  text: string;
  setText: (text: string) => void;
}

/** Exposes the edited part as `YYYY-MM-DD` or `HH:MM`. Incomplete text changes nothing. */
export function createTextBinding({ mode, value, onChange }: DateTimeFieldProps): TextBinding {
  const isoText = new Date(value).toISOString();
  const parts = { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };

  function setText(text: string): void {
    const nextParts = { ...parts, [mode]: text };
    const nextValue = Date.parse(`${nextParts.date}T${nextParts.time}Z`);
    if (!Number.isNaN(nextValue)) {
      onChange(nextValue);
    }
  }

  return { text: parts[mode], setText };
}

export function FakeDateTimeField(props: DateTimeFieldProps): ReactElement {
  const { text, setText } = createTextBinding(props);

  return <TextInput aria-label={props.label} value={text} onChangeText={setText} />;
}
