import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionLink } from './ActionLink';
import { useStyles } from './ActionSummary.styles';
import type { ActionController, ActionStatus } from './types';
import type { Tone } from '../../theme';
import { Badge, Card, IconCircle, Text } from '../shared';

const STATUS_TONES: Record<ActionStatus, Tone> = {
  loading: 'accent',
  needsPermission: 'warning',
  unavailable: 'warning',
  needsChoice: 'accent',
  ready: 'accent',
  running: 'accent',
  done: 'success',
  cancelled: 'neutral',
  failed: 'error',
};

interface ActionSummaryProps {
  controller: ActionController;
  onReview?: () => void;
}

/** The compact card that stays in the transcript. */
export function ActionSummary({ controller, onReview }: ActionSummaryProps): ReactElement {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const { status, icon, title, sentence, outcomeSentence, result } = controller;
  const tone = STATUS_TONES[status];

  let footer: ReactNode = null;
  if (status === 'done') {
    footer = result;
  } else if (onReview && status !== 'running' && outcomeSentence === undefined) {
    footer = <ActionLink label={t('review')} onPress={onReview} />;
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <View accessible style={styles.body}>
        <View style={styles.header}>
          <IconCircle icon={icon} tone={tone} size={32} />
          <View style={styles.labels}>
            <Text variant="bodySmall" weight="semiBold" style={styles.title}>
              {title}
            </Text>
            <Badge label={t(`status.${status}`)} tone={tone} />
          </View>
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {status === 'cancelled' ? sentence : (outcomeSentence ?? sentence)}
        </Text>
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}
