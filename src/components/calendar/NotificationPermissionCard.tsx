import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionCard } from '../shared';

export function NotificationPermissionCard(): ReactElement {
  const { t } = useTranslation('calendar');

  return (
    <PermissionCard
      icon="bell-off"
      title={t('alerts.permissionTitle')}
      message={t('alerts.permissionMessage')}
    />
  );
}
