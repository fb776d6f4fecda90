import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View, type Role } from 'react-native';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { LIST_ROW_ICON_SIZE, useStyles } from './ListRow.styles';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { useTheme, type Tone } from '../../theme';
import type { IconName } from '../../types/controls';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon. `error` marks a destructive row and colours its title too. */
  tone?: Tone;
  value?: string;
  /** A control here needs a row without `onPress`: screen readers cannot reach nested controls. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: Role;
  hasChevron?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  onPress,
  role,
  hasChevron = false,
  isLoading = false,
  disabled = false,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} size={LIST_ROW_ICON_SIZE} />}
      <View style={styles.labels}>
        <Text weight="medium" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="bodySmall" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isLoading && <ActivityIndicator color={colors.accentText} aria-hidden />}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <SpringPressable
      role={role}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </SpringPressable>
  );
}
