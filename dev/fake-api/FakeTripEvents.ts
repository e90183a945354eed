import type { Server } from 'node:http';

import { type WebSocket, WebSocketServer } from 'ws';

import type { FakeAccount, FakeAccounts } from './FakeAccounts';

const HEARTBEAT_INTERVAL_MS = 25_000;
const TOKEN_REJECTED_CLOSE_CODE = 4401;

/** The /trip-events WebSocket. */
export class FakeTripEvents {
  /** While true, no event is sent, so the app learns of a change only by refreshing. */
  isMuted = false;

  private readonly socketServer: WebSocketServer;
  private readonly accountsBySocket = new Map<WebSocket, FakeAccount>();

  constructor(server: Server, accounts: FakeAccounts) {
    this.socketServer = new WebSocketServer({ server, path: '/trip-events' });
    this.socketServer.on('connection', (socket) => {
      socket.once('message', (message) => {
        const account = accounts.findByAccessToken(JSON.parse(String(message)).accessToken);
        if (account) this.subscribeSocket(socket, account);
        else socket.close(TOKEN_REJECTED_CLOSE_CODE);
      });
    });
  }

  /** The number of open, authenticated sockets. */
  get socketCount(): number {
    return this.accountsBySocket.size;
  }

  announceTripChange(owner: FakeAccount, tripId: string): void {
    for (const [socket, account] of this.accountsBySocket) {
      if (account === owner) this.sendEvent(socket, { type: 'tripChanged', tripId });
    }
  }

  dropSockets(): void {
    for (const socket of this.socketServer.clients) socket.terminate();
    this.accountsBySocket.clear();
  }

  private subscribeSocket(socket: WebSocket, account: FakeAccount): void {
    const sendHeartbeat = () => this.sendEvent(socket, { type: 'heartbeat' });
    const heartbeatId = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    socket.on('close', () => {
      clearInterval(heartbeatId);
      this.accountsBySocket.delete(socket);
    });
    this.accountsBySocket.set(socket, account);
    this.sendEvent(socket, { type: 'ready' });
  }

  private sendEvent(socket: WebSocket, event: { type: string; tripId?: string }): void {
    if (!this.isMuted) socket.send(JSON.stringify(event));
  }
}
