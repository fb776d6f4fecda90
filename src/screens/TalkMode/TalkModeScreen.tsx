import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { useTalkMode } from './hooks/useTalkMode';
import { TalkActionCard } from './TalkActionCard';
import { TalkCaptions } from './TalkCaptions';
import { TalkControls } from './TalkControls';
import { useStyles } from './TalkMode.styles';
import { isActive } from './talkReducer';
import { TalkStatus } from './TalkStatus';
import { FadeIn, Screen } from '../../components/shared';
import { SpeechAccessCard } from '../../components/voice/SpeechAccessCard';
import type { AppStackScreenProps } from '../../types/navigation';

export function TalkModeScreen({
  navigation,
  route,
}: AppStackScreenProps<'TalkMode'>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [conversationId] = useState(() => route.params?.conversationId ?? randomUUID());
  const { state, access, action, voiceLevel, pauseTalk, skipResponse, endTalk } =
    useTalkMode(conversationId);
  const hasCard = access.blocker !== null || action !== null;

  useEffect(() => {
    if (state.phase === 'ended') navigation.goBack();
  }, [state.phase, navigation]);

  function revealCard(): void {
    if (hasCard) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen edges={['top', 'bottom']}>
      {isActive(state.phase) && <KeepAwake />}

      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        onContentSizeChange={revealCard}
      >
        {/* Screen readers read the content and use the close button instead. */}
        <Pressable accessible={false} onPress={endTalk} style={styles.exitArea}>
          <TalkStatus state={state} voiceLevel={voiceLevel} hasCard={hasCard} />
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
