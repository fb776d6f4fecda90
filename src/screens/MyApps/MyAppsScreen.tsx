import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppGrid } from './AppGrid';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { Screen, TabHeader } from '../../components/shared';
import type { TabScreenProps } from '../../types/navigation';

export function MyAppsScreen({ navigation }: TabScreenProps<'MyApps'>): ReactElement {
  const { t } = useTranslation('apps');

  return (
    <Screen>
      <TabHeader
        title={t('list.title')}
        action={{
          icon: 'plus',
          label: t('list.build'),
          onPress: () => navigation.navigate('AppBuilder'),
        }}
      />
      <OfflineBanner />
      <AppGrid />
    </Screen>
  );
}
