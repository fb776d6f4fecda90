import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { useTalkMode } from './hooks/useTalkMode';
import { TalkActionCard } from './TalkActionCard';
import { TalkCaptions } from './TalkCaptions';
import { TalkControls } from './TalkControls';
import { useStyles } from './TalkMode.styles';
import { isActive } from './talkReducer';
import { TalkStatus } from './TalkStatus';
import { FadeIn, Screen, Text } from '../../components/shared';
import { SpeechAccessCard } from '../../components/voice/SpeechAccessCard';
import type { AppStackScreenProps } from '../../types/navigation';

export function TalkModeScreen({
  navigation,
  route,
}: AppStackScreenProps<'TalkMode'>): ReactElement {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const [conversationId] = useState(() => route.params?.conversationId ?? randomUUID());
  const { state, access, action, voiceLevel, pauseTalk, skipResponse, endTalk } =
    useTalkMode(conversationId);
  const hasCard = access.blocker !== null || action !== null;

  useEffect(() => {
    if (state.phase === 'ended') navigation.goBack();
  }, [state.phase, navigation]);

  return (
    <Screen edges={['top', 'bottom']}>
      {isActive(state.phase) && <KeepAwake />}

      {/* Screen readers read the content of both exit areas, and use the close button instead. */}
      <Pressable accessible={false} onPress={endTalk} style={styles.statusArea}>
        <TalkStatus state={state} voiceLevel={voiceLevel} hasCard={hasCard} />
      </Pressable>

      {/* The key returns the scroll position to the top for each new turn. */}
      <ScrollView key={state.replyId} contentContainerStyle={styles.content}>
        <Pressable accessible={false} onPress={endTalk} style={styles.captionArea}>
          <TalkCaptions state={state} showsResponse={!hasCard} />
        </Pressable>

        {action && (
          <FadeIn style={styles.card}>
            <TalkActionCard action={action} />
          </FadeIn>
        )}
        {access.blocker && (
          <FadeIn style={styles.card}>
            <SpeechAccessCard access={access} onDeclineConsent={endTalk} />
          </FadeIn>
        )}

        <Text variant="caption" color="textSecondary" align="center" style={styles.exitHint}>
          {state.phase === 'listening' ? t('talkMode.listeningExitHint') : t('talkMode.exitHint')}
        </Text>
      </ScrollView>

      <TalkControls
        phase={state.phase}
        onClose={endTalk}
        onPause={pauseTalk}
        onResume={() => void access.requestAccess()}
        onSkip={skipResponse}
      />
    </Screen>
  );
}

function KeepAwake(): null {
  // Deactivation rejects when the Android activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
