import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BrightnessSlider } from './BrightnessSlider';
import { CoverButtons } from './CoverButtons';
import { useStyles } from './DeviceTile.styles';
import { useConfirmedCommand } from './useConfirmedCommand';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { Device } from '../../types/api';
import type { IconName } from '../../types/controls';
import { formatDeviceName, formatDeviceState } from '../../utils/devices/deviceText';
import { applyBrightness } from '../../utils/devices/pendingCommands';
import { Card, IconCircle, Switch, Text } from '../shared';

const DOMAIN_ICONS: Record<Device['domain'], IconName> = {
  light: 'sun',
  switch: 'power',
  fan: 'wind',
  cover: 'columns',
  other: 'activity',
};
const SWITCHABLE_DOMAINS: Device['domain'][] = ['light', 'switch', 'fan'];
const ACTIVE_STATES = ['on', 'open', 'opening'];

interface DeviceTileProps {
  device: Device;
  disabled: boolean;
}

export function DeviceTile({ device, disabled }: DeviceTileProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const requestCommand = useConfirmedCommand(device);
  const [draggedBrightness, setDraggedBrightness] = useState<number | null>(null);

  const name = formatDeviceName(device);
  // An unavailable device has no controls, since a switch in either position would misstate it.
  const isAvailable = device.state !== 'unavailable';
  const displayedDevice =
    draggedBrightness === null ? device : applyBrightness(device, draggedBrightness);

  function commitBrightness(brightness: number): void {
    setDraggedBrightness(null);
    requestCommand('set_brightness', brightness);
  }

  return (
    <Card isPadded={false} style={styles.tile}>
      <View style={styles.row}>
        {!isNarrow && (
          <IconCircle
            icon={device.isEntrance ? 'home' : DOMAIN_ICONS[device.domain]}
            tone={ACTIVE_STATES.includes(displayedDevice.state) ? 'accent' : 'neutral'}
          />
        )}
        <View accessible style={styles.text}>
          <Text weight="medium">{device.name}</Text>
          <Text variant="bodySmall" color={isAvailable ? 'textSecondary' : 'warning'}>
            {formatDeviceState(displayedDevice)}
          </Text>
        </View>
        {isAvailable && SWITCHABLE_DOMAINS.includes(device.domain) && (
          <Switch
            label={name}
            value={device.state === 'on'}
            disabled={disabled}
            onValueChange={(isOn) => requestCommand(isOn ? 'turn_on' : 'turn_off')}
          />
        )}
      </View>
      {isAvailable && device.domain === 'cover' && (
        <CoverButtons name={name} disabled={disabled} onCommand={requestCommand} />
      )}
      {isAvailable && device.isDimmable && (
        <BrightnessSlider
          device={device}
          disabled={disabled}
          onDrag={setDraggedBrightness}
          onCommit={commitBrightness}
        />
      )}
    </Card>
  );
}
