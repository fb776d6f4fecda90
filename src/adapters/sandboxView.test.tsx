import { render, screen } from '@testing-library/react-native';

import { NativeSandboxView } from './sandboxView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

it.each([
  ['about:blank', true],
  ['about:srcdoc', true],
  ['about:srcdoc#history', true],
  ['https://example.com/about:blank', false],
  ['tel:5550100', false],
  ['data:text/html,page', false],
])('answers a navigation to %s with %s', (url, expected) => {
  render(<NativeSandboxView html="" title="Quiz" onMessage={jest.fn()} onTerminate={jest.fn()} />);

  expect(screen.getByLabelText('Quiz').props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});
