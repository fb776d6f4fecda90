import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from './SettingsPage.styles';
import { OfflineBanner } from '../offline/OfflineBanner';
import { BarHeader, FadeIn, Screen } from '../shared';

interface SettingsPageProps {
  title: string;
  children: ReactNode;
}

/** A screen of scrolling cards under a bar with Back. */
export function SettingsPage({ title, children }: SettingsPageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <BarHeader title={title} />
      <OfflineBanner />
      {/* `tabIndex` lets a hardware keyboard scroll a page that has no controls. */}
      <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <FadeIn style={styles.content}>{children}</FadeIn>
      </ScrollView>
    </Screen>
  );
}
