import { useNavigation } from '@react-navigation/native';
import { addMinutes } from 'date-fns/addMinutes';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useScheduleCommands } from './useScheduleCommands';
import { useAdapters } from '../contexts/AdaptersProvider';
import { useOverlays } from '../contexts/OverlayContext';
import { useUserStore } from '../contexts/UserStoreProvider';
import { findAlertItem } from '../services/schedule/findAlertItem';
import type { AlertResponse } from '../types/alerts';
import type { AppNavigation } from '../types/navigation';
import type { ScheduleItem } from '../types/schedule';
import { isOccurrenceDone } from '../utils/schedule/completion';
import { getTitle } from '../utils/schedule/occurrences';

const SNOOZE_MINUTES = 10;

/** Handles a tap on a notification and its Done and Snooze buttons. Mount it once. */
export function useAlertResponses(): void {
  const { t } = useTranslation('calendar');
  const { notifications } = useAdapters();
  const navigation = useNavigation<AppNavigation>();
  const userStore = useUserStore();
  const { showToast } = useOverlays();
  const { updateItem, tickOccurrence } = useScheduleCommands();

  async function snoozeItem(item: ScheduleItem): Promise<void> {
    const snoozedUntil = addMinutes(new Date(), SNOOZE_MINUTES).toISOString();
    if (await updateItem(item, { snoozedUntil })) {
      const message = t('alerts.snoozed', { title: getTitle(item), minuteCount: SNOOZE_MINUTES });
      showToast({ message });
    }
  }

  const handleResponse = useEffectEvent(async ({ action, target }: AlertResponse) => {
    const item = await findAlertItem(userStore, target);

    // The editor also explains an item that is deleted or cannot be loaded.
    if (action === 'open' || !item) {
      navigation.push('ScheduleEditor', { kind: target.kind, itemId: target.itemId });
    } else if (action === 'snooze') {
      await snoozeItem(item);
    } else if (item.kind === 'reminder' && !isOccurrenceDone(item, target.occurrenceStart)) {
      await tickOccurrence(item, target.occurrenceStart);
    }
  });

  useEffect(
    () => notifications.subscribeToResponses((response) => void handleResponse(response)),
    [notifications],
  );
}
