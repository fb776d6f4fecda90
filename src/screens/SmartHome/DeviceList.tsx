import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { useStyles } from './SmartHome.styles';
import { DeviceTile } from '../../components/home/DeviceTile';
import { EmptyState, SectionHeading } from '../../components/shared';
import { usePendingDeviceCommands } from '../../hooks/useDevices';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { useTheme } from '../../theme';
import type { Device } from '../../types/api';
import { buildDeviceListItems, type DeviceListItem } from '../../utils/devices/areas';
import { applyPendingCommands } from '../../utils/devices/pendingCommands';

interface DeviceListProps {
  devices: Device[];
  header: ReactElement;
  disabled: boolean;
  isRefreshing: boolean;
  onRefresh?: () => void;
}

/** Rows are recycled within a type, so each type has one set of controls. */
function getItemType(item: DeviceListItem): string {
  if (item.type === 'area') {
    return item.type;
  }
  return item.device.isDimmable ? 'dimmableLight' : item.device.domain;
}

export function DeviceList({
  devices,
  header,
  disabled,
  isRefreshing,
  onRefresh,
}: DeviceListProps): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useTabBarClearance();
  const pendingCommands = usePendingDeviceCommands();

  return (
    <FlashList
      data={buildDeviceListItems(applyPendingCommands(devices, pendingCommands))}
      keyExtractor={(item) => item.key}
      getItemType={getItemType}
      renderItem={({ item }) =>
        item.type === 'area' ? (
          <SectionHeading title={item.area ?? t('list.noArea')} />
        ) : (
          <DeviceTile device={item.device} disabled={disabled} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="home"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={onRefresh && { label: t('list.checkAgain'), onPress: onRefresh }}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.accentText}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.surface}
        />
      }
      contentContainerStyle={{ ...styles.list, paddingBottom }}
    />
  );
}
