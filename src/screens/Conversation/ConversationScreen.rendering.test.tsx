import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/api';
import { pressButton, seedConversation, sendMessage } from '../../../dev/testing/chat';
import { renderApp } from '../../../dev/testing/renderApp';
import { Bubble } from '../../components/chat/Bubble';
import { MarkdownText } from '../../components/chat/MarkdownText';

// Each render of a row renders one Bubble, and for a reply one MarkdownText.
jest.mock('../../components/chat/Bubble', () => ({
  Bubble: jest.fn(jest.requireActual('../../components/chat/Bubble').Bubble),
}));
jest.mock('../../components/chat/MarkdownText', () => ({
  MarkdownText: jest.fn(jest.requireActual('../../components/chat/MarkdownText').MarkdownText),
}));

const VIEWPORT = { width: 390, height: 844 };
const MESSAGE_COUNT = 500;
const PAGE_SIZE = 50;
const CHUNKS = Array.from({ length: 1_000 }, (_, index) => `w${index} `);
const CHUNK_INTERVAL_MS = 4;
const REPLY_TEXT = CHUNKS.join('');

async function openLongConversation() {
  const api = createFakeApi();
  const contents = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Message ${index}`);
  seedConversation(api, 'Long chat', contents);
  await renderApp({ api });
  await pressButton(/Long chat/);

  for (let rowCount = 2 * PAGE_SIZE; rowCount <= MESSAGE_COUNT; rowCount += PAGE_SIZE) {
    fireEvent(await screen.findByTestId('message-list'), 'startReached');
    await waitFor(() =>
      expect(screen.UNSAFE_getAllByType(FlashList.type).at(-1).props.data).toHaveLength(rowCount),
    );
  }
  return api;
}

// Jest has no native scroll view that would report the list's own scrolling.
async function scrollToReply() {
  let offset = 0;

  await waitFor(() => {
    offset += VIEWPORT.height;
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: VIEWPORT,
        layoutMeasurement: VIEWPORT,
      },
    });
    expect(screen.getByLabelText('Sayso is writing')).toBeOnTheScreen();
  });
}

describe('1,000 chunks at 250 a second into a conversation of 500 messages', () => {
  let rowRenderCount;
  let renderedTexts;
  let finalText;

  beforeAll(async () => {
    jest.useFakeTimers();
    const reply = (await openLongConversation()).queueManualReply();
    await sendMessage('Continue');
    await scrollToReply();
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    Bubble.mockClear();
    MarkdownText.mockClear();

    for (const chunk of CHUNKS) {
      await act(() => jest.advanceTimersByTimeAsync(CHUNK_INTERVAL_MS));
      await act(() => reply.sendText(chunk));
    }
    rowRenderCount = Bubble.mock.calls.length;
    renderedTexts = MarkdownText.mock.calls.map(([{ text }]) => text);

    await reply.finish();
    await act(() => jest.advanceTimersByTimeAsync(100));
    finalText = MarkdownText.mock.lastCall[0].text;
  });

  afterAll(() => jest.useRealTimers());

  it('renders only the last row', () => {
    const replyRenders = renderedTexts.filter((text) => REPLY_TEXT.startsWith(text));

    expect(replyRenders).toHaveLength(rowRenderCount);
  });

  it('renders between 10 and 20 times a second', () => {
    const durationSeconds = (CHUNKS.length * CHUNK_INTERVAL_MS) / 1_000;

    expect(rowRenderCount / durationSeconds).toBeGreaterThanOrEqual(10);
    expect(rowRenderCount / durationSeconds).toBeLessThanOrEqual(20);
  });

  it('shows the whole text within 100 ms of the end of the stream', () => {
    expect(finalText).toBe(REPLY_TEXT);
  });
});
