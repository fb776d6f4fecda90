import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStyles } from './InlineAction.styles';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import type { ColorName } from '../../theme';
import type { LabeledAction } from '../../types/controls';

interface InlineActionProps extends LabeledAction {
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The text button at the end of a banner or a toast. */
export function InlineAction({ label, onPress, color, style }: InlineActionProps): ReactElement {
  const styles = useStyles();

  return (
    <SpringPressable onPress={() => onPress()} style={[styles.action, style]}>
      <Text variant="bodySmall" weight="semiBold" color={color} align="center">
        {label}
      </Text>
    </SpringPressable>
  );
}
