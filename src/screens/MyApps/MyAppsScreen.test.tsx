import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/api';
import { createErrorResponse } from '../../../dev/api/responses';
import { buildApp, buildAppBuild } from '../../../dev/testing/appBuilders';
import { pressButton } from '../../../dev/testing/chat';
import { renderMyApps } from '../../../dev/testing/miniApps';

jest.useFakeTimers();

async function chooseMenuOption(name) {
  const api = createFakeApi();
  api.rows.apps.push(buildApp());
  await renderMyApps({ api });

  fireEvent(await screen.findByRole('button', { name: /Habit Tracker/ }), 'longPress');
  fireEvent.press(await screen.findByRole('menuitem', { name }));
  return api;
}

it('opens App Builder from the empty state', async () => {
  await renderMyApps();

  await pressButton('Build your first app');

  expect(await screen.findByRole('heading', { name: 'App Builder' })).toBeOnTheScreen();
});

it('shows a failure with Retry instead of an empty list', async () => {
  const api = createFakeApi();
  api.intercept('GET /apps', () => createErrorResponse(500, 'internal_error'));

  await renderMyApps({ api });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No apps yet')).toBeNull();
});

it('leads back to a build that is still running', async () => {
  const api = createFakeApi();
  api.rows.builds.push(buildAppBuild({ status: 'generating', lineCount: 12 }));
  await renderMyApps({ api });

  await pressButton(/Habit Tracker/);

  expect(await screen.findByText('12 lines so far')).toBeOnTheScreen();
});

it('renames an app', async () => {
  const api = await chooseMenuOption('Rename');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Mornings');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Mornings/ })).toBeOnTheScreen();
  expect(api.rows.apps[0].name).toBe('Mornings');
});

it('deletes an app after confirmation', async () => {
  const api = await chooseMenuOption('Delete');
  await screen.findByText('Delete Habit Tracker?');
  expect(api.rows.apps).toHaveLength(1);

  await pressButton('Delete');

  expect(await screen.findByText('No apps yet')).toBeOnTheScreen();
  expect(api.rows.apps).toEqual([]);
});
