import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, type PressableProps } from 'react-native';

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

      <ExitArea onPress={endTalk} style={styles.statusArea}>
        <TalkStatus state={state} voiceLevel={voiceLevel} hasCard={hasCard} />
      </ExitArea>

      {/* The key returns the scroll position to the top for each new turn. */}
      <ScrollView key={state.replyId} contentContainerStyle={styles.content}>
        <ExitArea onPress={endTalk} style={styles.captionArea}>
          <TalkCaptions state={state} showsResponse={!hasCard} />
        </ExitArea>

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

        <ExitArea onPress={endTalk} style={styles.exitHint}>
          <Text variant="caption" color="textSecondary" align="center">
            {state.phase === 'listening' ? t('talkMode.listeningExitHint') : t('talkMode.exitHint')}
          </Text>
        </ExitArea>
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

/** Screen readers read the content, and use the close button instead. */
function ExitArea(props: PressableProps): ReactElement {
  return <Pressable {...props} accessible={false} />;
}

function KeepAwake(): null {
  // Deactivation rejects when the Android activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
