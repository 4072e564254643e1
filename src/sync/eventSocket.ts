import type { Unsubscribe } from '../shared/device';

// The server sends a heartbeat every 15 s.
const SILENCE_TIMEOUT_MS = 35_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 8_000;
const POLICY_VIOLATION_CODE = 1008;

/** Keeps a socket open, and calls `onChange` on each connection and each change on the server. */
export function connectEventSocket(serverUrl: string, token: string, onChange: () => void): Unsubscribe {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function resetTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openSocket(): void {
    socket = new WebSocket(`${serverUrl.replace('https:', 'wss:')}/events`);
    // A token in the URL would reach proxy logs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      resetTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
      if (JSON.parse(event.data).type !== 'heartbeat') {
        onChange();
      }
    };
    socket.onclose = (event) => {
      scheduleReconnect();
      // The server has refused the token; the pull learns why and ends the session.
      if (event.code === POLICY_VIOLATION_CODE) {
        onChange();
      }
    };
    // A close event follows every error.
    socket.onerror = () => undefined;
    resetTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    resetTimer(openSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  openSocket();
  return closeSocket;
}
