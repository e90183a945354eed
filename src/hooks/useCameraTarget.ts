import { useMemo, useState } from 'react';

import type { CameraTarget } from '@/components/map/CameraController';
import type { Coordinates } from '@/domain/models';

interface CameraSubjects {
  destination: Coordinates | null;
  turn: Coordinates | null;
  hasSession: boolean;
}

/** What the camera shows. The traveller's own choice holds until one of the subjects changes. */
export function useCameraTarget({
  destination,
  turn,
  hasSession,
}: CameraSubjects): [CameraTarget, (target: CameraTarget) => void] {
  const defaultTarget = useMemo<CameraTarget>(() => {
    if (destination) return { kind: 'leg' };
    if (turn) return { kind: 'point', coordinates: turn };
    return { kind: hasSession ? 'traveller' : 'route' };
  }, [destination, turn, hasSession]);

  const [target, setTarget] = useState(defaultTarget);
  const [previousDefault, setPreviousDefault] = useState(defaultTarget);
  if (previousDefault !== defaultTarget) {
    setPreviousDefault(defaultTarget);
    setTarget(defaultTarget);
  }
  return [target, setTarget];
}
