import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './Privacy.styles';
import { Introduction } from '../../components/account/Introduction';
import { SettingsPage } from '../../components/account/SettingsPage';
import { Card, IconCircle, Text } from '../../components/shared';

const SECTIONS = [
  { key: 'stored', icon: 'lock', tone: 'success' },
  { key: 'provider', icon: 'cpu', tone: 'accent' },
  { key: 'phone', icon: 'smartphone', tone: 'info' },
  { key: 'voice', icon: 'mic', tone: 'warning' },
  { key: 'control', icon: 'sliders', tone: 'neutral' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const styles = useStyles();

  return (
    <SettingsPage title={t('title')}>
      <Introduction icon="shield" title={t('headline')} message={t('summary')} />
      {SECTIONS.map(({ key, icon, tone }) => (
        <Card key={key}>
          <View style={styles.sectionHeader}>
            <IconCircle icon={icon} tone={tone} />
            <Text role="heading" weight="semiBold" style={styles.sectionTitle}>
              {t(`${key}.title`)}
            </Text>
          </View>
          {t(`${key}.paragraphs`, { returnObjects: true }).map((paragraph) => (
            <Text key={paragraph} variant="bodySmall" color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </SettingsPage>
  );
}
