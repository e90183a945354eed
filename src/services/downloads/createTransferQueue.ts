interface TransferQueue {
  hasTrip(tripId: string): boolean;
  addTrip(tripId: string): void;
  /** Resolves when the trip's transfer no longer touches any file. */
  abortTrip(tripId: string): Promise<void>;
  abortAllTrips(): Promise<void>;
}

interface RunningTransfer {
  tripId: string;
  controller: AbortController;
  completion: Promise<void>;
}

/** Runs one transfer at a time, in the order of their arrival. `runTransfer` must not reject. */
export function createTransferQueue(
  runTransfer: (tripId: string, signal: AbortSignal) => Promise<void>,
): TransferQueue {
  const waitingTripIds = new Set<string>();
  let running: RunningTransfer | null = null;

  function startNextTransfer(): void {
    running = null;
    const [tripId] = waitingTripIds;
    if (tripId === undefined) return;
    waitingTripIds.delete(tripId);
    const controller = new AbortController();
    const completion = runTransfer(tripId, controller.signal).then(startNextTransfer);
    running = { tripId, controller, completion };
  }

  async function abortRunningTransfer(): Promise<void> {
    running?.controller.abort();
    await running?.completion;
  }

  return {
    hasTrip: (tripId) => running?.tripId === tripId || waitingTripIds.has(tripId),
    addTrip(tripId) {
      waitingTripIds.add(tripId);
      if (!running) startNextTransfer();
    },
    async abortTrip(tripId) {
      waitingTripIds.delete(tripId);
      if (running?.tripId === tripId) await abortRunningTransfer();
    },
    async abortAllTrips() {
      waitingTripIds.clear();
      await abortRunningTransfer();
    },
  };
}
