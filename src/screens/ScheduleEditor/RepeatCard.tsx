import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormState } from './hooks/useScheduleForm';
import { useStyles } from './ScheduleEditor.styles';
import { Card, Chip, ChipGroup, FieldError, Separator, Text } from '../../components/shared';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import { getFormRecurrence } from '../../utils/schedule/form';
import { describeRecurrence, formatWeekday } from '../../utils/schedule/recurrenceText';

const FREQUENCIES = ['never', 'daily', 'weekly', 'monthly', 'yearly'] as const;
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function RepeatCard({ form, errors, changeForm }: FormState): ReactElement {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const settings = useRegionalSettings();
  const recurrence = getFormRecurrence(form);

  function toggleWeekday(weekday: number): void {
    const weekdays = form.weekdays.includes(weekday)
      ? form.weekdays.filter((selectedWeekday) => selectedWeekday !== weekday)
      : [...form.weekdays, weekday].sort();
    changeForm({ weekdays });
  }

  return (
    <Card title={t('editor.repeat')}>
      <ChipGroup
        label={t('editor.repeat')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`frequency.${value}`) }))}
        value={form.frequency}
        onChange={(frequency) => changeForm({ frequency })}
      />

      {form.frequency === 'weekly' && (
        <>
          <Separator />
          <View style={styles.group}>
            {ISO_WEEKDAYS.map((weekday) => (
              <Chip
                key={weekday}
                role="checkbox"
                label={formatWeekday(weekday, settings, 'short')}
                accessibilityLabel={formatWeekday(weekday, settings, 'long')}
                isSelected={form.weekdays.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </View>
        </>
      )}

      {errors.weekdays !== undefined && <FieldError message={errors.weekdays} />}
      {recurrence && errors.weekdays === undefined && (
        <Text variant="bodySmall" color="textSecondary">
          {t('editor.repeats', {
            description: describeRecurrence(recurrence, form.start, settings),
          })}
        </Text>
      )}
    </Card>
  );
}
