import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
}

export async function expectNoSeriousAxeViolations(page: Page) {
  // Text that is still fading in has low contrast, so poll until the screen is at rest.
  await expect.poll(() => findSeriousViolations(page)).toEqual([]);
}
