import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DataCard } from './DataCard';
import { DeletionCard } from './DeletionCard';
import { IdentityCard } from './IdentityCard';
import { SignInCard } from './SignInCard';
import { SettingsPage } from '../../components/account/SettingsPage';
import { CalendarSettingsCard } from '../../components/calendar/CalendarSettingsCard';
import { Text } from '../../components/shared';
import { VoiceSettingsCard } from '../../components/voice/VoiceSettingsCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <SettingsPage title={t('title')}>
      <IdentityCard />
      <VoiceSettingsCard />
      <CalendarSettingsCard />
      <DataCard />
      <SignInCard />
      <DeletionCard />
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </SettingsPage>
  );
}
