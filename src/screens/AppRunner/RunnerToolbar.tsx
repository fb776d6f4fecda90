import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './AppRunner.styles';
import { BarHeader, Button, IconButton, Text } from '../../components/shared';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MiniAppDetail } from '../../types/api';

// Below this width, at the default text size, a labelled button would cut off the app's name.
const MIN_WIDTH_FOR_LABEL = 360;

interface RunnerToolbarProps {
  app: MiniAppDetail;
  onImprove: () => void;
  onShowVersions: () => void;
}

export function RunnerToolbar({
  app,
  onImprove,
  onShowVersions,
}: RunnerToolbarProps): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const hasRoomForLabel = !useIsNarrowLayout(MIN_WIDTH_FOR_LABEL);
  const versionLabel = t('runner.version', { number: app.versionNumber });
  useAnnouncement(versionLabel);

  const improveProps = { icon: 'edit-3', label: t('improve.open'), onPress: onImprove } as const;
  const buttons = (
    <View style={styles.toolbarButtons}>
      {hasRoomForLabel ? (
        <Button {...improveProps} variant="text" size="small" />
      ) : (
        <IconButton {...improveProps} variant="tinted" />
      )}
      <IconButton icon="clock" label={t('versions.title')} onPress={onShowVersions} />
    </View>
  );

  return (
    <BarHeader trailing={buttons}>
      <View style={styles.titles}>
        <Text role="heading" weight="semiBold" numberOfLines={1}>
          {app.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {isOnline ? versionLabel : t('runner.offline', { version: versionLabel })}
        </Text>
      </View>
    </BarHeader>
  );
}
