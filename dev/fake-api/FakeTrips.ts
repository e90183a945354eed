import type { PackageManifest, TripDetail, TripSummary } from '@/api/generated';
import { getTripStatus } from '@/domain/tripStatus';

import { buildPackage, type FakePackage } from './buildPackage';
import type { FakeAccount } from './FakeAccounts';
import type { TripFixture } from './fixtures/buildTrip';

const UNBUILT_MANIFEST_FIELDS = { manifestSha256: null, minZoom: null, totalBytes: 0, parts: [] };

interface Booking {
  trip: TripFixture;
  owner: FakeAccount;
  updatedAt: number;
  packageState: PackageManifest['state'];
  tripPackage: FakePackage;
}

/** The published trips. Each change is announced on the WebSocket, as on the server. */
export class FakeTrips {
  private readonly bookings = new Map<string, Booking>();
  private readonly ownersByDayId = new Map<string, FakeAccount>();
  private tileVersion = 1;
  private lastUpdatedAt = 0;

  constructor(
    private readonly defaultOwner: FakeAccount,
    private readonly onChange: (owner: FakeAccount, tripId: string) => void,
  ) {}

  /** Adds a trip, or replaces the one with its id. */
  publishTrip(trip: TripFixture, owner = this.defaultOwner): void {
    this.lastUpdatedAt = Math.max(Date.now(), this.lastUpdatedAt + 1);
    this.bookings.set(trip.id, {
      trip,
      owner,
      updatedAt: this.lastUpdatedAt,
      packageState: 'ready',
      tripPackage: buildPackage(trip, this.tileVersion),
    });
    for (const day of trip.days) this.ownersByDayId.set(day.id, owner);
    this.onChange(owner, trip.id);
  }

  /** Replaces all trips of the account. */
  setTrips(trips: TripFixture[], owner = this.defaultOwner): void {
    for (const { id } of this.listSummaries(owner)) this.deleteTrip(id);
    for (const trip of trips) this.publishTrip(trip, owner);
  }

  /** Republishes a copy of the trip that `editTrip` has modified, without its unused tracks. */
  updateTrip(tripId: string, editTrip: (trip: TripFixture) => void): void {
    const { trip, owner } = this.getBooking(tripId);
    const copy = structuredClone(trip);
    editTrip(copy);
    const tracks = copy.tracks.filter(({ id }) => copy.days.some((day) => day.trackId === id));
    this.publishTrip({ ...copy, tracks }, owner);
  }

  deleteTrip(tripId: string): void {
    const { owner } = this.getBooking(tripId);
    this.bookings.delete(tripId);
    this.onChange(owner, tripId);
  }

  /** Raises the version of one track, or of all the trip's tracks when `trackId` is omitted. */
  raiseTrackVersion(tripId: string, trackId?: string): void {
    this.updateTrip(tripId, ({ tracks }) => {
      for (const track of tracks) {
        if (trackId === undefined || track.id === trackId) track.version += 1;
      }
    });
  }

  raiseTileVersion(): void {
    this.tileVersion += 1;
    for (const booking of this.bookings.values()) {
      booking.tripPackage = buildPackage(booking.trip, this.tileVersion);
      this.onChange(booking.owner, booking.trip.id);
    }
  }

  setPackageState(tripId: string, state: PackageManifest['state']): void {
    const booking = this.getBooking(tripId);
    booking.packageState = state;
    this.onChange(booking.owner, tripId);
  }

  isTripOwner(account: FakeAccount, tripId: string): boolean {
    return this.bookings.get(tripId)?.owner === account;
  }

  /** Also true for a day that has been removed since. */
  isDayOwner(account: FakeAccount, dayId: string): boolean {
    return this.ownersByDayId.get(dayId) === account;
  }

  listSummaries(owner: FakeAccount): TripSummary[] {
    const tripIds = [...this.bookings.keys()].filter((tripId) => this.isTripOwner(owner, tripId));
    return tripIds.map((tripId) => {
      const { days, tracks, ...summary } = this.getTrip(tripId);
      return summary;
    });
  }

  getTrip(tripId: string): TripDetail {
    const { trip, updatedAt } = this.getBooking(tripId);
    const { state, totalBytes, manifestSha256, tileVersion, minZoom } = this.getManifest(tripId);
    return {
      ...trip,
      status: getTripStatus(trip, Date.now()),
      updatedAt: new Date(updatedAt).toISOString(),
      package: {
        state,
        totalBytes: state === 'ready' ? totalBytes : null,
        manifestSha256,
        tileVersion,
        minZoom,
      },
    };
  }

  getManifest(tripId: string): PackageManifest {
    const { packageState: state, tripPackage } = this.getBooking(tripId);
    const { manifest } = tripPackage;
    return state === 'ready' ? manifest : { ...manifest, ...UNBUILT_MANIFEST_FIELDS, state };
  }

  findPart(tripId: string, sha256: string): Buffer | undefined {
    return this.getBooking(tripId).tripPackage.contentsBySha256.get(sha256);
  }

  private getBooking(tripId: string): Booking {
    const booking = this.bookings.get(tripId);
    if (!booking) throw new Error(`The fake API has no trip with id "${tripId}"`);
    return booking;
  }
}
