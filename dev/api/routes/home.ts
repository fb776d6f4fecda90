import type {
  Device,
  DeviceCommandRequest,
  DeviceCommandResult,
  DeviceList,
  HomeLink,
  HubCredentialsRequest,
} from '../../../src/types/api';
import { applyPendingCommands } from '../../../src/utils/devices/pendingCommands';
import { buildHomeLink } from '../../testing/homeBuilders';
import type { RouteContext } from '../types';

export interface HomeRows {
  homeLink: HomeLink | null;
  devices: Device[];
  devicesUpdatedAt: string;
}

export function createHomeRows(): HomeRows {
  return { homeLink: null, devices: [], devicesUpdatedAt: new Date().toISOString() };
}

export function registerHomeRoutes({ app, rows }: RouteContext): void {
  function getDeviceList(): DeviceList {
    return { devices: rows.devices, updatedAt: rows.devicesUpdatedAt };
  }

  app.get('/home/link', (context) => context.json({ link: rows.homeLink }));

  app.put('/home/link', async (context) => {
    const { baseUrl } = await context.req.json<HubCredentialsRequest>();
    rows.homeLink = buildHomeLink({ baseUrl });
    return context.json(rows.homeLink);
  });

  app.delete('/home/link', (context) => {
    Object.assign(rows, createHomeRows());
    return context.body(null, 204);
  });

  app.get('/home/devices', (context) => context.json(getDeviceList()));

  app.post('/home/devices/refresh', (context) => {
    rows.devicesUpdatedAt = new Date().toISOString();
    return context.json(getDeviceList());
  });

  app.post('/home/command', async (context) => {
    const { entityIds, ...command } = await context.req.json<DeviceCommandRequest>();
    const commands = entityIds.map((entityId) => ({ ...command, entityId }));
    rows.devices = applyPendingCommands(rows.devices, commands);

    const results: DeviceCommandResult[] = rows.devices
      .filter((device) => entityIds.includes(device.entityId))
      .map((device) => ({ device, outcome: 'done' }));
    return context.json(results);
  });
}
