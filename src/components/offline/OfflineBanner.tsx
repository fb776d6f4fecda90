import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './OfflineBanner.styles';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon, Text } from '../shared';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }

  return (
    <View accessible role="status" style={styles.banner}>
      <Icon name="wifi-off" size={14} color="warning" />
      <Text variant="caption" weight="medium" style={styles.message}>
        {t('offline')}
      </Text>
    </View>
  );
}
