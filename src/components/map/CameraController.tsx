import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';

import { getBounds, moveCoordinates } from '@/domain/geo';
import type { Bounds, Coordinates } from '@/domain/models';
import { useLiveMap } from '@/hooks/useLiveMap';
import type { EdgePadding, MapCamera } from '@/platform/MapComponents';

const DETAIL_ZOOM = 15.5;
/** A camera move cancels the previous one, so fixes repeat the zoom until its animation has ended. */
const ZOOM_ANIMATION_MS = 1_000;
/** From this distance on, the route may be off the screen at `DETAIL_ZOOM`. */
const FAR_FROM_ROUTE_M = 150;
/** A short path is shown with this much of the destination's surroundings. */
const DESTINATION_RADIUS_M = 250;

export type CameraTarget =
  { kind: 'route' | 'leg' | 'traveller' | 'free' } | { kind: 'point'; coordinates: Coordinates };

interface CameraControllerProps {
  cameraRef: RefObject<MapCamera | null>;
  target: CameraTarget;
  routeBounds: Bounds;
  padding: EdgePadding;
}

function getPathBounds(path: Coordinates[], destination: Coordinates): Bounds {
  const northEast = moveCoordinates(destination, 45, DESTINATION_RADIUS_M);
  const southWest = moveCoordinates(destination, 225, DESTINATION_RADIUS_M);
  return getBounds([...path, northEast, southWest]);
}

/** Keeps `target` in view between the panels. Mount it once the map is ready. */
export function CameraController({
  cameraRef,
  target,
  routeBounds,
  padding,
}: CameraControllerProps): null {
  const { fix, guidance, leg } = useLiveMap();
  const zoomStartedAt = useRef(0);
  const wayBack = guidance?.wayBack ?? null;
  const isFarFromRoute = wayBack !== null && wayBack.distanceM > FAR_FROM_ROUTE_M;
  const hasFix = fix !== null;
  const followedFix = target.kind === 'traveller' ? fix : null;

  const moveCamera = useEffectEvent(() => {
    const camera = cameraRef.current;
    if (!camera || target.kind === 'free') return;

    if (target.kind === 'point') {
      camera.centerOn(target.coordinates, DETAIL_ZOOM);
    } else if (target.kind === 'leg' && leg) {
      camera.fitBounds(getPathBounds(leg.trackPath, leg.straightPath[1]), true);
    } else if (followedFix && isFarFromRoute) {
      camera.fitBounds(getPathBounds([wayBack.from], wayBack.to), true);
    } else if (followedFix) {
      const isZooming = Date.now() - zoomStartedAt.current < ZOOM_ANIMATION_MS;
      camera.centerOn(followedFix, isZooming ? DETAIL_ZOOM : undefined);
    } else {
      camera.fitBounds(routeBounds, true);
    }
  });

  useEffect(() => {
    zoomStartedAt.current = Date.now();
  }, [target, hasFix, isFarFromRoute]);

  useEffect(() => {
    moveCamera();
  }, [target, hasFix, followedFix, isFarFromRoute, padding, routeBounds]);

  return null;
}
