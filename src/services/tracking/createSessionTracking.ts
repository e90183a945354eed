import { Mutex } from 'async-mutex';

import { getDay } from '@/database/dayQueries';
import {
  closeOpenSession,
  getOpenSession,
  insertOpenSession,
  saveSessionSettings,
  saveTrackingState,
} from '@/database/openSessionQueries';
import type { Fix, OpenSession, Settings } from '@/domain/models';
import {
  createTrackingState,
  pauseTracking,
  resumeTracking,
  startDetour,
  type TrackingState,
} from '@/domain/tracking/trackingState';
import { invalidateScopes } from '@/services/localQueries';
import { requireUserId } from '@/services/requireUserId';
import type { ServiceContext } from '@/services/ServiceContext';
import { createFixRecorder } from '@/services/tracking/createFixRecorder';
import { selectSettings } from '@/store/settingsSlice';
import { fixesRecorded, openSessionChanged } from '@/store/trackingSlice';

/** Repeating a command, as a double tap does, changes nothing. */
export interface SessionTracking {
  /** Rejects, and creates no session, if another day has one or location updates cannot start. */
  startSession(dayId: string): Promise<void>;
  pauseSession(): Promise<void>;
  resumeSession(): Promise<void>;
  /** Resolves to the id of the finished session, or to null when none was open. */
  finishSession(): Promise<string | null>;
  /** Silences the off-route alert until the traveller rejoins the route. */
  startDetour(): Promise<void>;
  /** Loads the open session into the store, and starts or stops location updates to match it. */
  restoreSession(): Promise<void>;
  applySettings(settings: Settings): Promise<void>;
  /** The body of the location task. */
  recordFixes(fixes: Fix[]): Promise<void>;
}

export function createSessionTracking(context: ServiceContext): SessionTracking {
  const { database, device, queryClient, store } = context;
  const { crashReporting, location } = device;
  const commandMutex = new Mutex();
  const recordBatch = createFixRecorder();

  async function publishOpenSession(): Promise<void> {
    const record = await database.read(getOpenSession);
    store.dispatch(
      openSessionChanged(
        record && { session: record.session, trackingState: record.trackingState },
      ),
    );
  }

  async function readOpenSession(): Promise<OpenSession | undefined> {
    return (await database.read(getOpenSession))?.session;
  }

  /** Does not block its caller, because starting location updates waits for the foreground. */
  function reconcileLocationUpdates(): void {
    commandMutex
      .runExclusive(async () => {
        const session = await readOpenSession();
        await (session?.state === 'active' ? location.startTracking() : location.stopTracking());
      })
      .catch(crashReporting.reportError);
  }

  async function applyTransition(
    { from, to }: Record<'from' | 'to', OpenSession['state']>,
    updateTrackingState: (trackingState: TrackingState) => TrackingState,
  ): Promise<void> {
    await database.write(async (connection) => {
      const record = await getOpenSession(connection);
      if (record?.session.state !== from) return;
      const session = { ...record.session, state: to };
      await saveTrackingState(connection, session, updateTrackingState(record.trackingState));
    });
    await publishOpenSession();
  }

  async function startSession(dayId: string): Promise<void> {
    const openSession = await readOpenSession();
    if (openSession?.dayId === dayId) return;
    if (openSession) throw new Error('Another day already has an open session');

    const userId = requireUserId(store);
    const startedAt = Date.now();
    await location.startTracking();
    try {
      await database.write(async (connection) => {
        const day = await getDay(connection, userId, dayId);
        if (!day?.track || day.isRemoved) throw new Error('The day has no track to start');
        await insertOpenSession(connection, {
          userId,
          session: {
            id: device.createUuid(),
            dayId,
            trackId: day.track.id,
            trackVersion: day.track.version,
            state: 'active',
            startedAt,
          },
          settings: selectSettings(store.getState()),
          trackingState: createTrackingState(startedAt),
        });
      });
    } catch (error) {
      await location.stopTracking();
      throw error;
    }
    await publishOpenSession();
    crashReporting.addBreadcrumb('session.started');
  }

  async function pauseSession(): Promise<void> {
    await applyTransition({ from: 'active', to: 'paused' }, pauseTracking);
    await location.stopTracking().catch(crashReporting.reportError);
  }

  async function resumeSession(): Promise<void> {
    if ((await readOpenSession())?.state !== 'paused') return;
    const resumedAt = Date.now();
    await location.startTracking();
    await applyTransition({ from: 'paused', to: 'active' }, (trackingState) =>
      resumeTracking(trackingState, resumedAt),
    );
  }

  async function finishSession(): Promise<string | null> {
    const session = await readOpenSession();
    if (!session) return null;
    await database.write((connection) => closeOpenSession(connection, Date.now()));
    await publishOpenSession();
    await location.stopTracking().catch(crashReporting.reportError);
    await invalidateScopes(queryClient, ['sessions']);
    crashReporting.addBreadcrumb('session.finished');
    return session.id;
  }

  async function recordFixes(fixes: Fix[]): Promise<void> {
    const batch = await database.write((connection) => recordBatch(connection, fixes));
    // Updates outlive their session when the process is killed between Finish and the stop call.
    if (!batch) return reconcileLocationUpdates();
    store.dispatch(fixesRecorded(batch.trackingState));
    // Notifying after the commit ensures that a restart repeats no alert.
    for (const message of batch.messages) {
      await device.notifications.showNotification(message).catch(crashReporting.reportError);
    }
  }

  return {
    startSession: (dayId) => commandMutex.runExclusive(() => startSession(dayId)),
    pauseSession: () => commandMutex.runExclusive(pauseSession),
    resumeSession: () => commandMutex.runExclusive(resumeSession),
    finishSession: () => commandMutex.runExclusive(finishSession),
    startDetour: () => applyTransition({ from: 'active', to: 'active' }, startDetour),
    applySettings: (settings) =>
      database.write((connection) => saveSessionSettings(connection, settings)),
    recordFixes,
    async restoreSession() {
      await publishOpenSession();
      reconcileLocationUpdates();
    },
  };
}
