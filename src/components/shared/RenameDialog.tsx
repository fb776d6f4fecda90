import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';
import type { NameRequest } from '../../contexts/OverlayContext';

interface RenameDialogProps extends NameRequest {
  onResult: (name: string | null) => void;
}

export function RenameDialog({
  title,
  label,
  initialValue,
  maxLength,
  onResult,
}: RenameDialogProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [name, setName] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const trimmedName = name.trim();

  function submitName(): void {
    setIsSubmitted(true);
    if (trimmedName) onResult(trimmedName);
  }

  return (
    <Dialog
      title={title}
      onCancel={() => onResult(null)}
      // On Android, `autoFocus` runs before the modal's window exists and opens no keyboard.
      onShow={() => inputRef.current?.focus()}
      buttons={
        <>
          <Button label={t('save')} onPress={submitName} />
          <Button label={t('cancel')} variant="secondary" onPress={() => onResult(null)} />
        </>
      }
    >
      <TextField
        ref={inputRef}
        label={label}
        value={name}
        error={isSubmitted && !trimmedName ? t('nameRequired') : undefined}
        maxLength={maxLength}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
