import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './AppRunner.styles';
import type { Improvement } from './hooks/useImprovement';
import { Banner } from '../../components/shared';

/** Keeps a running or failed improvement visible while its sheet is closed. */
export function ImprovementNotice({
  improvement,
}: {
  improvement: Improvement;
}): ReactElement | null {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const { build, isSheetOpen, openSheet } = improvement;

  if (!build || isSheetOpen) {
    return null;
  }

  const action = { label: t('improve.show'), onPress: openSheet };
  return build.status === 'failed' ? (
    <Banner message={t('improve.failed')} action={action} style={styles.notice} />
  ) : (
    <Banner
      tone="accent"
      icon="tool"
      message={t('improve.running')}
      action={action}
      style={styles.notice}
    />
  );
}
