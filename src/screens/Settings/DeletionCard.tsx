import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmedActionRow } from './ConfirmedActionRow';
import { Card, LIST_ROW_TEXT_INSET, Separator } from '../../components/shared';
import { useDeleteAccount, useDeleteAllData } from '../../hooks/useAccount';

export function DeletionCard(): ReactElement {
  const { t } = useTranslation('settings');
  const deleteAllData = useDeleteAllData();
  const deleteAccount = useDeleteAccount();

  return (
    <Card isPadded={false}>
      <ConfirmedActionRow
        icon="trash-2"
        tone="error"
        title={t('deleteData.label')}
        subtitle={t('deleteData.hint')}
        confirmation={{
          title: t('deleteData.confirmTitle'),
          message: t('deleteData.confirmMessage'),
        }}
        successMessage={t('deleteData.done')}
        mutation={deleteAllData}
      />
      <Separator inset={LIST_ROW_TEXT_INSET} />
      <ConfirmedActionRow
        icon="user-x"
        tone="error"
        title={t('deleteAccount.label')}
        subtitle={t('deleteAccount.hint')}
        confirmation={{
          title: t('deleteAccount.confirmTitle'),
          message: t('deleteAccount.confirmMessage'),
        }}
        mutation={deleteAccount}
      />
    </Card>
  );
}
