import { type AxiosAdapter, getAdapter } from 'axios';
import { fetch } from 'expo/fetch';

interface StreamRequest {
  method: 'POST';
  headers: Record<string, string>;
  body: string;
  signal: AbortSignal;
}

type StreamResponse = Pick<Response, 'ok' | 'status' | 'body' | 'json'>;

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number | undefined) => void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface NetworkAdapter {
  /** Transport of the generated API client. */
  httpAdapter: AxiosAdapter;
  /** Transport of the reply stream: axios cannot read a response incrementally on a phone. */
  fetchStream: (url: string, request: StreamRequest) => Promise<StreamResponse>;
  openSocket: (url: string, handlers: SocketHandlers) => Socket;
}

export const nativeNetwork: NetworkAdapter = {
  httpAdapter: (config) => getAdapter('xhr')(config),
  fetchStream: (url, request) => fetch(url, request),
  openSocket(url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = onOpen;
    socket.onmessage = (event) => onMessage(String(event.data));
    socket.onclose = (event) => onClose(event.code);
    return socket;
  },
};
