import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useAppMenu } from './hooks/useAppMenu';
import { useStyles } from './MyApps.styles';
import { AppCard, AppCardSkeleton } from '../../components/apps/AppCard';
import { OpenBuildList } from '../../components/apps/OpenBuildList';
import { EmptyState, ErrorState, FadeIn, SkeletonGroup, Text } from '../../components/shared';
import { useOpenBuilds } from '../../hooks/useBuilds';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { getErrorMessage } from '../../i18n/errorMessage';
import { appsQuery } from '../../services/miniApps/apps';

const SKELETON_CARD_COUNT = 4;

export function AppGrid(): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useTabBarClearance();
  const columnCount = useIsNarrowLayout() ? 1 : 2;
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
    <FadeIn style={styles.fullRow}>
      <OpenBuildList
        builds={builds}
        onOpen={(buildId) => navigation.navigate('AppBuilder', { buildId })}
      />
    </FadeIn>
  );

  return (
    <FlatList
      // FlatList throws when numColumns changes without a remount.
      key={columnCount}
      data={apps}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      contentContainerStyle={[styles.grid, { paddingBottom }]}
      ListHeaderComponent={builds.length > 0 ? buildList : null}
      ListFooterComponent={apps.length > 0 ? OptionsHint : null}
      renderItem={({ item: app }) => (
        <FadeIn style={columnCount === 2 ? styles.halfRow : styles.fullRow}>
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

function OptionsHint(): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();

  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
      {t('list.optionsHint')}
    </Text>
  );
}

function AppGridSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <SkeletonGroup style={[styles.grid, styles.skeletonGrid]}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.halfRow}>
          <AppCardSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}
