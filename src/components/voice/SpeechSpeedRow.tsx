import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './SpeechSpeedRow.styles';
import { useReadAloud } from '../../hooks/useReadAloud';
import { useVoiceSettings } from '../../hooks/useVoiceSettings';
import { APP_LANGUAGE_CODE } from '../../utils/speech/speechLanguage';
import { IconButton, ListRow, Slider } from '../shared';

const MIN_RATE = 0.5;
const MAX_RATE = 2;
const RATE_STEP = 0.25;
const SAMPLE_OWNER_ID = 'speechSample';

export function SpeechSpeedRow(): ReactElement {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { ttsRate, updateSettings } = useVoiceSettings();
  const { playUtterances } = useReadAloud();
  const [draggedRate, setDraggedRate] = useState<number | null>(null);

  function playSample(rate: number): void {
    const sample = { text: t('settings.sample'), languageCode: APP_LANGUAGE_CODE, rate };
    void playUtterances(SAMPLE_OWNER_ID, [sample]);
  }

  function saveRate(rate: number): void {
    updateSettings({ ttsRate: rate });
    setDraggedRate(null);
    playSample(rate);
  }

  return (
    <>
      <ListRow
        icon="fast-forward"
        tone="info"
        title={t('settings.speed')}
        value={t('settings.speedValue', { rate: draggedRate ?? ttsRate })}
      />
      <View style={styles.controls}>
        <View style={styles.slider}>
          <Slider
            label={t('settings.speed')}
            value={ttsRate}
            valueText={t('settings.speedValueText', { rate: ttsRate })}
            minimumValue={MIN_RATE}
            maximumValue={MAX_RATE}
            step={RATE_STEP}
            onValueChange={setDraggedRate}
            onSlidingComplete={saveRate}
          />
        </View>
        <IconButton
          icon="play"
          iconSize={18}
          variant="tinted"
          label={t('settings.playSample')}
          onPress={() => playSample(ttsRate)}
        />
      </View>
    </>
  );
}
