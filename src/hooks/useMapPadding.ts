import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { EdgePadding } from '@/platform/MapComponents';

/** A dragged panel is laid out on every frame. The camera moves once, after the last one. */
const DEBOUNCE_MS = 80;
/** Room for a pin at the edge of the route. It also lifts the map provider's logo above the attribution. */
const MARGIN = 26;
/** On a compact screen the map's buttons take up most of its right edge. */
const COMPACT_RIGHT_MARGIN = 72;

type MeasurePanel = (edge: keyof EdgePadding, event: LayoutChangeEvent) => void;

/** The map's padding, and the function that each panel calls from its `onLayout`. */
export function useMapPadding(): [EdgePadding, MeasurePanel] {
  const right = useIsCompactScreen() ? COMPACT_RIGHT_MARGIN : MARGIN;
  const [padding, setPadding] = useState({ top: MARGIN, right, bottom: MARGIN, left: MARGIN });
  const pendingPadding = useRef(padding);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  const measurePanel: MeasurePanel = (edge, { nativeEvent }) => {
    pendingPadding.current = {
      ...pendingPadding.current,
      [edge]: nativeEvent.layout.height + MARGIN,
    };
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setPadding(pendingPadding.current), DEBOUNCE_MS);
  };

  return [padding, measurePanel];
}
