import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  // Cancels the sheet's padding, since the rows have their own.
  menu: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
}));
