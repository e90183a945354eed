import type { ItineraryItem } from '@/domain/models';
import type { MapDestination } from '@/platform/DeviceServices';

/** Where the traveller must go for `item`. A service's title names the service, not its location. */
export function getItemDestination(item: ItineraryItem): MapDestination {
  const { lat, lon } = item;
  return {
    name: item.pickup || item.title,
    address: item.address || null,
    coordinates: lat !== null && lon !== null ? { lat, lon } : null,
  };
}
