import { Hono } from 'hono';

import { createLargeHome, createSmallHome, type HubDevice } from './devices';

/** Any token with this prefix is accepted, and each such token has a home of its own. */
export const HUB_TOKEN_PREFIX = 'demo';

const LARGE_HOME_TOKEN_PREFIX = `${HUB_TOKEN_PREFIX}-large`;
const MAX_BRIGHTNESS = 255;

interface HubCommand {
  entityId: string;
  command: 'turn_on' | 'turn_off' | 'set_brightness' | 'open' | 'close';
  brightness?: number;
}

type HubEnvironment = { Variables: { devices: HubDevice[] } };

function applyCommand(device: HubDevice, { command, brightness }: HubCommand): void {
  if (command === 'open' || command === 'close') {
    device.state = command === 'open' ? 'open' : 'closed';
    return;
  }

  const targetBrightness = command === 'turn_off' ? 0 : (brightness ?? MAX_BRIGHTNESS);
  device.state = targetBrightness > 0 ? 'on' : 'off';
  if (device.brightness !== null) {
    device.brightness = targetBrightness;
  }
}

export function createFakeHub(): Hono<HubEnvironment> {
  const homesByToken = new Map<string, HubDevice[]>();
  const app = new Hono<HubEnvironment>();

  app.use(async (context, next) => {
    const token = context.req.header('Authorization')?.replace('Bearer ', '') ?? '';
    if (!token.startsWith(HUB_TOKEN_PREFIX)) {
      return context.text('Unauthorized', 401);
    }

    const createHome = token.startsWith(LARGE_HOME_TOKEN_PREFIX)
      ? createLargeHome
      : createSmallHome;
    const devices = homesByToken.get(token) ?? createHome();
    homesByToken.set(token, devices);
    context.set('devices', devices);
    return next();
  });

  app.get('/devices', (context) => context.json(context.var.devices));

  app.post('/command', async (context) => {
    const command = await context.req.json<HubCommand>();
    const device = context.var.devices.find(({ entityId }) => entityId === command.entityId);
    if (!device) {
      return context.notFound();
    }

    // Like a real hub, this answers 200 for an unavailable device and changes nothing.
    if (device.state !== 'unavailable') {
      applyCommand(device, command);
    }
    return context.json(device);
  });

  return app;
}
