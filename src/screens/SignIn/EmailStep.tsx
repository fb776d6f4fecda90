import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useEmailSubmission } from './hooks/useEmailSubmission';
import { PasskeySignInButton } from './PasskeySignInButton';
import { RequestErrorBanner } from './RequestErrorBanner';
import { KEYBOARD_BOTTOM_OFFSET, useStyles } from './SignIn.styles';
import { Banner, BrandMark, Button, FadeIn, Text, TextField } from '../../components/shared';
import { useSession } from '../../contexts/SessionProvider';

const FORM_FADE_DELAY_MS = 120;

interface EmailStepProps {
  emailText: string;
  onChangeEmailText: (emailText: string) => void;
  onCodeSent: () => void;
}

export function EmailStep({
  emailText,
  onChangeEmailText,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const styles = useStyles();
  const { wasRevoked } = useSession();
  const { submitEmail, isPending, fieldError, requestError } = useEmailSubmission(
    emailText,
    onCodeSent,
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <FadeIn style={styles.brand}>
        <BrandMark size={88} />
        <Text role="heading" variant="largeTitle" style={styles.appName}>
          {t('appName')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('tagline')}
        </Text>
      </FadeIn>

      <FadeIn delayMs={FORM_FADE_DELAY_MS} style={styles.form}>
        {wasRevoked && <Banner tone="warning" icon="log-out" message={t('signedOutNotice')} />}
        <TextField
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          hint={t('email.hint')}
          error={fieldError}
          value={emailText}
          readOnly={isPending}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onChangeText={onChangeEmailText}
          onSubmitEditing={submitEmail}
        />
        <RequestErrorBanner error={requestError} onRetry={submitEmail} />
        <Button label={t('email.submit')} isLoading={isPending} onPress={submitEmail} />
        <PasskeySignInButton />
      </FadeIn>

      <Text variant="caption" color="textSecondary" align="center">
        {t('privacyNote')}
      </Text>
    </KeyboardAwareScrollView>
  );
}
