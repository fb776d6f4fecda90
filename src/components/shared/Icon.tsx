import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { useTheme, type ColorName } from '../../theme';
import type { IconName } from '../../types/controls';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
