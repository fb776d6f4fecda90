import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useStyles } from './AgendaRow.styles';
import { AgendaSummary } from './AgendaSummary';
import { TickCircle } from './TickCircle';
import { spacing } from '../../theme';
import type { RegionalSettings } from '../../types/regionalSettings';
import type { ReminderItem, ScheduleItem } from '../../types/schedule';
import type { EntryRow } from '../../utils/schedule/agendaRows';
import { hasUpcomingAlert } from '../../utils/schedule/alerts';
import { isOccurrenceDone } from '../../utils/schedule/completion';
import { getTitle } from '../../utils/schedule/occurrences';
import { Badge, Separator, SpringPressable } from '../shared';

// Above this text size, a time column leaves too little width for the title.
const MAX_COLUMN_FONT_SCALE = 1.3;

export interface AgendaRowActions {
  openItem: (item: ScheduleItem) => void;
  showItemMenu: (item: ScheduleItem) => void;
  toggleOccurrence: (reminder: ReminderItem, start: number) => void;
}

interface AgendaRowProps {
  row: EntryRow;
  settings: RegionalSettings;
  now: Date;
  actions: AgendaRowActions;
  /** Set while notifications are not permitted. */
  onNoAlertPress: (() => void) | undefined;
}

export function AgendaRow(props: AgendaRowProps): ReactElement {
  const { row, settings, now, actions, onNoAlertPress } = props;
  const { item, start, isTickDisabled } = row.entry;
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
  const isDone = isOccurrenceDone(item, start);

  return (
    <View style={[styles.card, row.isFirst && styles.firstCard, row.isLast && styles.lastCard]}>
      {!row.isFirst && <Separator inset={spacing.lg} />}
      <View style={styles.controls}>
        <SpringPressable
          onPress={() => actions.openItem(item)}
          onLongPress={() => actions.showItemMenu(item)}
          longPressLabel={t('item.options')}
          style={styles.button}
        >
          <AgendaSummary
            row={row}
            isDone={isDone}
            isStacked={isStacked}
            settings={settings}
            now={now}
          />
        </SpringPressable>
        {item.kind === 'reminder' && (
          <TickCircle
            label={item.text}
            isTicked={isDone}
            disabled={isTickDisabled}
            onPress={() => actions.toggleOccurrence(item, start)}
          />
        )}
      </View>

      {onNoAlertPress && hasUpcomingAlert(item, start, now.getTime()) && (
        <SpringPressable
          aria-label={t('alerts.noAlertLabel', { title: getTitle(item) })}
          onPress={onNoAlertPress}
          style={[styles.noAlert, isStacked && styles.stackedNoAlert]}
        >
          <Badge label={t('alerts.noAlert')} icon="bell-off" tone="warning" />
        </SpringPressable>
      )}
    </View>
  );
}
