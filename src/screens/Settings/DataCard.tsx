import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './Settings.styles';
import { Banner, Card, LIST_ROW_TEXT_INSET, ListRow, Separator } from '../../components/shared';
import { useExportData } from '../../hooks/useAccount';
import { getErrorMessage } from '../../i18n/errorMessage';

export function DataCard(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const navigation = useNavigation();
  const { mutate: exportData, isPending, error } = useExportData();

  return (
    <Card isPadded={false}>
      <ListRow
        icon="shield"
        tone="success"
        title={t('privacy.title')}
        subtitle={t('privacy.hint')}
        hasChevron
        onPress={() => navigation.navigate('Privacy')}
      />
      <Separator inset={LIST_ROW_TEXT_INSET} />
      <ListRow
        icon="download"
        tone="info"
        title={t('export.label')}
        subtitle={t(isPending ? 'export.pending' : 'export.hint')}
        isLoading={isPending}
        onPress={exportData}
      />
      {error && <Banner message={getErrorMessage(error)} style={styles.rowError} />}
    </Card>
  );
}
