import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemForm } from './ItemForm';
import { ScheduleLoadState } from '../../components/calendar/ScheduleLoadState';
import { BarHeader, EmptyState, Screen } from '../../components/shared';
import { useScheduleItems } from '../../hooks/useScheduleItems';
import type { AppStackScreenProps } from '../../types/navigation';

export function ScheduleEditorScreen({
  route,
  navigation,
}: AppStackScreenProps<'ScheduleEditor'>): ReactElement {
  const { kind = 'event', itemId } = route.params ?? {};
  const { t } = useTranslation(['calendar', 'common']);
  const { items, isComplete, loadError, reload } = useScheduleItems();

  // The form stays on screen after its item is deleted, while the editor slides away.
  const listedItem = items.find(({ id }) => id === itemId);
  const [item, setItem] = useState(listedItem);
  if (listedItem && listedItem !== item) {
    setItem(listedItem);
  }

  if (item || itemId === undefined) {
    return <ItemForm key={itemId} item={item} kind={kind} />;
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <BarHeader leading="close" />
      {isComplete ? (
        <EmptyState
          icon="calendar"
          title={t('editor.missingTitle')}
          message={t('editor.missingMessage')}
          action={{ label: t('common:back'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <ScheduleLoadState error={loadError} onRetry={reload} />
      )}
    </Screen>
  );
}
