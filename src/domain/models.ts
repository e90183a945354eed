import type * as Api from '@/api/generated';

export type Activity = Api.TripSummary['activity'];
export type TripStatus = Api.TripSummary['status'];
export type ItineraryItem = Api.ItineraryItem;
export type Direction = Api.Direction;
export type Poi = Api.Poi;
export type TrackImage = Api.TrackImage;
export type Units = 'km' | 'mi';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export type TrackGeometry = [lon: number, lat: number, ele: number | null][];

/** One GPS reading. `t` is in Unix milliseconds, as is every timestamp in the app. */
export interface Fix extends Coordinates {
  t: number;
  ele: number | null;
  accuracyM: number;
}

/** A recorded fix. `segmentIndex` rises at each resume. */
export interface TrackPoint extends Fix {
  segmentIndex: number;
}

/** What lists show of a track. Loading it reads no geometry. */
export interface TrackSummary extends Pick<
  Api.Track,
  'id' | 'version' | 'grading' | 'durationMin' | 'distanceM' | 'gainM' | 'lossM'
> {
  /** Elevations in metres at even distances. Empty when the track has no elevation. */
  profile: number[];
}

export interface Track extends TrackSummary, Omit<Api.Track, 'geometry'> {
  geometry: TrackGeometry;
}

export interface Trip extends Omit<Api.TripSummary, 'status'> {
  dayCount: number;
  /** The booking is gone from the server, and the trip is kept for its recorded days. */
  isCancelled: boolean;
}

export interface Day extends Omit<Api.TripDay, 'trackId'> {
  /** The downloaded version while there is one, else the newest synced version. */
  track: TrackSummary | null;
  /** The operator removed the day, and it is kept read-only for its sessions. */
  isRemoved: boolean;
}

export interface AlertSettings {
  offRouteAlert: boolean;
  nearStayAlert: boolean;
  turnAlert: boolean;
  offRouteThresholdM: number;
}

export interface Settings extends AlertSettings {
  units: Units;
  keepScreenOn: boolean;
}

export interface DaySession {
  id: string;
  dayId: string;
  trackId: string;
  trackVersion: number;
  state: 'active' | 'paused' | 'finished';
  startedAt: number;
  endedAt: number | null;
  distanceM: number;
  movingSec: number;
  gainM: number;
  offRouteCount: number;
  nearStayNotified: boolean;
}

/** The active or paused session, without the totals that change with each fix. */
export type OpenSession = Pick<
  DaySession,
  'id' | 'dayId' | 'trackId' | 'trackVersion' | 'state' | 'startedAt'
>;

export interface RouteRating {
  id: string;
  sessionId: string;
  dayId: string;
  stars: number;
  comment: string;
  syncState: 'pending' | 'synced' | 'rejected';
}

export type DownloadFailure = 'storage' | 'network' | 'server' | 'signInExpired' | 'mapNotReady';

export interface Download {
  state: 'none' | 'queued' | 'downloading' | 'complete' | 'failed' | 'stale';
  /**
   * Size of the transfer that is offered, running or failed; of the package when complete.
   * Zero while the size is unknown, as when the server is still building the package.
   */
  bytes: number;
  /** Fraction of `bytes` received, from 0 to 1. */
  progress: number;
  failure: DownloadFailure | null;
  /** The package that is usable now, whatever happens to its update. */
  installed: InstalledPackage | null;
}

export interface InstalledPackage {
  bytes: number;
  tileVersion: number;
  minZoom: number | null;
  finishedAt: number;
}

export type TileSource =
  | {
      kind: 'local';
      /** Relative to the file service's root. */ directory: string;
      minZoom: number;
    }
  | { kind: 'remote'; urlTemplate: string; minZoom: number };
