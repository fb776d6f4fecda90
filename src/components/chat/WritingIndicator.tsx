import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './WritingIndicator.styles';
import { SkeletonGroup } from '../shared';

export function WritingIndicator(): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();

  return (
    <SkeletonGroup label={t('message.writing')} style={styles.dots}>
      <View style={styles.dot} />
      <View style={styles.dot} />
      <View style={styles.dot} />
    </SkeletonGroup>
  );
}
