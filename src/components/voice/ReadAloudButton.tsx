import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasAudioFocus } from '../../hooks/useHasAudioFocus';
import { useReadAloud } from '../../hooks/useReadAloud';
import { releaseAudioFocus } from '../../services/voice/audioFocus';
import { IconButton } from '../shared';

const ICON_SIZE = 18;

interface ReadAloudButtonProps {
  messageId: string;
  content: string;
}

export function ReadAloudButton({ messageId, content }: ReadAloudButtonProps): ReactElement {
  const { t } = useTranslation('voice');
  const { readMessage } = useReadAloud();
  const isReading = useHasAudioFocus(messageId);

  return (
    <IconButton
      icon={isReading ? 'square' : 'volume-2'}
      iconSize={ICON_SIZE}
      label={isReading ? t('readAloud.stop') : t('readAloud.start')}
      color={isReading ? 'accentText' : 'textSecondary'}
      onPress={isReading ? releaseAudioFocus : () => void readMessage(messageId, content)}
    />
  );
}
