import { createUseStyles, spacing } from '../../theme';
import { LIST_ROW_TEXT_INSET } from '../shared';

export const useStyles = createUseStyles(() => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.md,
    paddingLeft: LIST_ROW_TEXT_INSET,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  slider: { flex: 1 },
}));
