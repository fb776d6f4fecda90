import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useStyles } from './PagingStatus.styles';
import type { PagedQueryState } from '../../hooks/usePagedQuery';
import { getErrorMessage } from '../../i18n/errorMessage';
import { useTheme } from '../../theme';
import { Banner } from '../shared';

/** Shows, at the edge of a list, that its next page is loading or has failed. */
export function PagingStatus({ paging }: { paging: PagedQueryState }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  if (paging.isLoadingMore) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.accentText}
        style={styles.status}
      />
    );
  }
  if (!paging.hasLoadMoreFailed) {
    return null;
  }

  return (
    <Banner
      message={getErrorMessage(paging.error)}
      action={{ label: t('retry'), onPress: paging.loadMore }}
      style={styles.status}
    />
  );
}
