import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { EdgePadding } from '@/platform/MapComponents';

/** A dragged panel is laid out on every frame. The camera moves once, after the last one. */
const DEBOUNCE_MS = 80;
/** Room for a pin at the edge of the route. It also lifts the map provider's logo above the attribution. */
const MARGIN = 26;
const INITIAL_PADDING: EdgePadding = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };

type MeasurePanel = (edge: keyof EdgePadding, event: LayoutChangeEvent) => void;

/** The map's padding, and the function that each panel calls from its `onLayout`. */
export function useMapPadding(): [EdgePadding, MeasurePanel] {
  const [padding, setPadding] = useState(INITIAL_PADDING);
  const pendingPadding = useRef(INITIAL_PADDING);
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
