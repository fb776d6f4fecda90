import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './OfflineBanner.styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon, Text } from '../shared';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  // Every mounted screen has a banner, and only the visible one is announced.
  useAnnouncement(isFocused && !isOnline ? t('offline') : null);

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
