import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { IconButton, IconCircle, Text } from '../../../src/components/shared';
import { createUseStyles, radius, shadows, spacing } from '../../../src/theme';
import type { FakeDialer } from '../../adapters/dialer';

const useStyles = createUseStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    insetInline: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
}));

/** Stands in for the phone app by showing the number that it was opened with. */
export function DialerOverlay({ dialer }: { dialer: FakeDialer }): ReactElement | null {
  const styles = useStyles();
  const [number, setNumber] = useState<string | null>(null);

  useEffect(() => dialer.subscribe(setNumber), [dialer]);

  if (!number) return null;

  return (
    <View role="alert" aria-label="Dialer" style={styles.overlay}>
      <IconCircle icon="phone-call" tone="success" />
      <View style={styles.texts}>
        <Text variant="bodySmall">Dialer opened</Text>
        <Text variant="subtitle">{number}</Text>
      </View>
      <IconButton icon="x" label="Close dialer" onPress={() => setNumber(null)} />
    </View>
  );
}
