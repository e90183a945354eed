/** A response as data, so that a fault can delay or damage it before it is sent. */
export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: Buffer;
}

export function buildEmptyReply(status: number, headers: Reply['headers'] = {}): Reply {
  return { status, headers, body: Buffer.alloc(0) };
}

export function buildJsonReply(value: unknown, headers: Reply['headers'] = {}): Reply {
  const body = Buffer.from(JSON.stringify(value));
  return { status: 200, headers: { 'Content-Type': 'application/json', ...headers }, body };
}

export function buildErrorReply(status: number, detail: string): Reply {
  return { ...buildJsonReply({ detail }, status === 429 ? { 'Retry-After': '60' } : {}), status };
}

/** A 404 when `body` is undefined. */
export function buildFileReply(contentType: string, body: Buffer | undefined): Reply {
  if (body === undefined) return buildErrorReply(404, 'The file does not exist');
  return { status: 200, headers: { 'Content-Type': contentType }, body };
}
