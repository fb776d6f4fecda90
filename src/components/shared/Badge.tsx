import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './Badge.styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { getToneColors, useTheme, type Tone } from '../../theme';
import type { IconName } from '../../types/controls';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(tone);

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="caption" weight="medium" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
