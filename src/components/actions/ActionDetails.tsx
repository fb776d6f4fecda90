import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './ActionDetails.styles';
import type { ActionDetail } from './types';
import { Text } from '../shared';

export function ActionDetails({ details }: { details: ActionDetail[] }): ReactElement {
  const { t } = useTranslation('actions');
  const styles = useStyles();

  return (
    <View style={styles.details}>
      {details.map(({ label, value, previousValue }, index) => (
        <View key={index} accessible>
          <Text variant="caption" weight="medium" color="textSecondary">
            {label}
          </Text>
          <Text weight="medium">{value}</Text>
          {previousValue ? (
            <Text variant="bodySmall" color="textSecondary">
              {t('previousValue', { value: previousValue })}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}
