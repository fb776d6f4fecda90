import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles(() => ({
  notice: { alignSelf: 'stretch' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
