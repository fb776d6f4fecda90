import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { STAGE_MARKER_SIZE, useStyles } from './BuildProgress.styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme';
import type { Build } from '../../types/api';
import { BUILD_STAGES } from '../../utils/buildStages';
import { IconCircle, Text } from '../shared';

type StageState = 'finished' | 'current' | 'upcoming';

function getStageState(stage: Build['status'], { status }: Build): StageState {
  if (stage === status) {
    return 'current';
  }
  return BUILD_STAGES.indexOf(stage) < BUILD_STAGES.indexOf(status) ? 'finished' : 'upcoming';
}

export function BuildProgress({ build }: { build: Build }): ReactElement {
  const { t } = useTranslation('apps');
  useAnnouncement(t(`status.${build.status}`));

  return (
    <View role="list">
      {BUILD_STAGES.map((stage) => (
        <StageRow key={stage} stage={stage} build={build} />
      ))}
    </View>
  );
}

function StageRow({ stage, build }: { stage: Build['status']; build: Build }): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const state = getStageState(stage, build);
  const isCurrent = state === 'current';
  const title = t(`status.${stage}`);

  return (
    <View
      accessible
      role="listitem"
      aria-label={t(`progress.${state}`, { stage: title })}
      style={styles.stage}
    >
      <StageMarker state={state} />
      <View style={styles.labels}>
        <Text
          weight={isCurrent ? 'semiBold' : 'regular'}
          color={isCurrent ? 'text' : 'textSecondary'}
        >
          {title}
        </Text>
        {isCurrent && build.lineCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('progress.lineCount', { count: build.lineCount })}
          </Text>
        )}
      </View>
    </View>
  );
}

function StageMarker({ state }: { state: StageState }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  if (state === 'finished') {
    return <IconCircle icon="check" tone="success" size={STAGE_MARKER_SIZE} />;
  }
  if (state === 'current') {
    return <ActivityIndicator aria-hidden color={colors.accentText} style={styles.marker} />;
  }
  return <View style={[styles.marker, styles.upcomingMarker]} />;
}
