import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaList } from './AgendaList';
import { useAlertPermissionPrompt } from './hooks/useAlertPermissionPrompt';
import { NotificationPermissionCard } from '../../components/calendar/NotificationPermissionCard';
import { ScheduleLoadState } from '../../components/calendar/ScheduleLoadState';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { EmptyState, Screen, Sheet, TabHeader } from '../../components/shared';
import { useScheduleItems } from '../../hooks/useScheduleItems';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { items, isComplete, loadError, reload } = useScheduleItems();
  const { askForPermission, isSheetOpen, closeSheet } = useAlertPermissionPrompt();

  function openEditor(): void {
    navigation.navigate('ScheduleEditor');
  }

  function renderContent(): ReactElement {
    if (items.length > 0) {
      return <AgendaList items={items} onNoAlertPress={askForPermission} />;
    }
    if (!isComplete) {
      return <ScheduleLoadState error={loadError} onRetry={reload} />;
    }
    return (
      <EmptyState
        icon="calendar"
        title={t('agenda.emptyTitle')}
        message={t('agenda.emptyMessage')}
        action={{ label: t('agenda.emptyAction'), onPress: openEditor }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('agenda.title')}
        action={{ icon: 'plus', label: t('agenda.add'), onPress: openEditor }}
      />
      <OfflineBanner />
      {renderContent()}

      <Sheet isOpen={isSheetOpen} onClose={closeSheet} label={t('alerts.permissionTitle')}>
        <NotificationPermissionCard />
      </Sheet>
    </Screen>
  );
}
