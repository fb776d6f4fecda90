import { useTranslation } from 'react-i18next';

import { useOverlays } from '../contexts/OverlayContext';
import { useUserStore } from '../contexts/UserStoreProvider';
import { playHaptic } from '../services/haptics';
import { scheduleWriteOperation } from '../services/outbox/scheduleOperations';
import type { ReminderItem, ScheduleChanges, ScheduleItem, ScheduleWrite } from '../types/schedule';
import { getCompletionChanges } from '../utils/schedule/completion';
import { getTitle } from '../utils/schedule/occurrences';

/** Each command works offline. It resolves to false, after a toast, when storage fails. */
interface ScheduleCommands {
  createItem: (item: ScheduleItem) => Promise<boolean>;
  updateItem: (item: ScheduleItem, changes: ScheduleChanges) => Promise<boolean>;
  deleteItem: (item: ScheduleItem) => Promise<boolean>;
  tickOccurrence: (reminder: ReminderItem, start: number) => Promise<boolean>;
  untickOccurrence: (reminder: ReminderItem, start: number) => Promise<boolean>;
}

export function useScheduleCommands(): ScheduleCommands {
  const { t } = useTranslation(['calendar', 'common']);
  const { outbox } = useUserStore();
  const { showToast } = useOverlays();

  async function saveWrite(write: ScheduleWrite): Promise<boolean> {
    try {
      await outbox.enqueue(scheduleWriteOperation, write);
      return true;
    } catch (error) {
      console.error(`Failed to store the ${write.type} of item ${write.item.id}`, error);
      playHaptic('failure');
      showToast({ message: t('item.saveFailed') });
      return false;
    }
  }

  async function saveWithUndo(
    write: ScheduleWrite,
    undoWrite: ScheduleWrite,
    message: string,
  ): Promise<boolean> {
    const isSaved = await saveWrite(write);
    if (isSaved) {
      const action = { label: t('common:undo'), onPress: () => void saveWrite(undoWrite) };
      showToast({ message, action });
    }
    return isSaved;
  }

  function updateItem(item: ScheduleItem, changes: ScheduleChanges): Promise<boolean> {
    return saveWrite({ type: 'update', item, changes });
  }

  function deleteItem(item: ScheduleItem): Promise<boolean> {
    const message = t('item.deleted', { title: getTitle(item) });
    return saveWithUndo({ type: 'delete', item }, { type: 'create', item }, message);
  }

  function tickOccurrence(item: ReminderItem, start: number): Promise<boolean> {
    const { done, completedThrough, snoozedUntil } = item;
    return saveWithUndo(
      { type: 'update', item, changes: getCompletionChanges(item, start, true) },
      { type: 'update', item, changes: { done, completedThrough, snoozedUntil } },
      t('item.markedDone', { title: item.text }),
    );
  }

  return {
    createItem: (item) => saveWrite({ type: 'create', item }),
    updateItem,
    deleteItem,
    tickOccurrence,
    untickOccurrence: (item, start) => updateItem(item, getCompletionChanges(item, start, false)),
  };
}
