import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { useStyles } from './IconCircle.styles';
import { getToneColors, useTheme, type Tone } from '../../theme';
import type { IconName } from '../../types/controls';

const ICON_SIZE_RATIO = 0.46;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 40 }: IconCircleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(tone);

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </View>
  );
}
