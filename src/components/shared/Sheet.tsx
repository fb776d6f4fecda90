import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from './Sheet.styles';
import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { motion, spacing } from '../../theme';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; not when `isOpen` becomes false. */
  onClose: () => void;
  /** The sheet's name for screen readers. */
  label: string;
  title?: string;
  children: ReactNode;
}

/**
 * A bottom sheet sized to its content. `children` render in `SheetHost`, outside the route and one
 * commit later, so the state of a text input must be kept inside them.
 */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  const isVisible = useIsFocused() && isOpen;

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;

  return (
    <Portal>
      <SheetBackdrop onPress={panelProps.onClose} />
      <SheetPanel {...panelProps} />
    </Portal>
  );
}

function SheetBackdrop({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Animated.View
      entering={FadeIn.duration(motion.shortDurationMs)}
      exiting={FadeOut.duration(motion.shortDurationMs)}
      style={styles.layer}
    >
      <Pressable
        role="button"
        aria-label={t('dismiss')}
        onPress={() => onPress()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

function SheetPanel({ onClose, label, title, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useSheetRegistration();
  useAndroidBack(onClose);
  useAnnouncement(label);

  return (
    <Animated.View exiting={SlideOutDown} pointerEvents="box-none" style={styles.layer}>
      <BottomSheet
        // The library's defaults merge the content into one accessibility element named in English.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        topInset={insets.top + spacing.lg}
        keyboardBlurBehavior="restore"
        enablePanDownToClose
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {title ? (
              <Text role="heading" variant="subtitle" numberOfLines={2}>
                {title}
              </Text>
            ) : null}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

function SheetBackground(): ReactElement {
  const styles = useStyles();

  return <View style={styles.background} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();

  return <View style={styles.handle} />;
}
