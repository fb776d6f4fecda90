import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { useStyles } from './CodeInput.styles';
import { FieldError, Text } from '../../components/shared';
import { SIGN_IN_CODE_LENGTH } from '../../utils/signInInput';

interface CodeInputProps {
  label: string;
  code: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** Draws a cell per digit under one transparent input, so that paste and autofill work. */
export function CodeInput({ label, code, error, onChangeText }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : null;

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                Boolean(error) && styles.invalidCell,
              ]}
            >
              <Text variant="headline">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
