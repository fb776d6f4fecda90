import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles(() => ({
  title: { flex: 1 },
}));
