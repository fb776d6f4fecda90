import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AgendaRowActions } from '../../../components/calendar/AgendaRow';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useScheduleCommands } from '../../../hooks/useScheduleCommands';
import { playHaptic } from '../../../services/haptics';
import type { ReminderItem, ScheduleItem } from '../../../types/schedule';
import { isOccurrenceDone } from '../../../utils/schedule/completion';
import { getTitle } from '../../../utils/schedule/occurrences';

export function useAgendaRowActions(): AgendaRowActions {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const { showOptionMenu } = useOverlays();
  const { deleteItem, tickOccurrence, untickOccurrence } = useScheduleCommands();

  function openItem({ kind, id }: ScheduleItem): void {
    navigation.navigate('ScheduleEditor', { kind, itemId: id });
  }

  function showItemMenu(item: ScheduleItem): void {
    showOptionMenu({
      title: getTitle(item),
      options: [
        { label: t('item.edit'), icon: 'edit-2', onSelect: () => openItem(item) },
        {
          label: item.recurrence ? t('item.deleteSeries') : t('common:delete'),
          icon: 'trash-2',
          isDestructive: true,
          onSelect: () => void deleteItem(item),
        },
      ],
    });
  }

  function toggleOccurrence(reminder: ReminderItem, start: number): void {
    const toggle = isOccurrenceDone(reminder, start) ? untickOccurrence : tickOccurrence;
    playHaptic('toggle');
    void toggle(reminder, start);
  }

  return { openItem, showItemMenu, toggleOccurrence };
}
