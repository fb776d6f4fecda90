import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useAppMenu } from './hooks/useAppMenu';
import { useStyles } from './MyApps.styles';
import { AppCard, AppCardSkeleton } from '../../components/apps/AppCard';
import { OpenBuildList } from '../../components/apps/OpenBuildList';
import { EmptyState, ErrorState, FadeIn, SkeletonGroup } from '../../components/shared';
import { useOpenBuilds } from '../../hooks/useBuilds';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { getErrorMessage } from '../../i18n/errorMessage';
import { appsQuery } from '../../services/apps';

const SKELETON_CARD_COUNT = 4;

export function AppGrid(): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useTabBarClearance();
  const showAppMenu = useAppMenu();
  const { data: apps, error, refetch } = useQuery(appsQuery);
  const builds = useOpenBuilds().filter(({ kind }) => kind === 'create');

  if (!apps && error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  }
  if (!apps) {
    return <AppGridSkeleton />;
  }
  if (apps.length === 0 && builds.length === 0) {
    return (
      <EmptyState
        icon="grid"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.buildFirst'), onPress: () => navigation.navigate('AppBuilder') }}
      />
    );
  }

  const buildList = (
    <FadeIn style={styles.builds}>
      <OpenBuildList
        builds={builds}
        onOpen={(buildId) => navigation.navigate('AppBuilder', { buildId })}
      />
    </FadeIn>
  );

  return (
    <FlatList
      data={apps}
      numColumns={2}
      keyExtractor={({ id }) => id}
      contentContainerStyle={[styles.grid, { paddingBottom }]}
      ListHeaderComponent={builds.length > 0 ? buildList : null}
      renderItem={({ item: app }) => (
        <FadeIn style={styles.cell}>
          <AppCard
            app={app}
            onPress={() => navigation.navigate('AppRunner', { appId: app.id })}
            onLongPress={() => showAppMenu(app)}
          />
        </FadeIn>
      )}
    />
  );
}

function AppGridSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <SkeletonGroup style={[styles.grid, styles.skeletonGrid]}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <AppCardSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}
