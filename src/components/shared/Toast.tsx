import { useEffect, type ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { FadeIn } from './FadeIn';
import { InlineAction } from './InlineAction';
import { Text } from './Text';
import { useStyles } from './Toast.styles';
import type { ToastRequest } from '../../contexts/OverlayContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

interface ToastProps {
  request: ToastRequest;
  onDismiss: () => void;
}

export function Toast({ request, onDismiss }: ToastProps): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarClearance();
  const { message, action } = request;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onDismiss, request.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [request, onDismiss]);

  return (
    <KeyboardStickyView pointerEvents="box-none" style={[styles.container, { bottom }]}>
      <FadeIn style={[styles.toast, !action && styles.nonInteractive]}>
        <Text role="status" variant="bodySmall" color="onAccent" style={styles.message}>
          {message}
        </Text>
        {action && (
          <InlineAction
            label={action.label}
            color="toastAction"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </FadeIn>
    </KeyboardStickyView>
  );
}
