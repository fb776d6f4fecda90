import { createUseStyles, radius, sizes, spacing } from '../../theme';

const TIME_COLUMN_WIDTH = 72;
const RULE_WIDTH = 2;

export const useStyles = createUseStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface },
  firstCard: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCard: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  controls: { flexDirection: 'row' },
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.bar,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  summary: { flexDirection: 'row-reverse' },
  stackedSummary: { flexDirection: 'column-reverse', paddingRight: spacing.sm },
  times: { minWidth: TIME_COLUMN_WIDTH, paddingTop: 1, paddingRight: spacing.xs },
  details: {
    flex: 1,
    paddingLeft: spacing.md,
    borderLeftWidth: RULE_WIDTH,
    borderLeftColor: colors.border,
  },
  eventDetails: { paddingRight: spacing.lg, borderLeftColor: colors.accent },
  done: { textDecorationLine: 'line-through' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  noAlert: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.lg,
    marginLeft: spacing.lg + TIME_COLUMN_WIDTH + RULE_WIDTH + spacing.md,
  },
  stackedNoAlert: { marginTop: 0, marginBottom: spacing.sm, marginLeft: spacing.lg },
}));
