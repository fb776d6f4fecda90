import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CodeInput } from './CodeInput';
import { useCodeSubmission } from './hooks/useCodeSubmission';
import { RequestErrorBanner } from './RequestErrorBanner';
import { ResendCodeButton } from './ResendCodeButton';
import { KEYBOARD_BOTTOM_OFFSET, useStyles } from './SignIn.styles';
import { Introduction } from '../../components/account/Introduction';
import { BarHeader, Button, FadeIn, Text } from '../../components/shared';
import { useAndroidBack } from '../../hooks/useAndroidBack';

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'code' });
  const styles = useStyles();
  const { code, changeCode, submitCode, isPending, fieldError, requestError } =
    useCodeSubmission(email);
  useAndroidBack(onBack);

  const instruction = (
    <>
      {t('instruction')} <Text weight="medium">{email}</Text>
    </>
  );

  return (
    <>
      <BarHeader onLeadingPress={onBack} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <FadeIn>
          <Introduction icon="mail" title={t('title')} message={instruction} />
        </FadeIn>
        <View style={styles.form}>
          <CodeInput label={t('label')} code={code} error={fieldError} onChangeText={changeCode} />
          <RequestErrorBanner error={requestError} onRetry={submitCode} />
          <Button label={t('submit')} isLoading={isPending} onPress={submitCode} />
          <ResendCodeButton email={email} onCodeSent={() => changeCode('')} />
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}
