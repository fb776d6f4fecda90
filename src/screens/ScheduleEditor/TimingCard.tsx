import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeRow } from './DateTimeRow';
import type { FormState } from './hooks/useScheduleForm';
import { useStyles } from './ScheduleEditor.styles';
import { Banner, Button, Card, Separator, Switch, Text } from '../../components/shared';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import { isAllDayForm, moveFormStart } from '../../utils/schedule/form';

export function TimingCard({ form, errors, changeForm }: FormState): ReactElement {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const settings = useRegionalSettings();
  const isEvent = form.type === 'event';
  const rowProps = {
    settings: { ...settings, timeZone: form.timeZone },
    hasTime: !isAllDayForm(form),
  };

  return (
    <Card>
      {isEvent && (
        <>
          <View style={styles.row}>
            <Text weight="semiBold" aria-hidden>
              {t('item.allDay')}
            </Text>
            <Switch
              label={t('item.allDay')}
              value={form.allDay}
              onValueChange={(allDay) => changeForm({ allDay })}
            />
          </View>
          <Separator />
        </>
      )}

      <DateTimeRow
        {...rowProps}
        label={isEvent ? t('editor.starts') : t('editor.when')}
        value={form.start}
        error={errors.start}
        onChange={(start) => changeForm(moveFormStart(form, start))}
      />

      {isEvent && form.end !== null && (
        <DateTimeRow
          {...rowProps}
          label={t('editor.ends')}
          value={form.end}
          error={errors.end}
          onChange={(end) => changeForm({ end })}
        />
      )}
      {isEvent && form.end === null && (
        <Button
          label={t('editor.addEnd')}
          icon="plus"
          variant="text"
          size="small"
          onPress={() => changeForm({ end: form.start + millisecondsInHour })}
        />
      )}

      {form.timeZone !== settings.timeZone && (
        <Banner
          tone="info"
          icon="globe"
          message={t('editor.otherTimeZone', { timeZone: form.timeZone.replaceAll('_', ' ') })}
          action={{
            label: t('editor.useDeviceTimeZone'),
            onPress: () => changeForm({ timeZone: settings.timeZone }),
          }}
        />
      )}
    </Card>
  );
}
