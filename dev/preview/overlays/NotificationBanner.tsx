import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { BrandMark, Button, IconButton, Text } from '../../../src/components/shared';
import { createUseStyles, radius, shadows, spacing } from '../../../src/theme';
import type { AlertResponse, LocalNotification } from '../../../src/types/alerts';
import type { FakeNotifications } from '../../adapters/notifications';

const BUTTONS: { label: string; action: AlertResponse['action'] }[] = [
  { label: 'Open', action: 'open' },
  { label: 'Done', action: 'done' },
  { label: 'Snooze', action: 'snooze' },
];

const useStyles = createUseStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'space-around' },
}));

interface NotificationBannerProps {
  notifications: FakeNotifications;
}

/** Stands in for the system's banner. Shows fired notifications one at a time, oldest first. */
export function NotificationBanner({
  notifications,
}: NotificationBannerProps): ReactElement | null {
  const styles = useStyles();
  const [queue, setQueue] = useState<LocalNotification[]>([]);

  useEffect(
    () => notifications.subscribeToFired((fired) => setQueue((current) => [...current, fired])),
    [notifications],
  );

  const [notification, ...remainingQueue] = queue;
  if (!notification) {
    return null;
  }

  const { title, body, target } = notification;
  return (
    <View role="alert" aria-label="Notification" style={styles.banner}>
      <View style={styles.summary}>
        <BrandMark size={40} />
        <View style={styles.texts}>
          <Text weight="semiBold">{title}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {body}
          </Text>
        </View>
        <IconButton icon="x" label="Dismiss" onPress={() => setQueue(remainingQueue)} />
      </View>

      {target && (
        <View style={styles.buttons}>
          {BUTTONS.map(({ label, action }) => (
            <Button
              key={action}
              label={label}
              variant="text"
              size="small"
              onPress={() => {
                setQueue(remainingQueue);
                notifications.respond({ action, target });
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}
