import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaNotices } from './AgendaNotices';
import { useStyles } from './Calendar.styles';
import { useAgendaRowActions } from './hooks/useAgendaRowActions';
import { AgendaRow } from '../../components/calendar/AgendaRow';
import { Button, Card, SectionHeading, Text } from '../../components/shared';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { spacing } from '../../theme';
import type { ScheduleItem } from '../../types/schedule';
import { formatDay } from '../../utils/dateFormat';
import { buildAgenda } from '../../utils/schedule/agenda';
import {
  type AgendaListRow,
  buildAgendaRows,
  type CollapsibleSection,
  getRowKey,
} from '../../utils/schedule/agendaRows';

const EXPANDER_LABEL_KEYS = { overdue: 'agenda.showMoreOverdue', past: 'agenda.showPast' } as const;

interface AgendaListProps {
  items: ScheduleItem[];
  onNoAlertPress: (() => void) | undefined;
}

export function AgendaList({ items, onNoAlertPress }: AgendaListProps): ReactElement {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const now = useCurrentTime();
  const settings = useRegionalSettings();
  const paddingBottom = useTabBarClearance();
  const actions = useAgendaRowActions();
  const [expandedSections, setExpandedSections] = useState<CollapsibleSection[]>([]);

  const rows = useMemo(() => {
    const agenda = buildAgenda(items, { now: now.getTime(), timeZone: settings.timeZone });
    return buildAgendaRows(agenda, expandedSections);
  }, [items, now, settings.timeZone, expandedSections]);

  function renderRow({ item: row }: ListRenderItemInfo<AgendaListRow>): ReactElement {
    switch (row.type) {
      case 'entry':
        return (
          <AgendaRow
            row={row}
            settings={settings}
            now={now}
            actions={actions}
            onNoAlertPress={onNoAlertPress}
          />
        );
      case 'dayHeading':
        return <SectionHeading title={formatDay(new Date(row.start), settings, now)} />;
      case 'sectionHeading':
        return (
          <SectionHeading
            title={t(`agenda.${row.section}`)}
            color={row.section === 'overdue' ? 'error' : undefined}
          />
        );
      case 'freeToday':
        return (
          <Card>
            <Text color="textSecondary">{t('agenda.freeToday')}</Text>
          </Card>
        );
      case 'expander':
        return (
          <Button
            label={t(EXPANDER_LABEL_KEYS[row.section], { count: row.hiddenCount })}
            variant="text"
            size="small"
            onPress={() => setExpandedSections([...expandedSections, row.section])}
            style={styles.expander}
          />
        );
    }
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={(row) => row.type}
      ListHeaderComponent={AgendaNotices}
      // Anchoring the scroll position would leave a new Overdue section hidden above the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}
