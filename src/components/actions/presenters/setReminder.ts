import { type ItemSummary, presentOperation } from './scheduleItem';
import { describeRepeat, describeTimeRange } from './scheduleTime';
import { i18n } from '../../../i18n';
import type { ReminderValues, SetReminderAction } from '../../../types/api';
import type { ActionPresentation, PresenterContext } from '../types';

export function presentSetReminder(
  { args }: SetReminderAction,
  context: PresenterContext,
): ActionPresentation {
  const { operation, previous } = args;
  // Moving a finished reminder also reopens it, and is presented as a move.
  if (previous?.dueAt === args.dueAt && previous.done !== args.done) return presentCompletion(args);

  return {
    ...presentOperation(
      operation,
      summarizeReminder(args, context),
      previous && summarizeReminder(previous, context),
    ),
    changedResources: ['reminders'],
    hasAlert: operation !== 'delete',
  };
}

function presentCompletion({ text, done }: ReminderValues): ActionPresentation {
  const change = done ? 'markDone' : 'reopen';

  return {
    icon: done ? 'check-circle' : 'rotate-ccw',
    title: i18n.t(`actions:${change}.title`),
    sentence: i18n.t(`actions:${change}.sentence`, { name: text }),
    doneSentence: i18n.t(`actions:${change}.done`, { name: text }),
    changedResources: ['reminders'],
  };
}

function summarizeReminder(values: ReminderValues, context: PresenterContext): ItemSummary {
  const { text, dueAt, isAlarm } = values;
  const timing = { ...values, start: dueAt };
  const kind = isAlarm ? 'alarm' : 'reminder';

  return {
    kind,
    name: text,
    time: describeTimeRange(timing, context),
    repeat: describeRepeat(timing, context),
    alert: i18n.t(`actions:${kind}.alert`),
  };
}
