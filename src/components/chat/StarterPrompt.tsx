import type { ReactElement } from 'react';

import { useStyles } from './StarterPrompt.styles';
import type { LabeledAction } from '../../types/controls';
import { Icon, type IconName, SpringPressable, Text } from '../shared';

interface StarterPromptProps extends LabeledAction {
  icon: IconName;
}

export function StarterPrompt({ icon, label, onPress }: StarterPromptProps): ReactElement {
  const styles = useStyles();

  return (
    <SpringPressable aria-label={label} onPress={onPress} style={styles.prompt}>
      <Icon name={icon} size={18} color="accentText" />
      <Text variant="bodySmall" weight="medium" style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}
