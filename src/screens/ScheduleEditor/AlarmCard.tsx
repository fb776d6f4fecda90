import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormState } from './hooks/useScheduleForm';
import { Card, ChipGroup, Text, TextField } from '../../components/shared';
import { describeAlarmOffset } from '../../utils/schedule/alarmOffset';

const PRESET_MINUTES = ['0', '15', '60', '1440'];
const CUSTOM_CHOICE = 'custom';
const DEFAULT_CUSTOM_MINUTES = '30';

export function AlarmCard({ form, errors, changeForm }: FormState): ReactElement {
  const { t } = useTranslation('calendar');
  const { alarmMinutes } = form;
  const [isCustom, setIsCustom] = useState(
    alarmMinutes !== null && !PRESET_MINUTES.includes(alarmMinutes),
  );

  const options = [
    { value: null, label: t('editor.noAlarm') },
    ...PRESET_MINUTES.map((value) => ({ value, label: describeAlarmOffset(Number(value)) })),
    { value: CUSTOM_CHOICE, label: t('editor.customAlarm') },
  ];

  function selectChoice(choice: string | null): void {
    const isCustomChoice = choice === CUSTOM_CHOICE;
    setIsCustom(isCustomChoice);
    changeForm({
      alarmMinutes: isCustomChoice ? (alarmMinutes ?? DEFAULT_CUSTOM_MINUTES) : choice,
    });
  }

  return (
    <Card title={t('editor.alert')}>
      <ChipGroup
        label={t('editor.alert')}
        options={options}
        value={isCustom ? CUSTOM_CHOICE : alarmMinutes}
        onChange={selectChoice}
      />
      {isCustom && (
        <TextField
          label={t('editor.alarmMinutes')}
          value={alarmMinutes ?? ''}
          onChangeText={(text) => changeForm({ alarmMinutes: text })}
          error={errors.alarmMinutes}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
      )}
      {form.allDay && alarmMinutes !== null && (
        <Text variant="bodySmall" color="textSecondary">
          {t('editor.allDayAlarmHint')}
        </Text>
      )}
    </Card>
  );
}
