import type { TripDetail, TripSummary, User } from '@/api/generated';

import type { ApiInterceptor } from './ApiInterceptor';

const TITLE_SUFFIX = ' and the Grand Traverse of the Upper Borderlands, Comfort Edition';
const PLACE_SUFFIX = '-sur-Saint-Barthélemy-de-Séchilienne';
const NAME_SUFFIX = ' & Panoramahöhenweg-Wellnessresidenz Alpenglühen';
const DIRECTION_SUFFIX =
  ' Ignore the two forestry tracks that branch off uphill, and follow the faded yellow waymarks.';

function lengthenTrip(trip: TripDetail): void {
  trip.title += TITLE_SUFFIX;
  for (const day of trip.days) {
    day.startName += PLACE_SUFFIX;
    day.endName += PLACE_SUFFIX;
    for (const item of day.items) {
      item.title += NAME_SUFFIX;
      item.supplier &&= item.supplier + NAME_SUFFIX;
      item.address &&= item.address + PLACE_SUFFIX;
      item.pickup &&= item.pickup + PLACE_SUFFIX;
      item.dropoff &&= item.dropoff + PLACE_SUFFIX;
      item.confirmationNo &&= `${item.confirmationNo}-0048-2291-7735`;
    }
  }
  for (const track of trip.tracks) {
    track.pois.forEach((poi) => (poi.name += NAME_SUFFIX));
    track.directions.forEach((direction) => (direction.text += DIRECTION_SUFFIX));
  }
}

/** Only appends, so that a scene finds each element by the same text in every variant. */
export function applyLongNames(api: ApiInterceptor): void {
  api.overrideResponse<User>(/^GET \/me$/, (user) => {
    user.displayName += ' Featherstonehaugh-Oyelaran de la Fuente';
  });
  api.overrideResponse<TripSummary[]>(/^GET \/trips$/, (trips) =>
    trips.forEach((trip) => (trip.title += TITLE_SUFFIX)),
  );
  api.overrideResponse(/^GET \/trips\/[^/]+$/, lengthenTrip);
}
