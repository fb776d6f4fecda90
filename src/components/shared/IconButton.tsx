import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { useStyles } from './IconButton.styles';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { sizes, type ColorName } from '../../theme';
import type { IconName, LabeledAction } from '../../types/controls';

type IconButtonVariant = 'plain' | 'surface' | 'tinted' | 'filled';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'text',
  surface: 'text',
  tinted: 'accentText',
  filled: 'onAccent',
};

interface IconButtonProps
  extends LabeledAction, Omit<SpringPressableProps, 'children' | 'onPress'> {
  icon: IconName;
  variant?: IconButtonVariant;
  size?: number;
  iconSize?: number;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = sizes.touchTarget,
  iconSize,
  color,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <SpringPressable
      {...pressableProps}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={iconSize ?? size / 2} color={color ?? ICON_COLORS[variant]} />
    </SpringPressable>
  );
}
