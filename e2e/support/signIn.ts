import { expect, type Page, request } from '@playwright/test';
import axios from 'axios';

import { API_URL, INBOX_URL } from './urls';

async function readSignInCode(email: string) {
  const response = await axios.get(`${INBOX_URL}/codes/${email}`, { responseType: 'text' });
  return response.data;
}

export async function signIn(page: Page, email: string) {
  await page.goto('/');
  await page.getByRole('textbox', { name: /e-?mail/i }).fill(email);
  await page.getByRole('textbox', { name: /e-?mail/i }).press('Enter');

  const codeField = page.getByRole('textbox', { name: /code/i });
  await expect(codeField).toBeAttached();
  await codeField.fill(await readSignInCode(email));

  await expect(page.getByRole('heading', { name: 'Chat', exact: true })).toBeVisible();
}

/** Returns a request context that calls the API as the user with this `email`. */
export async function createApiContext(email: string) {
  await axios.post(`${API_URL}/auth/code`, { email });
  const code = await readSignInCode(email);
  const { data } = await axios.post(`${API_URL}/auth/verify`, { email, code });

  return request.newContext({
    baseURL: API_URL,
    extraHTTPHeaders: { Authorization: `Bearer ${data.token}` },
  });
}
