import { randomUUID } from 'node:crypto';

import { test as baseTest } from '@playwright/test';

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ email: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  email: ({}, provide) => provide(`${randomUUID().slice(0, 8)}@example.com`),
});
