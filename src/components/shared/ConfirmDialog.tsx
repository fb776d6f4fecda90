import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import type { ConfirmationRequest } from '../../contexts/OverlayContext';

interface ConfirmDialogProps extends ConfirmationRequest {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResult,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      title={title}
      onCancel={() => onResult(false)}
      buttons={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onResult(true)}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={() => onResult(false)}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Dialog>
  );
}
