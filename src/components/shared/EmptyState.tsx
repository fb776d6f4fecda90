import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { useStyles } from './EmptyState.styles';
import { FadeIn } from './FadeIn';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import type { Tone } from '../../theme';
import type { IconName, LabeledAction } from '../../types/controls';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useTabBarClearance();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom }]}
    >
      <FadeIn style={styles.content}>
        <IconCircle icon={icon} tone={tone} size={80} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
        {action && <Button {...action} style={styles.action} />}
      </FadeIn>
    </ScrollView>
  );
}
