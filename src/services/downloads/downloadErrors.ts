import { ApiError, type ApiProblemKind, getApiProblem } from '@/api/apiProblem';
import type { DownloadFailure } from '@/domain/models';
import { DiskFullError, HttpStatusError } from '@/platform/fileErrors';

export class DownloadError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    message: string,
  ) {
    super(message);
  }
}

const FAILURES_BY_PROBLEM: Partial<Record<ApiProblemKind, DownloadFailure>> = {
  offline: 'network',
  timeout: 'network',
  unauthorized: 'signInExpired',
};

// expo-sqlite reports SQLITE_FULL only through SQLite's own message.
const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** Returns null for an error that no fault of the network, server or disk explains. */
export function classifyDownloadError(error: unknown): DownloadFailure | null {
  if (error instanceof DownloadError) return error.failure;
  if (error instanceof ApiError || error instanceof HttpStatusError) {
    return FAILURES_BY_PROBLEM[getApiProblem(error).kind] ?? 'server';
  }
  if (error instanceof DiskFullError || String(error).includes(SQLITE_FULL_MESSAGE))
    return 'storage';
  return null;
}
