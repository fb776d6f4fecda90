import { useState, type ReactElement } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Screen } from '../../components/shared';
import { normalizeEmail } from '../../utils/signInInput';

export function SignInScreen(): ReactElement {
  const [emailText, setEmailText] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <Screen background="surface" edges={['top', 'bottom']}>
      {isCodeSent ? (
        <CodeStep email={normalizeEmail(emailText)} onBack={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep
          emailText={emailText}
          onChangeEmailText={setEmailText}
          onCodeSent={() => setIsCodeSent(true)}
        />
      )}
    </Screen>
  );
}
