import { fireEvent, screen } from '@testing-library/react-native';

import type { TestEnvironment } from './environment';
import { renderApp } from './renderApp';
import { BERLIN_SETTINGS, NOW } from './scheduleBuilders';
import * as regionalSettings from '../../src/services/regionalSettings';
import type { ScheduleItem } from '../../src/types/schedule';
import { createFakeAdapters } from '../adapters';
import { createFakeApi } from '../api';

/** Creates an account with `items`, on a phone in Berlin whose fake clock starts at `NOW`. */
export function createScheduleEnvironment(...items: ScheduleItem[]): TestEnvironment {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(regionalSettings, 'readRegionalSettings').mockReturnValue(BERLIN_SETTINGS);

  const api = createFakeApi();
  api.rows.events.push(...items.filter((item) => item.kind === 'event'));
  api.rows.reminders.push(...items.filter((item) => item.kind === 'reminder'));
  return { api, adapters: createFakeAdapters() };
}

export async function renderCalendar(environment: TestEnvironment): ReturnType<typeof renderApp> {
  const app = await renderApp(environment);
  fireEvent.press(await screen.findByRole('tab', { name: 'Calendar' }));
  return app;
}
