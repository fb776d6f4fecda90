import type { Device } from '../../types/api';
import type { DeviceCommand } from '../../types/devices';

const EXPECTED_STATES = { turn_on: 'on', turn_off: 'off', open: 'opening', close: 'closing' };

export function applyBrightness(device: Device, brightness: number | null): Device {
  return { ...device, state: brightness ? 'on' : 'off', brightness };
}

function applyCommand(device: Device, { command, brightness = null }: DeviceCommand): Device {
  return command === 'set_brightness'
    ? applyBrightness(device, brightness)
    : { ...device, state: EXPECTED_STATES[command] };
}

/** Gives each device the state that its last pending command will produce. */
export function applyPendingCommands(devices: Device[], commands: DeviceCommand[]): Device[] {
  const commandsById = new Map(commands.map((command) => [command.entityId, command]));

  return devices.map((device) => {
    const command = commandsById.get(device.entityId);
    return command ? applyCommand(device, command) : device;
  });
}
