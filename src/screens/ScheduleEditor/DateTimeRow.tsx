import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './ScheduleEditor.styles';
import type { DateTimeFieldProps } from '../../adapters/dateTimeField';
import { FieldError, Text } from '../../components/shared';
import { useAdapters } from '../../contexts/AdaptersProvider';

interface DateTimeRowProps extends Omit<DateTimeFieldProps, 'mode'> {
  hasTime: boolean;
  error: string | undefined;
}

export function DateTimeRow({
  label,
  hasTime,
  error,
  ...fieldProps
}: DateTimeRowProps): ReactElement {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const { DateTimeField } = useAdapters();

  return (
    <>
      <View style={styles.row}>
        <Text weight="semiBold">{label}</Text>
        <View style={styles.group}>
          <DateTimeField {...fieldProps} mode="date" label={t('editor.dateOf', { label })} />
          {hasTime && (
            <DateTimeField {...fieldProps} mode="time" label={t('editor.timeOf', { label })} />
          )}
        </View>
      </View>
      {error !== undefined && <FieldError message={error} />}
    </>
  );
}
