import { client } from './generated/client.gen';

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 15_000;

type Handlers = {
  getToken: () => string | null;
  /** Called for every event. The first on a connection means that events are being delivered. */
  onEvent: () => void;
  onDisconnect: () => void;
};

/** Keeps the server's `/events` WebSocket open. Returns the function that closes it. */
export function openEventSocket({ getToken, onEvent, onDisconnect }: Handlers): () => void {
  const url = `${client.getConfig().baseURL}/events`.replace(/^http/, 'ws');
  let socket: WebSocket;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    socket = new WebSocket(url);
    // The token is a message, because a URL is written to the logs of proxies.
    socket.onopen = () => socket.send(JSON.stringify({ token: getToken() }));
    socket.onmessage = () => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      onEvent();
    };
    socket.onclose = () => {
      onDisconnect();
      reconnectTimer = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
