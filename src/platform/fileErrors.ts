export class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`File download failed with HTTP status ${status}`);
  }
}

export class DiskFullError extends Error {
  constructor() {
    super('No space left on the device');
  }
}
