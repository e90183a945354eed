import * as z from 'zod';

// The server sends a heartbeat every 25 s. Android detects no dead connection by itself.
const SILENCE_TIMEOUT_MS = 40_000;
const TOKEN_REJECTED_CLOSE_CODE = 4401;

const tripEventSchema = z.object({ type: z.enum(['ready', 'tripChanged', 'heartbeat']) });

type TripEvent = z.infer<typeof tripEventSchema>;

interface TripEventSubscription {
  accessToken: string;
  signal: AbortSignal;
  onEvent(event: TripEvent): void;
}

export function getTripEventsUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/trip-events`;
}

function parseTripEvent(message: string): TripEvent | null {
  try {
    return tripEventSchema.parse(JSON.parse(message));
  } catch {
    // A newer server may send event types that this version does not know.
    return null;
  }
}

/** Authenticates a new socket and forwards its events until it closes, goes silent or is aborted. */
export function receiveTripEvents(
  socket: WebSocket,
  { accessToken, signal, onEvent }: TripEventSubscription,
): Promise<{ isTokenRejected: boolean }> {
  return new Promise((resolve) => {
    let silenceTimeoutId = setTimeout(closeSocket, SILENCE_TIMEOUT_MS);

    function endSubscription(isTokenRejected: boolean): void {
      clearTimeout(silenceTimeoutId);
      signal.removeEventListener('abort', closeSocket);
      socket.onopen = null;
      socket.onmessage = null;
      resolve({ isTokenRejected });
    }

    // A dead connection delivers no close event, so the subscription does not wait for one.
    function closeSocket(): void {
      endSubscription(false);
      socket.close();
    }

    signal.addEventListener('abort', closeSocket);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onerror = () => endSubscription(false);
    socket.onclose = ({ code }) => endSubscription(code === TOKEN_REJECTED_CLOSE_CODE);
    socket.onmessage = ({ data }) => {
      clearTimeout(silenceTimeoutId);
      silenceTimeoutId = setTimeout(closeSocket, SILENCE_TIMEOUT_MS);
      const event = parseTripEvent(data);
      if (event) onEvent(event);
    };
  });
}
