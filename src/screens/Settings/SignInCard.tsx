import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmedActionRow } from './ConfirmedActionRow';
import { Card, LIST_ROW_TEXT_INSET, ListRow, Separator } from '../../components/shared';
import { useSignOut, useSignOutOthers } from '../../hooks/useAccount';
import { useUnsentCount } from '../../hooks/useOutbox';

export function SignInCard(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const signOut = useSignOut();
  const signOutOthers = useSignOutOthers();
  const unsentCount = useUnsentCount();

  const signOutMessage =
    unsentCount > 0
      ? t('signOut.unsentMessage', { count: unsentCount })
      : t('signOut.confirmMessage');

  return (
    <Card isPadded={false}>
      <ListRow
        icon="key"
        title={t('passkeys.title')}
        subtitle={t('passkeys.hint')}
        hasChevron
        onPress={() => navigation.navigate('Passkeys')}
      />
      <Separator inset={LIST_ROW_TEXT_INSET} />
      <ConfirmedActionRow
        icon="smartphone"
        tone="warning"
        title={t('signOutOthers.label')}
        subtitle={t('signOutOthers.hint')}
        confirmation={{
          title: t('signOutOthers.confirmTitle'),
          message: t('signOutOthers.confirmMessage'),
        }}
        successMessage={t('signOutOthers.done')}
        mutation={signOutOthers}
      />
      <Separator inset={LIST_ROW_TEXT_INSET} />
      <ConfirmedActionRow
        icon="log-out"
        tone="neutral"
        title={t('signOut.label')}
        confirmation={{ title: t('signOut.confirmTitle'), message: signOutMessage }}
        mutation={signOut}
      />
    </Card>
  );
}
