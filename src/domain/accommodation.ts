import type { Coordinates, ItineraryItem, Poi } from '@/domain/models';

export interface Accommodation {
  name: string;
  description: string;
  imageUrl: string | null;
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
    const { title, details, imageUrl, lat, lon } = item;
    return { name: title, description: details, imageUrl, coordinates: { lat, lon } };
  }
  const candidates = pois.filter(({ kind }) => kind === 'accommodation');
  const poi = candidates.find(({ name }) => name === item?.title) ?? candidates.at(-1);
  if (!poi) return null;
  const { name, text, imageUrl, lat, lon } = poi;
  return { name, description: text, imageUrl, coordinates: { lat, lon } };
}
