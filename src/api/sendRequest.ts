import type { AxiosAdapter, AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import { ApiError, classifyHttpStatus } from '@/api/apiProblem';
import { type Client, createClient } from '@/api/generated/client';
import { errorBodySchema } from '@/api/responseSchemas';

const REQUEST_TIMEOUT_MS = 15_000;

/** Calls one generated SDK function, adding its own parameters to the given options. */
export type Operation = (options: {
  client: Client;
  headers: Record<string, string>;
  signal: AbortSignal;
  throwOnError: true;
}) => Promise<AxiosResponse<unknown>>;

export function createHttpClient(apiUrl: string, adapter: AxiosAdapter): Client {
  return createClient({ baseURL: apiUrl, adapter, validateStatus: null });
}

/** Rejects with an `ApiError` unless a response with a status below 400 arrives in time. */
export async function sendRequest(
  client: Client,
  operation: Operation,
  { accessToken, signal }: { accessToken?: string; signal?: AbortSignal } = {},
): Promise<AxiosResponse<unknown>> {
  // Axios's own timeout is reported as a network error on Android.
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();

  let response: AxiosResponse<unknown>;
  try {
    response = await operation({
      client,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      signal: controller.signal,
      throwOnError: true,
    });
  } catch {
    // The Axios error holds the request's credentials, so it must not reach a crash report.
    throw controller.signal.aborted && !signal?.aborted
      ? new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`)
      : new ApiError('offline', 'The request ended without a response');
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
  if (response.status >= 400) throw createStatusError(response);
  return response;
}

function createStatusError({ status, data }: AxiosResponse<unknown>): ApiError {
  // The server's reverse proxy answers 429 and 5xx with a page of its own.
  const isFromServer = status === 429 || status >= 500 || errorBodySchema.safeParse(data).success;
  return isFromServer
    ? new ApiError(classifyHttpStatus(status), `The server answered with HTTP status ${status}`)
    : createCaptivePortalError(status);
}

function createCaptivePortalError(status: number): ApiError {
  return new ApiError('offline', `The response with HTTP status ${status} is not from the API`);
}

export function parseBody<Body>(response: AxiosResponse<unknown>, schema: ZodType<Body>): Body {
  // Axios leaves a body that is not JSON as a string.
  if (typeof response.data === 'string') throw createCaptivePortalError(response.status);
  const result = schema.safeParse(response.data);
  if (result.success) return result.data;
  const path = result.error.issues[0].path.join('.');
  throw new ApiError('server', `The response body violates its schema at "${path}"`);
}

/** For routes without a response body, whose status alone tells them from a captive portal. */
export function requireStatus(response: AxiosResponse<unknown>, expectedStatus: number): void {
  if (response.status !== expectedStatus) throw createCaptivePortalError(response.status);
}
