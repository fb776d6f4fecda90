import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from './Screen.styles';

interface ScreenProps {
  background?: 'background' | 'surface';
  /** Vertical safe-area edges to pad. Tabs omit `bottom`, since they scroll under the tab bar. */
  edges?: readonly ('top' | 'bottom')[];
  /** Shrinks the content to the space above the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({
  background = 'background',
  edges = ['top'],
  avoidsKeyboard = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const safeAreaPadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, styles[background], safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
