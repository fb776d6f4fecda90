import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { useStyles } from './TextField.styles';
import { useTheme } from '../../theme';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

interface TextFieldProps extends InputProps {
  label: string;
  error?: string | null;
  hint?: string;
  variant?: 'filled' | 'card';
  /** Makes the enclosing `Sheet` move above the keyboard while this field has focus. */
  isInSheet?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  variant = 'filled',
  isInSheet = false,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;
  const outlineStyle = [isFocused && styles.focused, Boolean(error) && styles.invalid];
  const isCard = variant === 'card';

  return (
    <View style={isCard ? [styles.card, outlineStyle] : styles.field}>
      <Text variant={isCard ? 'body' : 'bodySmall'} weight="semiBold" aria-hidden>
        {label}
      </Text>
      <View style={[styles.inputRow, !isCard && [styles.filled, outlineStyle]]}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textPlaceholder}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !isCard && styles.filledInput,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
