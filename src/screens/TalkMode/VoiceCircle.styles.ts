import { createUseStyles, radius } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  halo: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.pill },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
