import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Z_INDEXES } from '@/components/map/layers/zIndexes';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import type { Route } from '@/domain/route/buildRoute';
import { sliceRoute } from '@/domain/route/routePosition';
import { useServices } from '@/hooks/useServices';

export const TRACK_WIDTH = 5;
export const CASING_WIDTH = 9;

/** The whole route on its white casing, with its start and end. */
export const TrackLayer = memo(function TrackLayer({ route }: { route: Route }): ReactNode {
  const { Line, Marker } = useServices().device.map;
  const coordinates = sliceRoute(route, 0, route.lengthM);
  return (
    <>
      <Line
        coordinates={coordinates}
        color={colors.white}
        width={CASING_WIDTH}
        zIndex={Z_INDEXES.casing}
      />
      <Line
        coordinates={coordinates}
        color={colors.track}
        width={TRACK_WIDTH}
        zIndex={Z_INDEXES.track}
        testID="track-line"
      />
      <Marker
        coordinates={route.start}
        size={20}
        zIndex={Z_INDEXES.endpoint}
        accessibilityLabel="Start of the route"
      >
        <View className="h-5 w-5 rounded-full border-[5px] border-track bg-white" />
      </Marker>
      <Marker
        coordinates={route.end}
        size={28}
        zIndex={Z_INDEXES.endpoint}
        accessibilityLabel="End of the route"
      >
        <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-white bg-buttonPrimary">
          <Icon name="flag" size={13} color="white" />
        </View>
      </Marker>
    </>
  );
});
