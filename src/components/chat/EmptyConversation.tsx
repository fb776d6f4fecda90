import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Bubble } from './Bubble';
import { useStyles } from './EmptyConversation.styles';
import { StarterPrompt } from './StarterPrompt';
import { BrandMark, FadeIn, Text } from '../shared';

const PROMPTS = [
  { name: 'ideas', icon: 'zap' },
  { name: 'reminder', icon: 'bell' },
  { name: 'agenda', icon: 'calendar' },
  { name: 'app', icon: 'grid' },
] as const;

interface EmptyConversationProps {
  onSelectPrompt: (content: string) => void;
}

export function EmptyConversation({ onSelectPrompt }: EmptyConversationProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <FadeIn style={styles.content}>
        <View style={styles.ring}>
          <BrandMark size={84} />
        </View>
        <Bubble sender="assistant">
          <Text>{t('welcome.greeting')}</Text>
        </Bubble>
        <View style={styles.prompts}>
          {PROMPTS.map(({ name, icon }) => {
            const content = t(`welcome.prompts.${name}`);
            return (
              <StarterPrompt
                key={name}
                icon={icon}
                label={content}
                onPress={() => onSelectPrompt(content)}
              />
            );
          })}
        </View>
      </FadeIn>
    </ScrollView>
  );
}
