import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Image } from 'react-native';

import { MarkdownText } from './MarkdownText';
import { pressButton } from '../../../dev/testing/chat';
import { renderWithProviders } from '../../../dev/testing/render';

jest.useFakeTimers();

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const LINK_URL = 'https://example.com/guide';

describe('a link in MarkdownText', () => {
  beforeEach(async () => {
    openURL.mockClear();
    await renderWithProviders(<MarkdownText text={`See [this guide](${LINK_URL}).`} />);
    fireEvent.press(screen.getByRole('link', { name: 'this guide' }));
  });

  it('shows its address before anything opens', async () => {
    expect(await screen.findByText(LINK_URL)).toBeOnTheScreen();
    expect(openURL).not.toHaveBeenCalled();
  });

  it('opens after confirmation', async () => {
    await pressButton('Open');

    expect(openURL).toHaveBeenCalledWith(LINK_URL);
  });

  it('does not open after Cancel', async () => {
    await pressButton('Cancel');

    expect(openURL).not.toHaveBeenCalled();
  });
});

it('shows the address of a link that holds a line break', async () => {
  await renderWithProviders(<MarkdownText text={`[First line  \nsecond line](${LINK_URL})`} />);

  fireEvent.press(screen.getByText('First line'));

  expect(await screen.findByText(LINK_URL)).toBeOnTheScreen();
});

describe('an image in MarkdownText', () => {
  it('is a link named by its description', async () => {
    await renderWithProviders(<MarkdownText text={`![A cat](${LINK_URL})`} />);

    expect(screen.getByRole('link', { name: 'A cat' })).toBeOnTheScreen();
    expect(screen.queryByText(/!/)).not.toBeOnTheScreen();
  });

  it('is a link named by its address when it has no description', async () => {
    await renderWithProviders(<MarkdownText text={`![](${LINK_URL})`} />);

    expect(screen.getByRole('link', { name: LINK_URL })).toBeOnTheScreen();
  });

  it('is not loaded', async () => {
    await renderWithProviders(<MarkdownText text={`![A cat](${LINK_URL})`} />);

    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });
});
