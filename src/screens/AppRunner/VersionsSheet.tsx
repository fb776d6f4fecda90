import { useMutation, useQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './AppRunner.styles';
import {
  Badge,
  Banner,
  Button,
  Separator,
  Sheet,
  SkeletonRows,
  Text,
} from '../../components/shared';
import { useUserStore } from '../../contexts/UserStoreProvider';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import { getErrorMessage } from '../../i18n/errorMessage';
import { restoreAppVersion } from '../../services/api/generated';
import { createVersionsQuery, storeEditedApp } from '../../services/miniApps/apps';
import type { AppVersion, MiniApp } from '../../types/api';
import { formatDate, formatTime } from '../../utils/dateFormat';

interface VersionsSheetProps {
  app: MiniApp;
  isOpen: boolean;
  onClose: () => void;
}

export function VersionsSheet({ app, isOpen, onClose }: VersionsSheetProps): ReactElement {
  const { t } = useTranslation('apps');

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      label={t('versions.title')}
      title={t('versions.title')}
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('versions.hint')}
      </Text>
      <VersionList app={app} onRestored={onClose} />
    </Sheet>
  );
}

interface VersionListProps {
  app: MiniApp;
  onRestored: () => void;
}

function VersionList({ app, onRestored }: VersionListProps): ReactNode {
  const { t } = useTranslation();
  const { data: versions, error, refetch } = useQuery(createVersionsQuery(app.id));

  if (!versions && error) {
    const retry = { label: t('retry'), onPress: () => void refetch() };
    return <Banner message={getErrorMessage(error)} action={retry} />;
  }
  if (!versions) {
    return <SkeletonRows rowCount={2} />;
  }
  return versions.map((version) => (
    <Fragment key={version.id}>
      <Separator />
      <VersionRow app={app} version={version} onRestored={onRestored} />
    </Fragment>
  ));
}

interface VersionRowProps extends VersionListProps {
  version: AppVersion;
}

function VersionRow({ app, version, onRestored }: VersionRowProps): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const settings = useRegionalSettings();
  const isNarrow = useIsNarrowLayout();
  const { cache } = useUserStore();
  const { number, instruction, createdAt } = version;

  const restoration = useMutation({
    mutationFn: () => restoreAppVersion({ path: { appId: app.id, versionId: version.id } }),
    onSuccess: ({ data: restoredApp }) => storeEditedApp(cache, restoredApp),
  });

  return (
    <>
      <View style={isNarrow ? styles.stackedVersion : styles.version}>
        <View accessible style={!isNarrow && styles.versionLabels}>
          <Text weight="semiBold">{t('runner.version', { number })}</Text>
          <Text variant="bodySmall" numberOfLines={3}>
            {instruction}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('versions.createdAt', {
              day: formatDate(createdAt, settings),
              time: formatTime(createdAt, settings),
            })}
          </Text>
        </View>
        {version.id === app.currentVersionId ? (
          <View>
            <Badge label={t('versions.current')} icon="check" tone="accent" />
          </View>
        ) : (
          <Button
            variant="secondary"
            size="small"
            label={t('versions.restore')}
            accessibilityLabel={t('versions.restoreLabel', { number })}
            isLoading={restoration.isPending}
            onPress={() => restoration.mutate(undefined, { onSuccess: onRestored })}
          />
        )}
      </View>
      {restoration.error && <Banner message={getErrorMessage(restoration.error)} />}
    </>
  );
}
