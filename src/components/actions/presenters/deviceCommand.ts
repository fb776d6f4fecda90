import { i18n } from '../../../i18n';
import type { ActionDevice, DeviceCommandAction, DeviceCommandArgs } from '../../../types/api';
import type { IconName } from '../../../types/controls';
import { convertToPercent } from '../../../utils/devices/brightness';
import { buildDeviceChoices } from '../../../utils/devices/choices';
import { formatDeviceNames } from '../../../utils/devices/deviceText';
import type { ActionChoice, ActionPresentation } from '../types';

const COMMAND_ICONS: Record<DeviceCommandArgs['command'], IconName> = {
  turn_on: 'zap',
  turn_off: 'zap-off',
  set_brightness: 'sun',
  open: 'chevrons-up',
  close: 'chevrons-down',
};
const OUTCOMES = ['unavailable', 'unchanged', 'refused', 'done'] as const;
const MOVING_STATES = ['opening', 'closing'] as const;

function formatQuestion(
  { command, brightness }: DeviceCommandArgs,
  devices: ActionDevice[],
): string {
  return i18n.t(`home:command.${command}.question`, {
    names: formatDeviceNames(devices),
    percent: convertToPercent(brightness),
  });
}

function formatSuccess(
  { command, brightness }: DeviceCommandArgs,
  devices: ActionDevice[],
): string {
  const values = {
    names: formatDeviceNames(devices),
    percent: convertToPercent(brightness),
    count: devices.length,
  };
  const movingState = MOVING_STATES.find((state) =>
    devices.some((device) => device.state === state),
  );

  return movingState
    ? i18n.t(`home:movement.${movingState}`, values)
    : i18n.t(`home:command.${command}.done`, values);
}

/** Names the devices that failed, then those that did not. Undefined when the hub never answered. */
function formatFailure(args: DeviceCommandArgs): string | undefined {
  const sentences = OUTCOMES.flatMap((outcome) => {
    const devices = args.devices.filter((device) => device.outcome === outcome);
    if (devices.length === 0) return [];
    if (outcome === 'done') return formatSuccess(args, devices);

    const values = { names: formatDeviceNames(devices), count: devices.length };
    return i18n.t(`home:failure.${outcome}`, values);
  });
  return sentences.join(' ') || undefined;
}

function buildChoices(args: DeviceCommandArgs): ActionChoice[] {
  return buildDeviceChoices(args.devices).map(({ devices, ...choice }, index) => ({
    ...choice,
    id: String(index),
    sentence: formatQuestion(args, devices),
    entityIds: devices.map((device) => device.entityId),
  }));
}

export function presentDeviceCommand({ args }: DeviceCommandAction): ActionPresentation {
  const needsChoice = args.candidateEntityIds.length > 0;
  const hasEntrance = args.devices.some((device) => device.isEntrance);

  return {
    icon: COMMAND_ICONS[args.command],
    title: i18n.t('home:title'),
    sentence: needsChoice
      ? i18n.t(`home:command.${args.command}.choice`, {
          percent: convertToPercent(args.brightness),
        })
      : formatQuestion(args, args.devices),
    warning: hasEntrance ? i18n.t('home:device.entranceWarning') : undefined,
    choices: needsChoice ? buildChoices(args) : undefined,
    doneSentence: formatSuccess(args, args.devices),
    failureSentence: formatFailure(args),
    changedResources: ['devices', 'homeLink'],
  };
}
