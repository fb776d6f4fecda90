import { presentDeviceCommand } from './deviceCommand';
import type { ActionDevice, DeviceCommandArgs } from '../../../types/api';

function buildActionDevice(name: string, area: string, overrides: Partial<ActionDevice> = {}) {
  return { entityId: `${area}.${name}`, name, area, state: 'off', isEntrance: false, ...overrides };
}

function buildSpots(area: string, spotCount: number) {
  return Array.from({ length: spotCount }, (_, index) =>
    buildActionDevice(`Spot ${index + 1}`, area),
  );
}

function presentDevices(devices: ActionDevice[], overrides: Partial<DeviceCommandArgs> = {}) {
  const entityIds = devices.map((device) => device.entityId);
  return presentDeviceCommand({
    type: 'device_command',
    state: 'proposed',
    error: null,
    args: {
      command: 'turn_on',
      brightness: null,
      entityIds,
      candidateEntityIds: [],
      devices,
      ...overrides,
    },
  });
}

function presentChoices(devices: ActionDevice[]) {
  const candidateEntityIds = devices.map((device) => device.entityId);
  return presentDevices(devices, { entityIds: [], candidateEntityIds }).choices ?? [];
}

it('names every device of a small group, and their area once', () => {
  const { sentence } = presentDevices(buildSpots('Kitchen', 2));

  expect(sentence).toBe('Turn on Spot 1 and Spot 2 in Kitchen?');
});

it('counts the rest of a large group', () => {
  expect(presentDevices(buildSpots('Hall', 40)).sentence).toMatch(/Spot 5 and 35 other devices/);
});

it('states the brightness as a percentage', () => {
  const devices = [buildActionDevice('Kitchen light', 'Kitchen')];

  const { sentence } = presentDevices(devices, { command: 'set_brightness', brightness: 128 });

  expect(sentence).toBe('Set Kitchen light to 50%?');
});

it('tells candidates with one name apart by their areas', () => {
  const choices = presentChoices([
    buildActionDevice('Ceiling light', 'Bedroom'),
    buildActionDevice('Ceiling light', 'Hall'),
  ]);

  expect(choices[1]).toMatchObject({
    detail: 'Hall',
    sentence: 'Turn on Ceiling light in Hall?',
    entityIds: ['Hall.Ceiling light'],
  });
});

it('offers many candidates by area', () => {
  const choices = presentChoices([...buildSpots('Hall', 4), ...buildSpots('Kitchen', 4)]);

  expect(choices.map((choice) => choice.label)).toEqual(['Hall', 'Kitchen', 'All of them']);
});

it('offers no group that contains a gate', () => {
  const choices = presentChoices([
    buildActionDevice('Awning', 'Garden'),
    buildActionDevice('Gate', 'Garden', { isEntrance: true }),
  ]);

  expect(choices.map((choice) => choice.label)).toEqual(['Awning', 'Gate']);
});

it('reports a cover that is still moving', () => {
  const devices = [buildActionDevice('Garage door', 'Garage', { state: 'opening' })];

  expect(presentDevices(devices, { command: 'open' }).doneSentence).toBe('Garage door is opening.');
});

it('names the device that failed and the one that did not', () => {
  const { failureSentence } = presentDevices([
    buildActionDevice('Hall lamp', 'Hall', { outcome: 'done' }),
    buildActionDevice('Heater', 'Hall', { outcome: 'unavailable' }),
  ]);

  expect(failureSentence).toBe('Heater in Hall is unavailable. Hall lamp is on.');
});

it('leaves the failure sentence to the error code when the hub never answered', () => {
  expect(presentDevices(buildSpots('Hall', 1)).failureSentence).toBeUndefined();
});
