import { i18n } from '../../../i18n';
import { openTab } from '../../../services/navigation';
import type { SetReminderArgs } from '../../../types/api';
import type { IconName } from '../../../types/controls';
import { formatList } from '../../../utils/listFormat';
import { ActionLink } from '../ActionLink';
import type { ActionDetail, ActionPresentation } from '../types';

type ItemKind = 'event' | 'reminder' | 'alarm';

/** An event, reminder or alarm, with each field as the phrase that the card shows. */
export interface ItemSummary {
  kind: ItemKind;
  name: string;
  time: string;
  repeat: string | null;
  alert: string | null;
}

type OperationPresentation = Omit<ActionPresentation, 'changedResources'>;
type Field = (typeof FIELDS)[number];

const FIELDS = ['name', 'time', 'repeat', 'alert'] as const;
const ICONS: Record<ItemKind, IconName> = { event: 'calendar', reminder: 'bell', alarm: 'clock' };

// The fields of a new item that its sentence does not mention.
const CREATION_DETAIL_FIELDS: Record<ItemKind, Field[]> = {
  event: ['alert'],
  reminder: [],
  alarm: ['name'],
};

export function presentOperation(
  operation: SetReminderArgs['operation'],
  item: ItemSummary,
  previous: ItemSummary | null,
): OperationPresentation {
  if (operation === 'delete') return presentDeletion(item);

  return {
    ...(previous ? presentUpdate(item, previous) : presentCreation(item)),
    result: (
      <ActionLink label={i18n.t('actions:openCalendar')} onPress={() => openTab('Calendar')} />
    ),
  };
}

function presentCreation(item: ItemSummary): OperationPresentation {
  const values = { name: item.name, schedule: describeSchedule(item) };

  return {
    icon: ICONS[item.kind],
    title: i18n.t(`actions:${item.kind}.createTitle`),
    sentence: i18n.t(`actions:${item.kind}.create`, values),
    details: CREATION_DETAIL_FIELDS[item.kind].map((field) => createDetail(item, field)),
    doneSentence: i18n.t(`actions:${item.kind}.created`, values),
  };
}

function presentUpdate(item: ItemSummary, previous: ItemSummary): OperationPresentation {
  const changedFields = FIELDS.filter((field) => item[field] !== previous[field]);
  const changes = changedFields.map((field) =>
    i18n.t(`actions:change.${field}`, { value: describeField(item, field) }),
  );
  const isMove = changedFields.every((field) => field === 'time');
  const values = { name: previous.name, time: item.time, changes: formatList(changes) };

  return {
    icon: ICONS[item.kind],
    title: i18n.t(`actions:${previous.kind}.updateTitle`),
    sentence: i18n.t(isMove ? 'actions:item.move' : 'actions:item.update', values),
    details: changedFields.map((field) => ({
      ...createDetail(item, field),
      previousValue: describeField(previous, field),
    })),
    warning: previous.repeat ? i18n.t('actions:item.seriesUpdateWarning') : undefined,
    doneSentence: i18n.t(isMove ? 'actions:item.moved' : 'actions:item.updated', values),
  };
}

function presentDeletion(item: ItemSummary): OperationPresentation {
  const values = { name: item.name, schedule: describeSchedule(item) };

  return {
    icon: 'trash-2',
    title: i18n.t(`actions:${item.kind}.deleteTitle`),
    sentence: i18n.t('actions:item.delete', values),
    warning: item.repeat ? i18n.t('actions:item.seriesDeleteWarning') : undefined,
    doneSentence: i18n.t('actions:item.deleted', values),
  };
}

function describeSchedule({ time, repeat }: ItemSummary): string {
  return repeat ? i18n.t('actions:time.repeating', { time, repeat }) : time;
}

function describeField(item: ItemSummary, field: Field): string {
  return item[field] ?? i18n.t('actions:item.none');
}

function createDetail(item: ItemSummary, field: Field): ActionDetail {
  return { label: i18n.t(`actions:field.${field}`), value: describeField(item, field) };
}
