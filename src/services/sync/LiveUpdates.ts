import type { Socket } from '../../adapters/network';
import { getBackoffDelayMs } from '../../utils/backoff';
import type { ApiConnection } from '../api/connection';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Names data that changed on the server. `id` is null when any row may have changed. */
export interface Change {
  resource: string;
  id: string | null;
}

interface LiveUpdateHandlers {
  /** Called on each new connection. Changes made before it were not delivered. */
  onReady: () => void;
  /** Called when the connection is lost; not for `close`. */
  onDisconnect: () => void;
  onChange: (change: Change) => void;
}

/** The WebSocket that reports changes. Between `open` and `close` it reconnects with backoff. */
export class LiveUpdates {
  private socket: Socket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly connection: ApiConnection,
    private readonly handlers: LiveUpdateHandlers,
  ) {}

  open(): void {
    if (this.socket) {
      return;
    }
    clearTimeout(this.reconnectTimer);

    const { apiUrl, network, token } = this.connection;
    const socket = network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/updates`, {
      // The token is a message and not part of the URL, which proxies log.
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: (text) => this.handleMessage(text),
      onClose: (code) => this.handleClose(socket, code),
    });
    this.socket = socket;
  }

  close(): void {
    const { socket } = this;
    this.socket = null;
    this.failureCount = 0;
    clearTimeout(this.reconnectTimer);
    socket?.close();
  }

  private handleMessage(text: string): void {
    const message = JSON.parse(text) as { ready: true } | Change;
    if ('ready' in message) {
      this.failureCount = 0;
      this.handlers.onReady();
    } else {
      this.handlers.onChange(message);
    }
  }

  private handleClose(socket: Socket, code: number | undefined): void {
    if (socket !== this.socket) {
      return;
    }
    this.socket = null;

    this.handlers.onDisconnect();

    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.connection.onUnauthorized?.();
    } else {
      this.failureCount += 1;
      this.reconnectTimer = setTimeout(() => this.open(), getBackoffDelayMs(this.failureCount));
    }
  }
}
