import type { Coordinates, ItineraryItem, Poi } from '@/domain/models';

export interface Accommodation {
  name: string;
  coordinates: Coordinates;
}

/** Returns tonight's booking: the last one, because a day can also list the morning's check-out. */
export function findAccommodationItem(items: ItineraryItem[]): ItineraryItem | null {
  return items.findLast(({ kind }) => kind === 'accommodation') ?? null;
}

/** Locates tonight's accommodation by its itinerary item, else by a POI of the track. */
export function findAccommodation(items: ItineraryItem[], pois: Poi[]): Accommodation | null {
  const item = findAccommodationItem(items);
  if (item && item.lat !== null && item.lon !== null) {
    return { name: item.title, coordinates: { lat: item.lat, lon: item.lon } };
  }
  const candidates = pois.filter(({ kind }) => kind === 'accommodation');
  const poi = candidates.find(({ name }) => name === item?.title) ?? candidates.at(-1);
  return poi ? { name: poi.name, coordinates: { lat: poi.lat, lon: poi.lon } } : null;
}
