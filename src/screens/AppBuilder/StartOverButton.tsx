import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './AppBuilder.styles';
import { Button, IconButton } from '../../components/shared';
import { useOverlays } from '../../contexts/OverlayContext';
import { useCancelBuild } from '../../hooks/useBuilds';

interface StartOverButtonProps {
  buildId: string;
  isIconOnly?: boolean;
}

export function StartOverButton({
  buildId,
  isIconOnly = false,
}: StartOverButtonProps): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const { requestConfirmation } = useOverlays();
  const { mutate: cancelBuild, isPending } = useCancelBuild();

  async function confirmStartOver(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('builder.startOverTitle'),
      message: t('builder.startOverMessage'),
      confirmLabel: t('builder.startOver'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelBuild(buildId);
    }
  }

  const action = { label: t('builder.startOver'), onPress: () => void confirmStartOver() };
  return isIconOnly ? (
    <IconButton {...action} icon="rotate-ccw" disabled={isPending} />
  ) : (
    <Button {...action} variant="secondary" isLoading={isPending} style={styles.previewButton} />
  );
}
