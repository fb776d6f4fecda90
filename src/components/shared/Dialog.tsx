import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useStyles } from './Dialog.styles';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onCancel: () => void;
  onShow?: () => void;
  buttons: ReactNode;
  children: ReactNode;
}

export function Dialog({ title, onCancel, onShow, buttons, children }: DialogProps): ReactElement {
  const styles = useStyles();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.container}
        >
          <View
            role="alertdialog"
            aria-label={title}
            onAccessibilityEscape={onCancel}
            style={styles.dialog}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
            <View style={styles.buttons}>{buttons}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
