import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { DayMap } from '@/components/map/DayMap';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { useDayContext } from '@/hooks/useDayContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useSettings } from '@/hooks/useSettings';
import { useTrack } from '@/hooks/useTrack';
import type { DayTabParamList } from '@/navigation/types';
import { DayFallback } from '@/screens/day/DayFallback';

export function MapScreen({ route }: BottomTabScreenProps<DayTabParamList, 'Map'>): ReactNode {
  const { session, trackReference } = useDayContext();
  const { keepScreenOn } = useSettings().settings;
  const isVisible = useIsScreenVisible();
  const trackQuery = useTrack(trackReference);
  const track = trackQuery.data;
  if (!track) return <DayFallback subject="route" query={trackQuery} />;

  return (
    <>
      {keepScreenOn && isVisible && session?.state === 'active' && <KeepAwake />}
      <DayMap
        track={track}
        destination={route.params?.destination}
        direction={track.directions.find(({ id }) => id === route.params?.directionId)}
      />
    </>
  );
}
