import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeechAccessCard } from './SpeechAccessCard';
import { useDictation, type DictationTarget } from '../../hooks/useDictation';
import { useTheme } from '../../theme';
import { IconButton, Sheet } from '../shared';

export function DictationButton(target: DictationTarget): ReactElement {
  const { t } = useTranslation('voice');
  const { colors } = useTheme();
  const { access, isDictating, toggleDictation } = useDictation(target);

  return (
    <>
      <IconButton
        icon="mic"
        label={isDictating ? t('dictation.stop') : t('dictation.start')}
        color={isDictating ? 'error' : 'textSecondary'}
        style={isDictating && { backgroundColor: colors.errorTint }}
        onPress={toggleDictation}
      />
      <Sheet
        isOpen={access.blocker !== null}
        label={t('dictation.title')}
        onClose={access.dismissBlocker}
      >
        <SpeechAccessCard access={access} onDeclineConsent={access.dismissBlocker} />
      </Sheet>
    </>
  );
}
