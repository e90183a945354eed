import type { Page, Route } from '@playwright/test';

/** An HTTP status, a failed connection, or a response that never arrives. */
type Fault = number | 'disconnect' | 'stall';

interface Override {
  pattern: RegExp;
  editBody(body: never): void;
}

/** Alters the real server's responses. Each pattern is tested against "METHOD /path". */
export class ApiInterceptor {
  private faults: { pattern: RegExp; fault: Fault; skipCount: number }[] = [];
  private readonly overrides: Override[] = [];

  async install(page: Page, apiUrl: string): Promise<void> {
    await page.route(`${apiUrl}/**`, (route) => this.handleRoute(route));
  }

  /** Fails each matching request after the first `skipCount`. */
  injectFault(pattern: RegExp, fault: Fault, skipCount = 0): void {
    this.faults.unshift({ pattern, fault, skipCount });
  }

  clearFaults(): void {
    this.faults = [];
  }

  /** `editBody` changes the JSON of each matching successful response in place. */
  overrideResponse<Body>(pattern: RegExp, editBody: (body: Body) => void): void {
    this.overrides.push({ pattern, editBody });
  }

  private async handleRoute(route: Route): Promise<void> {
    const request = route.request();
    const requestLine = `${request.method()} ${new URL(request.url()).pathname}`;

    const injection = this.faults.find(({ pattern }) => pattern.test(requestLine));
    if (injection && injection.skipCount-- <= 0) {
      return applyFault(route, injection.fault);
    }

    const overrides = this.overrides.filter(({ pattern }) => pattern.test(requestLine));
    return overrides.length > 0 ? applyOverrides(route, overrides) : route.fallback();
  }
}

async function applyFault(route: Route, fault: Fault): Promise<void> {
  if (fault === 'disconnect') {
    await route.abort();
  } else if (fault !== 'stall') {
    await route.fulfill({ status: fault, json: { detail: 'Injected fault' } });
  }
}

async function applyOverrides(route: Route, overrides: Override[]): Promise<void> {
  const headers = route.request().headers();
  // A 304 would have no body to edit.
  delete headers['if-none-match'];
  const response = await route.fetch({ headers });
  if (!response.ok()) {
    return route.fulfill({ response });
  }
  const json = await response.json();
  overrides.forEach(({ editBody }) => editBody(json as never));
  await route.fulfill({ response, json });
}
