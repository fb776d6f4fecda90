import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TILE_SIZE, useStyles } from './AppCard.styles';
import { useUnsentAppData } from '../../hooks/useAppDataWrites';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import { radius, tileColors } from '../../theme';
import type { MiniApp } from '../../types/api';
import { formatDate } from '../../utils/dateFormat';
import { Badge, Skeleton, SpringPressable, Text } from '../shared';

interface AppCardProps {
  app: MiniApp;
  onPress: () => void;
  onLongPress: () => void;
}

function getIconLetter(name: string): string | undefined {
  return (/[\p{L}\p{N}]/u.exec(name)?.[0] ?? [...name][0])?.toUpperCase();
}

function getTileColor(appId: string): string | undefined {
  return tileColors[parseInt(appId.slice(-2), 16) % tileColors.length];
}

export function AppCard({ app, onPress, onLongPress }: AppCardProps): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const date = formatDate(app.updatedAt, useRegionalSettings());
  const hasFailedWrite = useUnsentAppData(app.id).some(({ error }) => error !== null);

  return (
    <SpringPressable
      aria-label={t(hasFailedWrite ? 'list.failedCardLabel' : 'list.cardLabel', {
        name: app.name,
        date,
      })}
      longPressLabel={t('list.options')}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <View style={[styles.tile, { backgroundColor: getTileColor(app.id) }]}>
        <Text variant="headline" color="onAccent" allowFontScaling={false}>
          {getIconLetter(app.name)}
        </Text>
      </View>
      <View>
        <Text weight="semiBold" numberOfLines={2}>
          {app.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {date}
        </Text>
      </View>
      {hasFailedWrite && <Badge label={t('list.failedWrite')} icon="alert-circle" tone="warning" />}
    </SpringPressable>
  );
}

export function AppCardSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <Skeleton width={TILE_SIZE} height={TILE_SIZE} radius={radius.lg} />
      <Skeleton width="80%" height={16} />
      <Skeleton width="50%" height={12} />
    </View>
  );
}
