import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarHeader, type BarHeaderProps } from './BarHeader';
import { useStyles } from './FormLayout.styles';
import { Screen } from './Screen';
import { spacing } from '../../theme';

interface FormLayoutProps extends Omit<BarHeaderProps, 'children'> {
  title: string;
  /** Stays below the header while the form scrolls. */
  banner?: ReactNode;
  /** Stays at the bottom, and above the keyboard while that is open. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormLayout({
  leading = 'close',
  banner,
  footer,
  children,
  ...headerProps
}: FormLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen edges={['top', 'bottom']}>
      <BarHeader {...headerProps} leading={leading} />
      {banner}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.section}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={styles.footer}
      >
        {footer}
      </KeyboardStickyView>
    </Screen>
  );
}
