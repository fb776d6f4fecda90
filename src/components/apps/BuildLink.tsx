import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './BuildLink.styles';
import { hasErrorCode } from '../../services/api/ApiError';
import { createBuildQuery } from '../../services/miniApps/builds';
import { isBuildSaved } from '../../utils/buildStages';
import { ActionLink } from '../actions/ActionLink';
import { Text } from '../shared';

/** The footer of an action card: shows the build's stage and opens its result. */
export function BuildLink({ buildId }: { buildId: string }): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: build, error } = useQuery(createBuildQuery(buildId));

  function openResult(): void {
    if (build?.appId) {
      navigation.navigate('AppRunner', { appId: build.appId });
    } else {
      navigation.navigate('AppBuilder', { buildId });
    }
  }

  if (hasErrorCode(error, 'not_found')) {
    return (
      <Text variant="bodySmall" color="textSecondary" style={styles.notice}>
        {t('action.removed')}
      </Text>
    );
  }

  const label = !build || isBuildSaved(build) ? t('action.open') : t(`status.${build.status}`);
  return <ActionLink label={label} onPress={openResult} />;
}
