import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './DeviceTile.styles';
import { playHaptic } from '../../services/haptics';
import { Button } from '../shared';

const BUTTONS = [
  { command: 'open', icon: 'chevron-up' },
  { command: 'close', icon: 'chevron-down' },
] as const;

interface CoverButtonsProps {
  name: string;
  disabled: boolean;
  onCommand: (command: 'open' | 'close') => void;
}

export function CoverButtons({ name, disabled, onCommand }: CoverButtonsProps): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();

  return (
    <View style={styles.coverButtons}>
      {BUTTONS.map(({ command, icon }) => (
        <Button
          key={command}
          icon={icon}
          label={t(`command.${command}.title`)}
          accessibilityLabel={t(`device.${command}`, { name })}
          variant="secondary"
          size="small"
          style={styles.coverButton}
          disabled={disabled}
          onPress={() => {
            playHaptic('toggle');
            onCommand(command);
          }}
        />
      ))}
    </View>
  );
}
