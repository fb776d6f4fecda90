import type { ReactElement } from 'react';

import { useStyles } from './Chip.styles';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import type { LabeledAction } from '../../types/controls';

interface ChipProps extends LabeledAction {
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  /** The spoken name, when `label` is an abbreviation. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <SpringPressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="bodySmall" weight="semiBold" color={isSelected ? 'onAccent' : 'textSecondary'}>
        {label}
      </Text>
    </SpringPressable>
  );
}
