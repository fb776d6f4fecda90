import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './Settings.styles';
import { AccentGradient, Card, Text } from '../../components/shared';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import { radius } from '../../theme';
import { formatDate } from '../../utils/dateFormat';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { email, createdAt } = useCurrentUser();
  const regionalSettings = useRegionalSettings();

  return (
    <Card style={styles.identityCard}>
      <View aria-hidden style={styles.avatar}>
        <AccentGradient borderRadius={radius.pill} />
        <Text variant="largeTitle" color="onAccent" allowFontScaling={false}>
          {email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View>
        <Text variant="subtitle" align="center" selectable>
          {email}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('memberSince', { date: formatDate(createdAt, regionalSettings) })}
        </Text>
      </View>
    </Card>
  );
}
