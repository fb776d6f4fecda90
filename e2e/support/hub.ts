import type { Page } from '@playwright/test';
import axios from 'axios';

import { HUB_URL } from './urls';
import { HUB_TOKEN_PREFIX } from '../../dev/servers/hub/app';
import type { HubDevice } from '../../dev/servers/hub/devices';

/** Returns a token whose home on the fake hub belongs to the user with this `email` alone. */
export function getHubToken(email: string) {
  return `${HUB_TOKEN_PREFIX}-${email}`;
}

/** Opens the Smart Home tab and tests the connection to the fake hub with `token`. */
export async function submitHubLink(page: Page, token: string) {
  await page.getByRole('tab', { name: 'Smart Home' }).click();
  await page.getByLabel('Hub address').fill(HUB_URL);
  await page.getByLabel('Access token').fill(token);
  await page.getByRole('button', { name: 'Test connection' }).click();
}

export async function readHubState(token: string, entityId: string) {
  const { data } = await axios.get<HubDevice[]>(`${HUB_URL}/devices`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return data.find((device) => device.entityId === entityId)?.state;
}
