import type { Message } from '../../src/types/api';

export const DEFAULT_REPLY_TEXT = 'Here is my answer.';

/** Writes one reply to its row and, while the connection lasts, to its stream. */
export interface ReplyWriter<Result = void> {
  sendText: (text: string) => Result;
  finish: (fields?: Partial<Pick<Message, 'action'>>) => Result;
  fail: (code: string) => Result;
  /** Breaks the connection. As on the real server, the reply can still be finished. */
  disconnect: () => Result;
}

type ReplyScript = (writer: ReplyWriter) => void;

export interface ReplyQueue {
  /** Queues a reply that is sent whole. */
  queueReply: (reply: Pick<Message, 'content'> & Partial<Pick<Message, 'action'>>) => void;
  /** Queues a reply that the test writes step by step. Each step first waits for the request. */
  queueManualReply: () => ReplyWriter<Promise<void>>;
  runNextReply: ReplyScript;
}

export function createReplyQueue(): ReplyQueue {
  const scripts: ReplyScript[] = [];

  const queueReply: ReplyQueue['queueReply'] = ({ content, action = null }) => {
    scripts.push((writer) => {
      writer.sendText(content);
      writer.finish({ action });
    });
  };

  return {
    queueReply,
    queueManualReply() {
      const pendingWriter = new Promise<ReplyWriter>((resolve) => scripts.push(resolve));
      return {
        sendText: async (text) => (await pendingWriter).sendText(text),
        finish: async (fields) => (await pendingWriter).finish(fields),
        fail: async (code) => (await pendingWriter).fail(code),
        disconnect: async () => (await pendingWriter).disconnect(),
      };
    },
    runNextReply(writer) {
      if (scripts.length === 0) {
        queueReply({ content: DEFAULT_REPLY_TEXT });
      }
      scripts.shift()?.(writer);
    },
  };
}
