import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/api';
import { buildApp, buildVersion } from '../../../dev/testing/appBuilders';
import { pressButton } from '../../../dev/testing/chat';
import { getSandboxProps, openSavedApp, postSandboxMessage } from '../../../dev/testing/miniApps';

jest.useFakeTimers();

let api;
let app;

beforeEach(async () => {
  api = createFakeApi();
  app = buildApp();
  api.rows.apps.push(app);
  await openSavedApp({ api });
});

async function startImprovement(instruction) {
  await pressButton('Improve');
  fireEvent.changeText(await screen.findByLabelText('What should change?'), instruction);
  await pressButton('Improve app');
  await screen.findByLabelText('Waiting to start, in progress');
  return api.rows.builds[0];
}

function addDarkVersion() {
  const version = buildVersion({ number: 2, html: '<html>Dark habits</html>' });
  app.versions.unshift(version);
  return version;
}

it('runs the new version once an improvement is done', async () => {
  const build = await startImprovement('Add a dark theme');

  app.currentVersionId = addDarkVersion().id;
  build.status = 'done';

  expect(await screen.findByText('Version 2')).toBeOnTheScreen();
  expect(getSandboxProps().html).toContain('Dark habits');
});

it('keeps the instruction after a failed improvement', async () => {
  const build = await startImprovement('Add a dark theme');

  Object.assign(build, { status: 'failed', errorCode: 'build_interrupted' });

  expect(await screen.findByText(/stopped before it finished/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Add a dark theme')).toBeOnTheScreen();
});

it('refuses an empty instruction', async () => {
  await pressButton('Improve');
  await pressButton('Improve app');

  expect(await screen.findByText('Say what should change.')).toBeOnTheScreen();
  expect(api.rows.builds).toEqual([]);
});

it('sends the text of a script error with "Fix it"', async () => {
  await postSandboxMessage({ type: 'scriptError', message: 'total is not defined' });

  await pressButton('Fix it');
  await pressButton('Improve app');

  await screen.findByLabelText('Waiting to start, in progress');
  expect(api.rows.builds[0].prompt).toBe('Fix this error: total is not defined');
});

it('leaves without a question after "Fix it" was dismissed', async () => {
  await postSandboxMessage({ type: 'scriptError', message: 'total is not defined' });
  await pressButton('Fix it');
  await pressButton('Dismiss');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Build an app' })).toBeOnTheScreen();
});

it('runs a restored version', async () => {
  addDarkVersion();

  await pressButton('Versions');
  await pressButton('Restore version 2');

  await waitFor(() => expect(getSandboxProps().html).toContain('Dark habits'));
});

it('says so when another phone deletes the app', async () => {
  api.rows.apps = [];

  act(() => api.publishChange('apps', app.id));

  expect(await screen.findByText('This app is gone')).toBeOnTheScreen();
});
