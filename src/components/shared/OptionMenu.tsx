import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { LIST_ROW_TEXT_INSET } from './ListRow.styles';
import { useStyles } from './OptionMenu.styles';
import { Separator } from './Separator';
import { Sheet } from './Sheet';
import type { OptionMenuRequest } from '../../contexts/OverlayContext';

interface OptionMenuProps extends OptionMenuRequest {
  onClose: () => void;
}

export function OptionMenu({ title, options, onClose }: OptionMenuProps): ReactElement {
  const styles = useStyles();

  return (
    <Sheet isOpen label={title} title={title} onClose={onClose}>
      <View role="menu" aria-label={title} style={styles.menu}>
        {options.map(({ label, icon, isDestructive, onSelect }, index) => (
          <Fragment key={label}>
            {index > 0 && <Separator inset={LIST_ROW_TEXT_INSET} />}
            <ListRow
              role="menuitem"
              title={label}
              icon={icon}
              tone={isDestructive ? 'error' : 'accent'}
              onPress={() => {
                onClose();
                onSelect();
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
