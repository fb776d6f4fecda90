import type { Socket, SocketHandlers } from '../../src/adapters/network';

const NORMAL_CLOSE_CODE = 1000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface SocketServer {
  acceptSocket: (handlers: SocketHandlers) => Socket;
  publishChange: (resource: string, id?: string) => void;
  getSocketCount: () => number;
}

export function createSocketServer(isValidToken: (token: string) => boolean): SocketServer {
  const subscribers = new Set<SocketHandlers>();

  return {
    acceptSocket(handlers) {
      void Promise.resolve().then(handlers.onOpen);
      return {
        send(text) {
          if (isValidToken((JSON.parse(text) as { token: string }).token)) {
            subscribers.add(handlers);
            handlers.onMessage(JSON.stringify({ ready: true }));
          } else {
            handlers.onClose(UNAUTHORIZED_CLOSE_CODE);
          }
        },
        close() {
          subscribers.delete(handlers);
          handlers.onClose(NORMAL_CLOSE_CODE);
        },
      };
    },
    publishChange(resource, id) {
      const message = JSON.stringify({ resource, id: id ?? null });
      subscribers.forEach(({ onMessage }) => onMessage(message));
    },
    getSocketCount: () => subscribers.size,
  };
}
