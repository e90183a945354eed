import * as z from 'zod';

import { ROUTE_NAMES, type RouteName } from './routes';

export const faultSchema = z
  .strictObject({
    /** The operation id to match. Every route matches when it is omitted. */
    route: z.enum(ROUTE_NAMES),
    /** A path parameter to match: a trip id, a rating id or a part's SHA-256. */
    id: z.string(),
    /** How many requests are affected. Unlimited when it is omitted. */
    times: z.int().positive(),
    /** Answers with this status and the API's error body. The request is not processed. */
    status: z.int().min(400).max(599),
    /** Answers with a Wi-Fi login page under this status; 302 redirects to one. */
    captivePortal: z.int().min(200).max(599),
    /** Processes the request, and holds the response for this long. */
    delayMs: z.int().positive(),
    /** Processes the request, and holds the response until the fault is removed. */
    isStalled: z.boolean(),
    /** Processes the request, then sends half the body, one wrong byte, or no response. */
    damage: z.enum(['truncated', 'altered', 'lost']),
  })
  .partial();

export type Fault = z.infer<typeof faultSchema>;

interface ActiveFault extends Fault {
  times: number;
  /** Aborted when the fault is removed, which releases the responses that it holds. */
  removal: AbortController;
}

export class FakeFaults {
  private readonly activeFaults = new Set<ActiveFault>();

  /** Returns a function that removes the fault. The oldest matching fault applies. */
  addFault(fault: Fault): () => void {
    const activeFault = { times: Infinity, ...fault, removal: new AbortController() };
    this.activeFaults.add(activeFault);
    return () => this.removeFault(activeFault);
  }

  clearFaults(): void {
    for (const fault of this.activeFaults) this.removeFault(fault);
  }

  /** Returns the fault for a request, and counts the request against its `times`. */
  takeFault(route: RouteName, pathParameters: string[]): ActiveFault | undefined {
    const match = [...this.activeFaults].find(
      (fault) =>
        fault.times > 0 &&
        (fault.route === undefined || fault.route === route) &&
        (fault.id === undefined || pathParameters.includes(fault.id)),
    );
    if (match) match.times -= 1;
    return match;
  }

  private removeFault(fault: ActiveFault): void {
    this.activeFaults.delete(fault);
    fault.removal.abort();
  }
}
