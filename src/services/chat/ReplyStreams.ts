import { readReplyEvents } from './readReplyEvents';
import type { Message, ReplyRequest, StreamEvent } from '../../types/api';
import { Subscribable } from '../../utils/Subscribable';
import { throttleCalls } from '../../utils/throttle';
import type { ApiConnection } from '../api/connection';
import type { Cache } from '../Cache';
import { moveConversationToTop } from './conversations';
import { storeAcceptedRequest, storeMessage, updateStreamingReply } from './messages';

const TEXT_UPDATE_INTERVAL_MS = 50;

interface ReplyStream {
  request: ReplyRequest;
  abortController: AbortController;
  displayedText: string;
  /** Set at the `start` event. Resolves when the stream has ended. */
  completion?: Promise<void>;
}

/**
 * The open reply streams, by reply id. Their text stays out of the query cache until they end, so
 * a delta renders one row and writes nothing to storage.
 */
export class ReplyStreams extends Subscribable {
  private readonly streams = new Map<string, ReplyStream>();

  constructor(
    private readonly connection: ApiConnection,
    private readonly cache: Cache,
  ) {
    super();
  }

  hasStream(conversationId: string): boolean {
    return this.findStreams(conversationId).length > 0;
  }

  /** Returns the text received so far for a streaming reply, and otherwise the cached text. */
  getDisplayedText({ id, status, content }: Message): string {
    const streamedText = this.streams.get(id)?.displayedText;
    return status === 'streaming' && streamedText ? streamedText : content;
  }

  /** Sends `request` and resolves once the server has accepted it. The reply then streams on. */
  async open(request: ReplyRequest): Promise<void> {
    const earlierStreams = this.findStreams(request.conversationId);
    const abortController = new AbortController();
    const stream: ReplyStream = { request, abortController, displayedText: '' };
    this.streams.set(request.replyId, stream);

    try {
      // The history that the LLM receives must hold the whole reply to the previous message.
      await earlierStreams.at(-1)?.completion;

      const events = readReplyEvents(this.connection, request, abortController);
      await events.next(); // The first event is `start`.
      await storeAcceptedRequest(this.cache, request);
      await moveConversationToTop(this.cache, request);
      stream.completion = this.receiveReply(stream, events).finally(() => this.remove(stream));
    } catch (error) {
      abortController.abort();
      this.remove(stream);
      throw error;
    }
  }

  /** Does nothing before the `start` event, so that the user's message is still delivered. */
  abortReply(replyId: string): void {
    const stream = this.streams.get(replyId);
    if (stream?.completion) {
      stream.abortController.abort();
    }
  }

  abortConversation(conversationId: string): void {
    this.findStreams(conversationId).forEach((stream) => stream.abortController.abort());
  }

  abortAll(): void {
    this.streams.forEach((stream) => stream.abortController.abort());
  }

  private async receiveReply(
    stream: ReplyStream,
    events: AsyncIterable<StreamEvent>,
  ): Promise<void> {
    let content = '';
    const publishText = throttleCalls(() => {
      stream.displayedText = content;
      this.notifyListeners();
    }, TEXT_UPDATE_INTERVAL_MS);

    try {
      for await (const event of events) {
        if (event.type === 'delta') {
          content += event.text;
          publishText();
        } else if (event.type === 'end') {
          await storeMessage(this.cache, event.message);
        } else if (event.type === 'error') {
          await updateStreamingReply(this.cache, stream.request, { content, status: 'failed' });
        }
      }
    } catch {
      // The server finishes a reply without its stream, and useMessages polls for the rest.
      await updateStreamingReply(this.cache, stream.request, { content, status: 'streaming' });
    }
  }

  private findStreams(conversationId: string): ReplyStream[] {
    return [...this.streams.values()].filter(
      ({ request }) => request.conversationId === conversationId,
    );
  }

  private remove(stream: ReplyStream): void {
    this.streams.delete(stream.request.replyId);
    this.notifyListeners();
  }
}
