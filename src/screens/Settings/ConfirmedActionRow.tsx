import type { ReactElement } from 'react';

import { useStyles } from './Settings.styles';
import { Banner, ListRow, type IconName } from '../../components/shared';
import { useOverlays } from '../../contexts/OverlayContext';
import type { AccountMutation } from '../../hooks/useAccount';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { Tone } from '../../theme';

interface ConfirmedActionRowProps {
  icon: IconName;
  tone: Tone;
  /** Also the label of the dialog's confirm button. */
  title: string;
  subtitle?: string;
  confirmation: { title: string; message: string };
  successMessage?: string;
  mutation: AccountMutation;
}

/** A row that asks for confirmation, runs `mutation` and shows how it ended. */
export function ConfirmedActionRow({
  confirmation,
  successMessage,
  mutation,
  ...rowProps
}: ConfirmedActionRowProps): ReactElement {
  const styles = useStyles();
  const { requestConfirmation, showToast } = useOverlays();

  function showSuccessMessage(): void {
    if (successMessage) showToast({ message: successMessage });
  }

  async function confirmAction(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...confirmation,
      confirmLabel: rowProps.title,
      isDestructive: rowProps.tone === 'error',
    });
    if (isConfirmed) mutation.mutate(undefined, { onSuccess: showSuccessMessage });
  }

  return (
    <>
      <ListRow {...rowProps} isLoading={mutation.isPending} onPress={() => void confirmAction()} />
      {mutation.error && (
        <Banner message={getErrorMessage(mutation.error)} style={styles.rowError} />
      )}
    </>
  );
}
