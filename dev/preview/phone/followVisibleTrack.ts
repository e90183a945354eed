import type { Track } from '@/domain/models';
import type { AppServices } from '@/services/createAppServices';

import type { SimulatedTraveller } from './SimulatedTraveller';

/** Keeps `traveller` on the open session's track, else on the track that a screen loaded last. */
export function followVisibleTrack(services: AppServices, traveller: SimulatedTraveller): void {
  services.queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.queryKey[0] !== 'tracks' || (type !== 'observerAdded' && type !== 'updated')) {
      return;
    }
    const track: Track | null | undefined = query.state.data;
    const { session } = services.store.getState().tracking;
    if (track && (!session || session.trackId === track.id)) {
      traveller.setTrack(track);
    }
  });
}
