import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './TickCircle.styles';
import { Icon, SpringPressable } from '../shared';

interface TickCircleProps {
  label: string;
  isTicked: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function TickCircle({ label, isTicked, disabled, onPress }: TickCircleProps): ReactElement {
  const styles = useStyles();

  return (
    <SpringPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isTicked}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, disabled && styles.disabled, isTicked && styles.ticked]}>
        {isTicked && <Icon name="check" size={16} color="onAccent" />}
      </View>
    </SpringPressable>
  );
}
