import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmCard } from './AlarmCard';
import { useScheduleForm } from './hooks/useScheduleForm';
import { RepeatCard } from './RepeatCard';
import { useStyles } from './ScheduleEditor.styles';
import { TimingCard } from './TimingCard';
import { NotificationPermissionCard } from '../../components/calendar/NotificationPermissionCard';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import {
  Button,
  Card,
  ChipGroup,
  FormLayout,
  IconButton,
  Text,
  TextField,
} from '../../components/shared';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import type { ScheduleItem } from '../../types/schedule';
import type { ScheduleForm } from '../../utils/schedule/form';
import { MAX_TITLE_LENGTH } from '../../utils/schedule/formValidation';

// A saved item keeps its kind, but a reminder can become an alarm.
const TYPE_CHOICES: Record<ScheduleItem['kind'] | 'new', ScheduleForm['type'][]> = {
  new: ['event', 'reminder', 'alarm'],
  reminder: ['reminder', 'alarm'],
  event: [],
};

interface ItemFormProps {
  /** Undefined for a new item. */
  item?: ScheduleItem;
  kind: ScheduleItem['kind'];
}

export function ItemForm({ item, kind }: ItemFormProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const { timeZone } = useRegionalSettings();
  const { permission } = useNotificationPermission();
  const { saveError, saveItem, deleteItem, ...formState } = useScheduleForm(item, kind, timeZone);
  const { form, errors, changeForm } = formState;
  const types = TYPE_CHOICES[item?.kind ?? 'new'];

  const deleteButton = item && (
    <IconButton icon="trash-2" label={t('common:delete')} onPress={() => void deleteItem(item)} />
  );
  const footer = (
    <>
      {saveError !== undefined && (
        <Text variant="bodySmall" color="error" align="center" style={styles.footerError}>
          {t('editor.notSaved', { reason: saveError })}
        </Text>
      )}
      <Button label={t('common:save')} onPress={() => void saveItem()} />
    </>
  );

  return (
    <FormLayout
      title={item ? t(`editor.editTitle.${form.type}`) : t(`editor.newTitle.${form.type}`)}
      trailing={deleteButton}
      banner={<OfflineBanner />}
      footer={footer}
    >
      {types.length > 0 && (
        <Card>
          <ChipGroup
            label={t('editor.type')}
            options={types.map((value) => ({ value, label: t(`type.${value}`) }))}
            value={form.type}
            onChange={(type) => changeForm({ type })}
          />
        </Card>
      )}
      <TextField
        variant="card"
        label={t('editor.title')}
        placeholder={t(`editor.placeholder.${form.type}`)}
        value={form.title}
        onChangeText={(title) => changeForm({ title })}
        error={errors.title}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <TimingCard {...formState} />
      <RepeatCard {...formState} />
      {form.type === 'event' && <AlarmCard {...formState} />}
      {permission === 'denied' && <NotificationPermissionCard />}
    </FormLayout>
  );
}
