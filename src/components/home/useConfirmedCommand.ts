import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../contexts/OverlayContext';
import { useDeviceCommand, type SendCommand } from '../../hooks/useDevices';
import type { Device } from '../../types/api';
import type { DeviceCommand } from '../../types/devices';

/** Returns a function that sends a command, and asks first when the device is a door or gate. */
export function useConfirmedCommand(device: Device): SendCommand {
  const { t } = useTranslation('home');
  const { requestConfirmation } = useOverlays();
  const sendCommand = useDeviceCommand(device.entityId);

  async function sendIfConfirmed(command: DeviceCommand['command']): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`command.${command}.question`, { names: device.name }),
      message: t('device.entranceWarning'),
      confirmLabel: t(`command.${command}.title`),
    });
    if (isConfirmed) {
      sendCommand(command);
    }
  }

  return device.isEntrance ? (command) => void sendIfConfirmed(command) : sendCommand;
}
