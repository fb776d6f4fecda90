import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { useStyles } from './PermissionCard.styles';
import { Text } from './Text';
import { useAdapters } from '../../contexts/AdaptersProvider';
import type { IconName } from '../../types/controls';

interface PermissionCardProps {
  icon: IconName;
  title: string;
  message: string;
  style?: StyleProp<ViewStyle>;
  /** Replaces the button that opens the system settings. */
  children?: ReactNode;
}

export function PermissionCard({
  icon,
  title,
  message,
  style,
  children,
}: PermissionCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { systemSettings } = useAdapters();

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <IconCircle icon={icon} tone="warning" />
        <Text role="heading" weight="semiBold" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
      {children ?? (
        <Button label={t('openSettings')} size="small" onPress={() => void systemSettings.open()} />
      )}
    </Card>
  );
}
