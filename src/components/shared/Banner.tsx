import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from './Banner.styles';
import { Icon } from './Icon';
import { InlineAction } from './InlineAction';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { getToneColors, useTheme, type Tone } from '../../theme';
import type { IconName, LabeledAction } from '../../types/controls';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'error',
  icon = 'alert-circle',
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(tone);
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(message);

  return (
    <View
      style={[
        styles.banner,
        isNarrow && styles.wrapping,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text role="alert" variant="bodySmall" style={styles.message}>
        {message}
      </Text>
      {action && (
        <InlineAction {...action} color={foreground} style={isNarrow && styles.stackedAction} />
      )}
    </View>
  );
}
