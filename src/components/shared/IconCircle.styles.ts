import { createUseStyles, radius } from '../../theme';

export const useStyles = createUseStyles(() => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
