import { type Request, type Response, Router } from 'express';
import { prettifyError, ZodError } from 'zod';

import { waitForDelay } from '@/services/sync/backoff';

import type { FakeFaults, Fault } from './FakeFaults';
import { buildEmptyReply, buildErrorReply, buildFileReply, type Reply } from './replies';
import { type FakeData, ROUTE_NAMES, type RouteName, ROUTES } from './routes';

const PORTAL_PATH = '/wifi-login';
const PORTAL_REPLY = buildFileReply('text/html', Buffer.from('<h1>Log in to the hotel Wi-Fi</h1>'));
const STALL_DURATION_MS = 24 * 60 * 60 * 1000;

export interface LoggedRequest {
  route: RouteName;
  path: string;
  /** The owner of the request's access token, if it had a valid one. */
  userId: string | null;
  body: unknown;
  status: number;
}

export interface FakeState extends FakeData {
  faults: FakeFaults;
  /** Every API request in order of arrival. It is logged before its response is held. */
  requests: LoggedRequest[];
}

function buildFaultReply({ status, captivePortal }: Fault = {}): Reply | null {
  if (status) return buildErrorReply(status, `Injected fault with status ${status}`);
  if (captivePortal === 302) return buildEmptyReply(302, { Location: PORTAL_PATH });
  return captivePortal ? { ...PORTAL_REPLY, status: captivePortal } : null;
}

function sendReply(
  response: Response,
  { status, headers, body }: Reply,
  damage?: Fault['damage'],
): void {
  response
    .status(status)
    .set({ ...headers, 'Content-Length': body.length, 'Cache-Control': 'no-store' });
  const middleIndex = Math.floor(body.length / 2);
  switch (damage) {
    case 'lost':
      response.destroy();
      break;
    case 'truncated':
      response.write(body.subarray(0, middleIndex), () => response.destroy());
      break;
    case 'altered':
      response.end(body.map((byte, index) => (index === middleIndex ? byte ^ 0xff : byte)));
      break;
    default:
      response.end(body);
  }
}

/** Serves the API's routes through the request log and the faults. */
export function createApiRouter(state: FakeState): Router {
  async function handleRequest(
    route: RouteName,
    request: Request<Record<string, string>>,
    response: Response,
  ): Promise<void> {
    const [, , handleCall] = ROUTES[route];
    const accessToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    const account = state.accounts.findByAccessToken(accessToken);
    const fault = state.faults.takeFault(route, Object.values(request.params));

    let reply: Reply;
    try {
      reply = buildFaultReply(fault) ?? handleCall({ ...state, request, account });
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      reply = buildErrorReply(422, prettifyError(error));
    }
    const { path, body } = request;
    state.requests.push({
      route,
      path,
      body,
      userId: account?.user.id ?? null,
      status: reply.status,
    });

    const delayMs = fault?.isStalled ? STALL_DURATION_MS : fault?.delayMs;
    if (fault && delayMs) await waitForDelay(delayMs, fault.removal.signal);
    sendReply(response, reply, fault?.damage);
  }

  const router = Router();
  for (const route of ROUTE_NAMES) {
    const [method, path] = ROUTES[route];
    router[method](path, (request, response) => handleRequest(route, request, response));
  }
  router.all(PORTAL_PATH, (_request, response) => sendReply(response, PORTAL_REPLY));
  return router;
}
