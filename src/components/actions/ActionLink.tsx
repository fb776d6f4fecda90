import type { ReactElement } from 'react';

import { useStyles } from './ActionLink.styles';
import type { LabeledAction } from '../../types/controls';
import { Icon, SpringPressable, Text } from '../shared';

/** The row at the bottom of a transcript card that opens the sheet or the action's result. */
export function ActionLink({ label, onPress }: LabeledAction): ReactElement {
  const styles = useStyles();

  return (
    <SpringPressable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <Text variant="bodySmall" weight="semiBold" color="accentText" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color="accentText" />
    </SpringPressable>
  );
}
