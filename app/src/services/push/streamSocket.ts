import { STREAM_PATH } from '@sensor-alert/contract';

export interface SocketEvents {
  opened(): void;
  received(text: string): void;
  closed(code?: number): void;
}

export interface StreamSocket {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (events: SocketEvents) => StreamSocket;

/** Opens the server's stream with the platform's own WebSocket. */
export const streamSocketTo =
  (serverUrl: string): OpenSocket =>
  events => {
    const socket = new WebSocket(
      serverUrl.replace(/^http/, 'ws') + STREAM_PATH,
    );
    socket.onopen = events.opened;
    socket.onmessage = ({ data }) => events.received(String(data));
    socket.onclose = ({ code }) => events.closed(code);
    // A close event follows every error.
    socket.onerror = () => {};
    return socket;
  };
