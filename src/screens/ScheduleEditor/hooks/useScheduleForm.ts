import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useScheduleCommands } from '../../../hooks/useScheduleCommands';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { playHaptic } from '../../../services/haptics';
import type { ScheduleItem } from '../../../types/schedule';
import { createBlankForm, createItemForm, type ScheduleForm } from '../../../utils/schedule/form';
import { buildNewItem, getFormChanges } from '../../../utils/schedule/formFields';
import { type FormErrors, validateForm } from '../../../utils/schedule/formValidation';

export interface FormState {
  form: ScheduleForm;
  errors: FormErrors;
  changeForm: (changes: Partial<ScheduleForm>) => void;
}

interface ScheduleFormController extends FormState {
  /** The first error, once the user has tried to save. Its field may be scrolled out of view. */
  saveError: string | undefined;
  saveItem: () => Promise<void>;
  deleteItem: (item: ScheduleItem) => Promise<void>;
}

function findFirstError(errors: FormErrors): string | undefined {
  return Object.values(errors).find(Boolean);
}

/** Edits `item`, or a new item of the given `kind` when `item` is undefined. */
export function useScheduleForm(
  item: ScheduleItem | undefined,
  kind: ScheduleItem['kind'],
  timeZone: string,
): ScheduleFormController {
  const navigation = useNavigation();
  const commands = useScheduleCommands();
  const { requestPermission } = useNotificationPermission();
  const now = useCurrentTime().getTime();

  // One id per editor makes a double tap on Save create one item.
  const [newItemId] = useState(() => randomUUID());
  const [initialForm] = useState(() =>
    item ? createItemForm(item, timeZone) : createBlankForm(kind, now, timeZone),
  );
  const [form, setForm] = useState(initialForm);
  const [submittedAt, setSubmittedAt] = useState<number | null>(null);
  const guard = useUnsavedChangesGuard(JSON.stringify(form) !== JSON.stringify(initialForm));

  const savedForm = item && initialForm;
  const errors = validateForm(form, savedForm, Math.max(now, submittedAt ?? now));

  function closeEditor(): void {
    if (navigation.isFocused()) {
      guard.leaveWithoutPrompt(() => navigation.goBack());
    }
  }

  async function saveItem(): Promise<void> {
    const savedAt = Date.now();
    setSubmittedAt(savedAt);
    if (findFirstError(validateForm(form, savedForm, savedAt))) {
      playHaptic('failure');
      return;
    }

    const isSaved = await (item
      ? commands.updateItem(item, getFormChanges(form, initialForm, savedAt))
      : commands.createItem(buildNewItem(newItemId, form, savedAt)));
    if (!isSaved) {
      return;
    }

    playHaptic('confirm');
    closeEditor();
    if (form.type !== 'event' || form.alarmMinutes !== null) {
      await requestPermission();
    }
  }

  async function deleteItem(itemToDelete: ScheduleItem): Promise<void> {
    if (await commands.deleteItem(itemToDelete)) {
      closeEditor();
    }
  }

  return {
    form,
    // An empty title is an error only after the user has tried to save.
    errors: submittedAt === null ? { ...errors, title: undefined } : errors,
    saveError: submittedAt === null ? undefined : findFirstError(errors),
    changeForm: (changes) => setForm((currentForm) => ({ ...currentForm, ...changes })),
    saveItem,
    deleteItem,
  };
}
