import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { MarkdownText } from './MarkdownText';
import { pressButton } from '../../../dev/testing/chat';
import { renderWithProviders } from '../../../dev/testing/render';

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
