import { groupByArea } from './areas';
import { i18n } from '../../i18n';
import type { ActionDevice } from '../../types/api';

const MAX_UNGROUPED_CANDIDATE_COUNT = 6;

interface DeviceChoice {
  label: string;
  detail?: string;
  devices: ActionDevice[];
}

function buildSingleChoice(device: ActionDevice): DeviceChoice {
  return { label: device.name, detail: device.area ?? undefined, devices: [device] };
}

function buildGroupChoice(label: string, devices: ActionDevice[]): DeviceChoice {
  return { label, detail: i18n.t('home:choice.deviceCount', { count: devices.length }), devices };
}

function canFormGroup(devices: ActionDevice[]): boolean {
  return devices.length > 1 && !devices.some((device) => device.isEntrance);
}

/** Offers a few candidates one by one and many by area, and then all of them together. */
export function buildDeviceChoices(candidates: ActionDevice[]): DeviceChoice[] {
  const areas = groupByArea(candidates);
  const offersAreas = candidates.length > MAX_UNGROUPED_CANDIDATE_COUNT && areas.length > 1;

  const choices = areas.flatMap(([area, devices]) =>
    offersAreas && area !== null && canFormGroup(devices)
      ? buildGroupChoice(area, devices)
      : devices.map(buildSingleChoice),
  );

  return canFormGroup(candidates)
    ? [...choices, buildGroupChoice(i18n.t('home:choice.all'), candidates)]
    : choices;
}
