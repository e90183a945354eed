import { HttpStatusError } from '@/platform/fileErrors';

export type ApiProblemKind =
  'offline' | 'timeout' | 'unauthorized' | 'rateLimited' | 'notFound' | 'rejected' | 'server';

export interface ApiProblem {
  kind: ApiProblemKind;
}

/** A failed API call. It holds no URL, header or body, so it is safe to log. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiProblemKind,
    message: string,
  ) {
    super(message);
  }
}

export function classifyHttpStatus(status: number): ApiProblemKind {
  switch (status) {
    case 401:
      return 'unauthorized';
    case 404:
      return 'notFound';
    case 429:
      return 'rateLimited';
    // Network Authentication Required, which only a captive portal sends.
    case 511:
      return 'offline';
    default:
      return status >= 500 ? 'server' : 'rejected';
  }
}

export function getApiProblem(error: unknown): ApiProblem {
  if (error instanceof ApiError) return { kind: error.kind };
  if (error instanceof HttpStatusError) return { kind: classifyHttpStatus(error.status) };
  return { kind: 'server' };
}
