import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './AppRunner.styles';
import { Banner, Button, Sheet, Text } from '../../components/shared';
import { useUserStore } from '../../contexts/UserStoreProvider';
import { getErrorMessage } from '../../i18n/errorMessage';
import { keepLocalCopy, keepRemoteCopy } from '../../services/miniApps/appDataConflicts';

interface ConflictChoiceProps {
  appId: string;
  onRemoteCopyKept: () => void;
}

export function ConflictChoice({ appId, onRemoteCopyKept }: ConflictChoiceProps): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const { cache, outbox } = useUserStore();
  const [isSheetOpen, setIsSheetOpen] = useState(true);

  const {
    mutate: keepCopy,
    error,
    isPending,
  } = useMutation({
    async mutationFn(copy: 'local' | 'remote') {
      if (copy === 'local') {
        await keepLocalCopy(cache, outbox, appId);
      } else {
        await keepRemoteCopy(cache, outbox, appId);
        onRemoteCopyKept();
      }
    },
  });

  return (
    <>
      <Banner
        tone="warning"
        message={t('conflict.notice')}
        action={{ label: t('conflict.choose'), onPress: () => setIsSheetOpen(true) }}
        style={styles.notice}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        label={t('conflict.title')}
        title={t('conflict.title')}
      >
        <Text color="textSecondary">{t('conflict.message')}</Text>
        {error && <Banner message={getErrorMessage(error)} />}
        <Button
          label={t('conflict.keepLocal')}
          disabled={isPending}
          onPress={() => keepCopy('local')}
        />
        <Button
          variant="secondary"
          label={t('conflict.keepRemote')}
          disabled={isPending}
          onPress={() => keepCopy('remote')}
        />
      </Sheet>
    </>
  );
}
