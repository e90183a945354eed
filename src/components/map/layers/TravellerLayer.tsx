import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CASING_WIDTH, TRACK_WIDTH } from '@/components/map/layers/TrackLayer';
import { Z_INDEXES } from '@/components/map/layers/zIndexes';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import type { Coordinates, Fix } from '@/domain/models';
import type { Route } from '@/domain/route/buildRoute';
import type { DirectionsLeg } from '@/domain/route/directionsLeg';
import { sliceRoute } from '@/domain/route/routePosition';
import { useLiveMap } from '@/hooks/useLiveMap';
import { useServices } from '@/hooks/useServices';

/** The completed part is split at a multiple of this, so that a fix redraws only its short tail. */
const COMPLETED_STEP_M = 500;
const DASH_PATTERN = [10, 9];
const DOT_PATTERN = [1, 7];

/** The overlays that move with the traveller. */
export function TravellerLayer({ route }: { route: Route }): ReactNode {
  const { fix, isSearching, guidance, leg } = useLiveMap();
  const progressM = guidance?.progressM ?? 0;
  const splitM = progressM - (progressM % COMPLETED_STEP_M);
  const wayBack = guidance?.wayBack;
  return (
    <>
      {splitM > 0 && <CompletedLine route={route} fromM={0} toM={splitM} />}
      {progressM > splitM && <CompletedLine route={route} fromM={splitM} toM={progressM} />}
      {leg && <Leg leg={leg} />}
      {wayBack && <DottedLine coordinates={[wayBack.from, wayBack.to]} testID="way-back-line" />}
      {fix && <TravellerMarker fix={fix} isStale={isSearching} />}
    </>
  );
}

interface CompletedLineProps {
  route: Route;
  fromM: number;
  toM: number;
}

const CompletedLine = memo(function CompletedLine({
  route,
  fromM,
  toM,
}: CompletedLineProps): ReactNode {
  const { Line } = useServices().device.map;
  return (
    <Line
      coordinates={sliceRoute(route, fromM, toM)}
      color={colors.trackCompleted}
      width={TRACK_WIDTH}
      zIndex={Z_INDEXES.completedTrack}
      testID="completed-line"
    />
  );
});

function DottedLine({
  coordinates,
  testID,
}: {
  coordinates: Coordinates[];
  testID: string;
}): ReactNode {
  const { Line } = useServices().device.map;
  return (
    <Line
      coordinates={coordinates}
      color={colors.textHeading}
      width={3.5}
      dashPattern={DOT_PATTERN}
      zIndex={Z_INDEXES.leg}
      testID={testID}
    />
  );
}

function Leg({ leg }: { leg: DirectionsLeg }): ReactNode {
  const { Line, Marker } = useServices().device.map;
  return (
    <>
      <Line
        coordinates={leg.trackPath}
        color={colors.accent}
        width={CASING_WIDTH}
        zIndex={Z_INDEXES.legCasing}
      />
      <Line
        coordinates={leg.trackPath}
        color={colors.textHeading}
        width={3.5}
        dashPattern={DASH_PATTERN}
        zIndex={Z_INDEXES.leg}
        testID="directions-leg"
      />
      <DottedLine coordinates={leg.straightPath} testID="directions-straight-line" />
      <Marker
        coordinates={leg.straightPath[1]}
        size={32}
        zIndex={Z_INDEXES.destination}
        accessibilityLabel="Destination"
      >
        <View className="h-8 w-8 items-center justify-center rounded-full border-2 border-white bg-accent">
          <Icon name="location" size={16} />
        </View>
      </Marker>
    </>
  );
}

function TravellerMarker({ fix, isStale }: { fix: Fix; isStale: boolean }): ReactNode {
  const { Circle, Marker } = useServices().device.map;
  const haloColor = isStale ? colors.userMarkerStaleHalo : colors.userMarkerHalo;
  return (
    <>
      <Circle center={fix} radiusM={Math.max(fix.accuracyM, 0)} fillColor={haloColor} />
      <Marker
        // Android draws a marker from a bitmap of its first appearance.
        key={isStale ? 'stale' : 'current'}
        coordinates={fix}
        size={44}
        zIndex={Z_INDEXES.traveller}
        accessibilityLabel={isStale ? 'Your last known position' : 'Your position'}
        testID="user-marker"
      >
        <View
          style={{ backgroundColor: haloColor }}
          className="h-11 w-11 items-center justify-center rounded-full"
        >
          <View
            style={{ backgroundColor: isStale ? colors.userMarkerStale : colors.userMarker }}
            className="h-6 w-6 rounded-full border-[3px] border-white"
            testID="user-marker-dot"
          />
        </View>
      </Marker>
    </>
  );
}
