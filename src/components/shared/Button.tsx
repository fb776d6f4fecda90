import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AccentGradient } from './AccentGradient';
import { useStyles } from './Button.styles';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { radius, useTheme, type ColorName } from '../../theme';
import type { IconName, LabeledAction } from '../../types/controls';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'error',
  text: 'accentText',
};

interface ButtonProps extends LabeledAction {
  /** The spoken name, when `label` is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <SpringPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {variant === 'primary' && <AccentGradient borderRadius={radius.sm} />}
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={18} color={labelColor} />}
      <Text
        variant={size === 'large' ? 'body' : 'bodySmall'}
        weight="semiBold"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
