import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { CameraController, type CameraTarget } from '@/components/map/CameraController';
import { ArrowLayer } from '@/components/map/layers/ArrowLayer';
import { PinLayer } from '@/components/map/layers/PinLayer';
import { TrackLayer } from '@/components/map/layers/TrackLayer';
import { TravellerLayer } from '@/components/map/layers/TravellerLayer';
import { TurnMarker } from '@/components/map/layers/TurnMarker';
import { ALL_LAYERS, LayersSheet } from '@/components/map/LayersSheet';
import { LiveMapProvider } from '@/components/map/LiveMapProvider';
import { MapCanvas } from '@/components/map/MapCanvas';
import { MapControls } from '@/components/map/MapControls';
import { MapHeader } from '@/components/map/MapHeader';
import { DirectionsPanel } from '@/components/map/panels/DirectionsPanel';
import { SessionPanel } from '@/components/map/panels/SessionPanel';
import { StartPanel } from '@/components/map/panels/StartPanel';
import { TurnPanel } from '@/components/map/panels/TurnPanel';
import { PinSheet } from '@/components/map/PinSheet';
import { findAccommodation } from '@/domain/accommodation';
import { buildLandmarks, type Landmark } from '@/domain/guidance/landmarks';
import type { Direction, Track } from '@/domain/models';
import { buildRoute } from '@/domain/route/buildRoute';
import { getPointAtDistance } from '@/domain/route/routePosition';
import { useCameraTarget } from '@/hooks/useCameraTarget';
import { useDayContext } from '@/hooks/useDayContext';
import { useMapPadding } from '@/hooks/useMapPadding';
import { useTileSource } from '@/hooks/useTileSource';
import type { MapDestination } from '@/platform/DeviceServices';
import type { MapCamera } from '@/platform/MapComponents';

/** A constant, so that the many events of one pan cause one render. */
const FREE_CAMERA: CameraTarget = { kind: 'free' };

interface DayMapProps {
  track: Track;
  /** Draws a Directions leg to this location. */
  destination?: MapDestination;
  /** Shows this turn of `track`. */
  direction?: Direction;
}

/** Composes the map and its overlays. It reads no fix: see `LiveMapProvider`. */
export function DayMap({ track, destination, direction }: DayMapProps): ReactNode {
  const { trip, day, session } = useDayContext();
  const tileSource = useTileSource(trip);
  const tabBarHeight = useBottomTabBarHeight();
  const cameraRef = useRef<MapCamera>(null);
  const [readyCount, setReadyCount] = useState(0);
  const [padding, measurePanel] = useMapPadding();
  const [layers, setLayers] = useState(ALL_LAYERS);
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const [selectedPin, setSelectedPin] = useState<Landmark | null>(null);

  const route = useMemo(() => buildRoute(track.geometry), [track.geometry]);
  const landmarks = useMemo(
    () =>
      buildLandmarks(route, { ...track, accommodation: findAccommodation(day.items, track.pois) }),
    [route, track, day.items],
  );
  const pins = useMemo(
    () => landmarks.filter(({ kind }) => kind !== 'direction' && layers[kind]),
    [landmarks, layers],
  );
  const turn = useMemo(
    () => (direction ? getPointAtDistance(route, direction.atDistanceM) : null),
    [route, direction],
  );
  const legEnd = destination?.coordinates ?? null;
  const [target, setTarget] = useCameraTarget({
    destination: legEnd,
    turn,
    hasSession: session !== null,
  });

  function showLandmark(landmark: Landmark): void {
    if (landmark.kind === 'direction')
      setTarget({ kind: 'point', coordinates: landmark.coordinates });
    else setSelectedPin(landmark);
  }

  function renderPanel(): ReactNode {
    if (destination) return <DirectionsPanel destination={destination} />;
    if (direction) return <TurnPanel directions={track.directions} direction={direction} />;
    if (!session) return <StartPanel track={track} />;
    return (
      <SessionPanel
        route={route}
        profile={track.profile}
        landmarks={landmarks}
        onSelectLandmark={showLandmark}
      />
    );
  }

  return (
    <LiveMapProvider track={track} route={route} destination={legEnd}>
      <View className="flex-1 bg-primarySurface">
        <MapCanvas
          ref={cameraRef}
          tileSource={tileSource}
          initialBounds={route.bounds}
          padding={padding}
          onReady={() => setReadyCount((count) => count + 1)}
          onUserPan={() => setTarget(FREE_CAMERA)}
        >
          <TrackLayer route={route} />
          {layers.arrows && <ArrowLayer route={route} />}
          <PinLayer pins={pins} onSelect={setSelectedPin} />
          {turn && <TurnMarker coordinates={turn} />}
          <TravellerLayer route={route} />
        </MapCanvas>
        {readyCount > 0 && (
          <CameraController
            key={readyCount}
            cameraRef={cameraRef}
            target={target}
            routeBounds={route.bounds}
            padding={padding}
          />
        )}

        <View pointerEvents="box-none" className="absolute inset-0">
          <View pointerEvents="box-none" onLayout={(event) => measurePanel('top', event)}>
            <MapHeader />
          </View>
          <MapControls
            target={target}
            onTargetChange={setTarget}
            onOpenLayers={() => setIsLayersSheetOpen(true)}
          />
          <View
            pointerEvents="box-none"
            onLayout={(event) => measurePanel('bottom', event)}
            style={{ paddingBottom: tabBarHeight }}
            className="shrink"
          >
            {renderPanel()}
          </View>
        </View>

        <LayersSheet
          isOpen={isLayersSheetOpen}
          onClose={() => setIsLayersSheetOpen(false)}
          layers={layers}
          onChange={setLayers}
        />
        {selectedPin && <PinSheet pin={selectedPin} onClose={() => setSelectedPin(null)} />}
      </View>
    </LiveMapProvider>
  );
}
