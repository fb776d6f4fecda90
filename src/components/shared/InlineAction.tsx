import type { ReactElement } from 'react';

import { useStyles } from './InlineAction.styles';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import type { ColorName } from '../../theme';
import type { LabeledAction } from '../../types/controls';

interface InlineActionProps extends LabeledAction {
  color: ColorName;
}

/** The text button at the end of a banner or a toast. */
export function InlineAction({ label, onPress, color }: InlineActionProps): ReactElement {
  const styles = useStyles();

  return (
    <SpringPressable onPress={() => onPress()} style={styles.action}>
      <Text variant="bodySmall" weight="semiBold" color={color} align="center">
        {label}
      </Text>
    </SpringPressable>
  );
}
