import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useHubLinkForm } from './hooks/useHubLinkForm';
import { useStyles } from './HubLinkForm.styles';
import { Banner, Button, Icon, IconCircle, Text, TextField } from '../../components/shared';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { spacing } from '../../theme';

// Leaves room above the keyboard for the button and the focused field's hint.
const KEYBOARD_OFFSET = 140;

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface HubLinkFormProps {
  /** The address of the link that this form replaces. */
  currentAddress?: string;
  onChange: () => void;
}

export function HubLinkForm({ currentAddress, onChange }: HubLinkFormProps): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const tabBarClearance = useTabBarClearance();
  const isNarrow = useIsNarrowLayout();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsets = useRef({ baseUrl: 0, token: 0 });
  const tokenInput = useRef<TextInput>(null);
  const { values, errors, isTesting, setValue, submitForm } = useHubLinkForm(
    currentAddress ?? '',
    onChange,
  );

  // On a small screen, the field with the error can be outside the viewport.
  useEffect(() => {
    if (errors.baseUrl) {
      scrollView.current?.scrollTo({ y: fieldOffsets.current.baseUrl });
    } else if (errors.token) {
      scrollView.current?.scrollTo({ y: fieldOffsets.current.token });
    }
  }, [errors.baseUrl, errors.token]);

  // With large text, a fixed footer would leave no room for a field, so these scroll with the form.
  const submitControls = (
    <>
      {errors.form ? <Banner message={errors.form} /> : null}
      <Button label={t('link.submit')} isLoading={isTesting} onPress={submitForm} />
    </>
  );

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isNarrow && { paddingBottom: tabBarClearance }]}
      >
        <LinkIntroduction isReplacingLink={currentAddress !== undefined} />
        <View onLayout={({ nativeEvent }) => (fieldOffsets.current.baseUrl = nativeEvent.layout.y)}>
          <TextField
            {...VERBATIM_INPUT_PROPS}
            variant="card"
            label={t('link.address')}
            placeholder={t('link.addressPlaceholder')}
            hint={t('link.addressHint')}
            value={values.baseUrl}
            error={errors.baseUrl}
            inputMode="url"
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={(text) => setValue('baseUrl', text)}
            onSubmitEditing={() => tokenInput.current?.focus()}
          />
        </View>
        <View onLayout={({ nativeEvent }) => (fieldOffsets.current.token = nativeEvent.layout.y)}>
          <TextField
            {...VERBATIM_INPUT_PROPS}
            ref={tokenInput}
            variant="card"
            label={t('link.token')}
            placeholder={t('link.tokenPlaceholder')}
            hint={t('link.tokenHint')}
            value={values.token}
            error={errors.token}
            secureTextEntry
            enterKeyHint="go"
            onChangeText={(text) => setValue('token', text)}
            onSubmitEditing={submitForm}
          />
        </View>
        <PrivacyNote />
        {isNarrow && submitControls}
      </KeyboardAwareScrollView>
      {!isNarrow && (
        <KeyboardStickyView
          offset={{ opened: tabBarClearance - spacing.md }}
          style={[styles.footer, { paddingBottom: tabBarClearance }]}
        >
          {submitControls}
        </KeyboardStickyView>
      )}
    </>
  );
}

function LinkIntroduction({ isReplacingLink }: { isReplacingLink: boolean }): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.introduction}>
      {!isNarrow && <IconCircle icon="home" size={56} />}
      <View style={styles.rowText}>
        <Text role="heading" variant="subtitle" weight="semiBold">
          {t(isReplacingLink ? 'link.changeTitle' : 'link.title')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(isReplacingLink ? 'link.changeIntroduction' : 'link.introduction')}
        </Text>
      </View>
    </View>
  );
}

function PrivacyNote(): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();

  return (
    <View style={styles.privacyNote}>
      <Icon name="lock" size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.rowText}>
        {t('link.privacy')}
      </Text>
    </View>
  );
}
