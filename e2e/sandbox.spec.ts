import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test } from '@playwright/test';

import { buildSandboxDocument } from '../src/utils/sandbox/document';

const TOKEN = 'token-of-this-mount';

const requestedPaths = [];
const listener = createServer((request, response) => {
  requestedPaths.push(request.url);
  response.writeHead(204).end();
});

test.beforeEach(async () => {
  requestedPaths.length = 0;
  await once(listener.listen(0, '127.0.0.1'), 'listening');
});

test.afterEach(() => listener.close().closeAllConnections());

function getListenerUrl(path) {
  return `http://127.0.0.1:${listener.address().port}${path}`;
}

/** Loads the document as a phone's WebView does: as the top page, beside the native bridge. */
async function runInSandbox(page, body, storedValues = {}) {
  const messages = [];
  await page.exposeFunction('recordMessage', (data) => {
    const message = JSON.parse(data);
    if (message.type !== 'hostStart') messages.push(message);
  });

  const html = buildSandboxDocument({
    appHtml: `<!doctype html><html><body>${body}</body></html>`,
    title: 'Test app',
    storedValues: new Map(Object.entries(storedValues)),
    token: TOKEN,
  });
  await page.setContent(
    `${html}<script>ReactNativeWebView = { postMessage: recordMessage };</script>`,
  );
  return { messages, frame: page.frameLocator('iframe').locator('body') };
}

const REQUEST_MARKUP = {
  fetch: (url) => `<button onclick="fetch('${url}')">Go</button>`,
  image: (url) => `<img src="${url}"><button>Go</button>`,
  script: (url) => `<script src="${url}"></script><button>Go</button>`,
  stylesheet: (url) => `<link rel="stylesheet" href="${url}"><button>Go</button>`,
  form: (url) => `<form method="post" action="${url}"><button>Go</button></form>`,
  'form.submit()': (url) =>
    `<form method="post" action="${url}"></form><button onclick="document.forms[0].submit()">Go</button>`,
  link: (url) => `<a href="${url}">Go</a>`,
  navigation: (url) => `<button onclick="location.href = '${url}'">Go</button>`,
  'top navigation': (url) => `<button onclick="top.location.href = '${url}'">Go</button>`,
  'window.open()': (url) => `<button onclick="window.open('${url}')">Go</button>`,
};

for (const [name, createMarkup] of Object.entries(REQUEST_MARKUP)) {
  test(`no HTTP request leaves the sandbox by ${name}`, async ({ page, context }) => {
    const { frame } = await runInSandbox(page, createMarkup(getListenerUrl('/sandboxed')));
    await frame.getByText('Go').click();

    // The same markup then runs unprotected. Its request proves that the markup makes one, and
    // that the earlier request had time to arrive.
    const controlPage = await context.newPage();
    await controlPage.setContent(createMarkup(getListenerUrl('/control')));
    await controlPage.getByText('Go').click();

    await expect.poll(() => requestedPaths).toContain('/control');
    expect(requestedPaths).not.toContain('/sandboxed');
  });
}

test('a blocked navigation is reported', async ({ page }) => {
  const { frame, messages } = await runInSandbox(
    page,
    REQUEST_MARKUP.navigation(getListenerUrl('/')),
  );

  await frame.getByText('Go').click();

  await expect.poll(() => messages).toContainEqual({ type: 'navigationBlocked', token: TOKEN });
});

test('the app cannot read the host document', async ({ page }) => {
  const { frame } = await runInSandbox(page, '');

  await expect(frame.evaluate(() => parent.document.title)).rejects.toThrow('SecurityError');
});

test('any JSON passes through the bridge unchanged', async ({ page }) => {
  const value = JSON.stringify({ z: '</script><!--', a: ['\0', '\ud800', '\u2028', "$&'`😀"] });
  const script = "<script>appData.set('copy', appData.get('original'))</script>";

  const { messages } = await runInSandbox(page, script, { original: value });

  await expect.poll(() => messages).toEqual([{ type: 'write', key: 'copy', value, token: TOKEN }]);
});

test('localStorage reads and writes the same data', async ({ page }) => {
  const { frame, messages } = await runInSandbox(page, '', { best: '"3"' });

  const entries = await frame.evaluate(() => {
    localStorage.latest = Number(localStorage.getItem('best')) + 1;
    localStorage.removeItem('best');
    return Object.entries(localStorage);
  });

  expect(entries).toEqual([['latest', '4']]);
  await expect
    .poll(() => messages)
    .toMatchObject([
      { key: 'latest', value: '"4"' },
      { key: 'best', value: null },
    ]);
});

test('a write over 1 MB is refused and keeps the stored value', async ({ page }) => {
  const script = "<script>appData.set('note', 'é'.repeat(600_000))</script>";

  const { frame, messages } = await runInSandbox(page, script, { note: '"kept"' });

  await expect.poll(() => messages).toEqual([{ type: 'quotaExceeded', token: TOKEN }]);
  expect(await frame.evaluate(() => window.appData.get('note'))).toBe('kept');
});

test('an app that reloads itself gets its current data', async ({ page }) => {
  const body = `
    <button onclick="appData.set('score', 2); location.reload()">Go</button>
    <script>document.write('Score ' + appData.get('score'))</script>`;
  const { frame } = await runInSandbox(page, body, { score: '1' });

  await frame.getByRole('button').click();

  await expect(frame).toContainText('Score 2');
});

test('forms and confirm() work', async ({ page }) => {
  const body = `<form onsubmit="this.append('Answer: ' + confirm('Sure?'))"><button>Go</button></form>`;
  const { frame } = await runInSandbox(page, body);
  page.on('dialog', (dialog) => dialog.accept());

  await frame.getByRole('button').click();

  await expect(frame).toContainText('Answer: true');
});

test('a fragment link stays inside the app', async ({ page }) => {
  const { frame } = await runInSandbox(page, '<a href="#stats">Go</a><p id="stats">Stats</p>');

  await frame.getByRole('link').click();

  await expect(frame.locator(':target')).toHaveText('Stats');
});

test('a script error is reported with its text', async ({ page }) => {
  const { messages } = await runInSandbox(page, '<script>renderChart()</script>');

  await expect
    .poll(() => messages)
    .toMatchObject([
      { type: 'scriptError', message: 'ReferenceError: renderChart is not defined' },
    ]);
});
