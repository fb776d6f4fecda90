import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeviceList } from './DeviceList';
import { DeviceSkeleton } from './DeviceSkeleton';
import { useHubConnection } from './hooks/useHubConnection';
import { useStyles } from './SmartHome.styles';
import { HubStatusLine } from '../../components/home/HubStatusLine';
import { Banner, ErrorState } from '../../components/shared';
import { useDevices } from '../../hooks/useDevices';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { HomeLink } from '../../types/api';

interface DeviceOverviewProps {
  linkStatus: HomeLink['status'];
  onEnterToken: () => void;
}

export function DeviceOverview({ linkStatus, onEnterToken }: DeviceOverviewProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const { data, error, refetch } = useDevices();
  const { status, failureMessage, isRefreshing, refreshDevices } = useHubConnection(linkStatus);

  if (!data && error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  }
  if (!data) {
    return <DeviceSkeleton />;
  }

  const header = (
    <View style={styles.listHeader}>
      <HubStatusLine
        status={status}
        updatedAt={data.updatedAt}
        isRefreshing={isRefreshing}
        onRefresh={refreshDevices}
      />
      {status === 'unreachable' && (
        <Banner
          tone="warning"
          message={failureMessage}
          action={refreshDevices && { label: t('common:retry'), onPress: refreshDevices }}
        />
      )}
      {status === 'unauthorized' && (
        <Banner
          icon="key"
          message={t('status.tokenNeeded')}
          action={{ label: t('status.enterToken'), onPress: onEnterToken }}
        />
      )}
    </View>
  );

  return (
    <DeviceList
      devices={data.devices}
      header={header}
      disabled={status !== 'ok'}
      isRefreshing={isRefreshing}
      onRefresh={refreshDevices}
    />
  );
}
