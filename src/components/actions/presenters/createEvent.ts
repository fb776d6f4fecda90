import { type ItemSummary, presentOperation } from './scheduleItem';
import { describeRepeat, describeTimeRange } from './scheduleTime';
import { i18n } from '../../../i18n';
import type { CreateEventAction, EventValues, OverlappingEvent } from '../../../types/api';
import { formatTime } from '../../../utils/dateFormat';
import { formatList } from '../../../utils/listFormat';
import { describeAlarmOffset } from '../../../utils/schedule/alarmOffset';
import type { ActionPresentation, PresenterContext } from '../types';

export function presentCreateEvent(
  { args }: CreateEventAction,
  context: PresenterContext,
): ActionPresentation {
  const { operation, previous } = args;
  const presentation = presentOperation(
    operation,
    summarizeEvent(args, context),
    previous && summarizeEvent(previous, context),
  );
  const warnings = [presentation.warning, describeOverlaps(args.overlaps, context)].filter(Boolean);

  return {
    ...presentation,
    warning: warnings.length > 0 ? warnings.join(' ') : undefined,
    changedResources: ['events'],
    hasAlert: operation !== 'delete' && args.alarmMinutesBefore !== null,
  };
}

function summarizeEvent(values: EventValues, context: PresenterContext): ItemSummary {
  const { title, alarmMinutesBefore } = values;

  return {
    kind: 'event',
    name: title,
    time: describeTimeRange(values, context),
    repeat: describeRepeat(values, context),
    alert: alarmMinutesBefore === null ? null : describeAlarmOffset(alarmMinutesBefore),
  };
}

function describeOverlaps(
  overlaps: OverlappingEvent[],
  { settings }: PresenterContext,
): string | undefined {
  if (overlaps.length === 0) return undefined;

  const events = overlaps.map(({ title, start }) =>
    i18n.t('actions:event.overlappingEvent', { name: title, time: formatTime(start, settings) }),
  );
  return i18n.t('actions:event.overlapWarning', { events: formatList(events) });
}
