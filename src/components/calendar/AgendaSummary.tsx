import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getBadges, getTimeLabels } from './agendaLabels';
import { useStyles } from './AgendaRow.styles';
import type { RegionalSettings } from '../../types/regionalSettings';
import { formatDay } from '../../utils/dateFormat';
import type { EntryRow } from '../../utils/schedule/agendaRows';
import { getTitle } from '../../utils/schedule/occurrences';
import { Badge, Text } from '../shared';

interface AgendaSummaryProps {
  row: EntryRow;
  isDone: boolean;
  isStacked: boolean;
  settings: RegionalSettings;
  now: Date;
}

/** The title comes first for screen readers, and the reversed layout draws the time before it. */
export function AgendaSummary(props: AgendaSummaryProps): ReactElement {
  const { row, isDone, isStacked, settings, now } = props;
  const { entry, section } = row;
  const styles = useStyles();
  const [firstTimeLabel, secondTimeLabel] = getTimeLabels(entry, settings);
  const badges = getBadges(entry, settings, now);
  const textColor = isDone ? 'textSecondary' : 'text';

  return (
    <View style={isStacked ? styles.stackedSummary : styles.summary}>
      <View
        style={!isStacked && [styles.details, entry.item.kind === 'event' && styles.eventDetails]}
      >
        <Text weight="medium" color={textColor} numberOfLines={3} style={isDone && styles.done}>
          {getTitle(entry.item)}
        </Text>
        {section !== 'day' && (
          <Text variant="bodySmall" color="textSecondary">
            {formatDay(new Date(entry.start), settings, now)}
          </Text>
        )}
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.icon} {...badge} />
            ))}
          </View>
        )}
      </View>

      <View style={!isStacked && styles.times}>
        <Text
          variant="bodySmall"
          weight="semiBold"
          color={section === 'overdue' ? 'error' : textColor}
        >
          {firstTimeLabel}
        </Text>
        {secondTimeLabel !== undefined && (
          <Text variant="caption" color="textSecondary">
            {secondTimeLabel}
          </Text>
        )}
      </View>
    </View>
  );
}
