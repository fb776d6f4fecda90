import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/api';
import { createErrorResponse } from '../../../dev/api/responses';
import { buildAppBuild } from '../../../dev/testing/appBuilders';
import { pressButton } from '../../../dev/testing/chat';
import { getSandboxProps, postSandboxMessage, renderMyApps } from '../../../dev/testing/miniApps';
import { restartApp } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

const DESCRIPTION_LABEL = 'What should your app do?';

async function openForm(description) {
  const { api } = await renderMyApps();
  await pressButton('Build an app');
  fireEvent.changeText(await screen.findByLabelText(DESCRIPTION_LABEL), description);
  return api;
}

async function openBuild(overrides) {
  const api = createFakeApi();
  api.rows.builds.push(buildAppBuild({ prompt: 'A list of my plants', ...overrides }));
  await renderMyApps({ api });
  await pressButton(/Habit Tracker/);
  return api;
}

it('refuses a description under 10 characters', async () => {
  const api = await openForm('  a quiz      ');

  await pressButton('Build app');

  expect(await screen.findByText(/at least 10 characters/)).toBeOnTheScreen();
  expect(api.rows.builds).toEqual([]);
});

it('fills the description from an idea', async () => {
  await openForm('');

  await pressButton('Quiz game');

  expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue(/^A quiz game/);
});

it('offers Undo when an idea replaces typed text', async () => {
  await openForm('A list of my plants');

  await pressButton('Quiz game');
  await pressButton('Undo');

  expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue('A list of my plants');
});

it('follows the stages of a build to its preview', async () => {
  const api = await openForm('A list of my plants');

  await pressButton('Build app');
  await screen.findByLabelText('Waiting to start, in progress');
  api.rows.builds[0].status = 'generating';
  await screen.findByLabelText('Writing the app, in progress');
  Object.assign(api.rows.builds[0], { status: 'done', html: '<html>Plant list</html>' });

  await screen.findByRole('button', { name: 'Save' });
  expect(getSandboxProps().html).toContain('Plant list');
});

it('repeats an unanswered request under the same id', async () => {
  const api = await openForm('A list of my plants');
  const restoreRoute = api.intercept('POST /builds', () =>
    createErrorResponse(504, 'server_error'),
  );

  await pressButton('Build app');
  await screen.findByRole('button', { name: 'Retry' });
  restoreRoute();
  await pressButton('Retry');
  await screen.findByText('Building your app');

  const [first, second] = api.requests.filter(({ method }) => method === 'POST');
  expect(second.body.id).toBe(first.body.id);
});

it('returns to the description after Cancel', async () => {
  const api = await openBuild({ status: 'generating' });

  await pressButton('Cancel build');

  expect(await screen.findByDisplayValue('A list of my plants')).toBeOnTheScreen();
  expect(api.rows.builds[0].status).toBe('cancelled');
});

it('retries a failed build with its description', async () => {
  const api = await openBuild({ status: 'failed', errorCode: 'build_invalid_output' });
  await screen.findByText('Build failed, try a simpler description');

  await pressButton('Retry');

  await screen.findByText('Building your app');
  expect(api.rows.builds[0]).toMatchObject({ status: 'queued', prompt: 'A list of my plants' });
});

it('removes a discarded failure from My Apps', async () => {
  await openBuild({ status: 'failed', errorCode: 'build_invalid_output' });

  await pressButton('Discard this build');

  expect(await screen.findByText('No apps yet')).toBeOnTheScreen();
});

it('explains a refusal', async () => {
  await openBuild({ status: 'failed', errorCode: 'build_refused', refusal: 'No betting apps.' });

  expect(await screen.findByText('No betting apps.')).toBeOnTheScreen();
});

it('runs the saved app with what was entered in the preview', async () => {
  await openBuild({ status: 'done' });

  await postSandboxMessage({ type: 'write', key: 'plants', value: '["Monstera"]' });
  await pressButton('Save');

  await screen.findByText('Version 1');
  expect(getSandboxProps().html).toContain('Monstera');
});

it('keeps what was entered in the preview across a restart', async () => {
  const api = createFakeApi();
  api.rows.builds.push(buildAppBuild({ status: 'done' }));
  const environment = await renderMyApps({ api });
  await pressButton(/Habit Tracker/);
  await postSandboxMessage({ type: 'write', key: 'plants', value: '["Monstera"]' });

  await restartApp(environment);
  fireEvent.press(await screen.findByRole('tab', { name: /My Apps/ }));
  await pressButton(/Habit Tracker/);

  await screen.findByRole('button', { name: 'Save' });
  expect(getSandboxProps().html).toContain('Monstera');
});

it('keeps what was entered after a Save whose response was lost', async () => {
  const api = await openBuild({ status: 'done' });
  api.intercept('POST /apps', async (forward) => {
    await forward();
    return createErrorResponse(504, 'server_error');
  });
  await pressButton('Save');
  await screen.findByRole('alert');

  await postSandboxMessage({ type: 'write', key: 'plants', value: '["Fern"]' });
  act(() => api.publishChange('builds'));

  await screen.findByText('Version 1');
  await waitFor(() => expect(api.rows.apps[0].entries).toMatchObject([{ value: '["Fern"]' }]));
});

it('returns to the description when the server no longer has the build', async () => {
  const api = await openBuild({ status: 'generating' });
  await screen.findByText('Building your app');

  api.rows.builds = [];

  expect(await screen.findByDisplayValue('A list of my plants')).toBeOnTheScreen();
});

it('keeps the preview running when Save is refused', async () => {
  const api = await openBuild({ status: 'done' });
  api.intercept('POST /apps', () => createErrorResponse(409, 'app_limit_reached'));
  await screen.findByRole('button', { name: 'Save' });
  const expectedHtml = getSandboxProps().html;

  await pressButton('Save');

  expect(await screen.findByText(/up to 50 apps/)).toBeOnTheScreen();
  expect(getSandboxProps().html).toBe(expectedHtml);
});

it('saves the preview and opens Improve on "Fix it"', async () => {
  await openBuild({ status: 'done' });

  await postSandboxMessage({ type: 'scriptError', message: 'total is not defined' });
  await pressButton('Fix it');

  expect(await screen.findByDisplayValue(/total is not defined/)).toBeOnTheScreen();
});
