import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './HubStatusLine.styles';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import { useTheme, type ColorName } from '../../theme';
import type { HubStatus } from '../../types/devices';
import { formatRelativeTime } from '../../utils/dateFormat';
import { IconButton, Text } from '../shared';

const STATUS_COLORS: Record<HubStatus, ColorName> = {
  ok: 'success',
  offline: 'warning',
  unreachable: 'warning',
  unauthorized: 'error',
};

interface HubStatusLineProps {
  status: HubStatus;
  updatedAt: string;
  isRefreshing: boolean;
  /** Omit it to disable the refresh button. */
  onRefresh?: () => void;
}

export function HubStatusLine({
  status,
  updatedAt,
  isRefreshing,
  onRefresh,
}: HubStatusLineProps): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { colors } = useTheme();
  const time = formatRelativeTime(updatedAt, useRegionalSettings(), useCurrentTime());

  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[STATUS_COLORS[status]] }]} />
      <View accessible style={styles.text}>
        <Text variant="bodySmall" weight="semiBold">
          {t(`status.${status}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {isRefreshing ? t('status.updating') : t('status.updated', { time })}
        </Text>
      </View>
      <IconButton
        icon="refresh-cw"
        iconSize={18}
        label={t('status.refresh')}
        color="textSecondary"
        disabled={!onRefresh || isRefreshing}
        onPress={() => onRefresh?.()}
      />
    </View>
  );
}
