import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceOverview } from './DeviceOverview';
import { DeviceSkeleton } from './DeviceSkeleton';
import { useHubMenu } from './hooks/useHubMenu';
import { useLinkEditing } from './hooks/useLinkEditing';
import { HubLinkForm } from './HubLinkForm';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { ErrorState, Screen, TabHeader } from '../../components/shared';
import { useHomeLink } from '../../hooks/useHomeLink';
import { getErrorMessage } from '../../i18n/errorMessage';

export function SmartHomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { data, error, refetch } = useHomeLink();
  const link = data?.link;
  const { isEditing, startEditing, markChanged, cancelEditing } = useLinkEditing(link?.id);
  const showHubMenu = useHubMenu(startEditing);

  const headerAction = isEditing
    ? ({ icon: 'x', label: t('common:cancel'), onPress: cancelEditing } as const)
    : ({ icon: 'more-horizontal', label: t('options.label'), onPress: showHubMenu } as const);

  function renderContent(): ReactElement {
    if (link === undefined) {
      return error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
      ) : (
        <DeviceSkeleton />
      );
    }
    if (link === null || isEditing) {
      return <HubLinkForm key={link?.id} currentAddress={link?.baseUrl} onChange={markChanged} />;
    }
    return <DeviceOverview linkStatus={link.status} onEnterToken={startEditing} />;
  }

  return (
    <Screen>
      <TabHeader title={t('title')} action={link ? headerAction : undefined} />
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}
