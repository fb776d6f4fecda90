import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './FailedEntryNotice.styles';
import { useUserStore } from '../../contexts/UserStoreProvider';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { OutboxEntry } from '../../services/outbox/types';
import { Banner, Button } from '../shared';

/** Says why an outbox entry failed, and offers to retry or delete it. */
export function FailedEntryNotice({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { outbox } = useUserStore();
  const now = useCurrentTime();

  return (
    <View style={styles.notice}>
      <Banner message={t('notSent', { reason: getErrorMessage(entry.error, now) })} />
      <View style={styles.buttons}>
        <Button
          label={t('common:delete')}
          icon="trash-2"
          variant="text"
          size="small"
          onPress={() => void outbox.remove(entry.id)}
        />
        <Button
          label={t('common:retry')}
          icon="refresh-cw"
          variant="text"
          size="small"
          onPress={() => void outbox.retry(entry.id)}
        />
      </View>
    </View>
  );
}
