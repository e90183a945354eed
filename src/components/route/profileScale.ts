/** A flat route is drawn over at least this range, so that small bumps do not look like hills. */
const MIN_ELEVATION_RANGE_M = 100;

export interface ElevationRange {
  minM: number;
  maxM: number;
}

/** The drawing area, in points. */
interface PlotFrame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ProfileScale {
  frame: PlotFrame;
  /** `fraction` runs from 0 at the start of the route to 1 at its end. */
  getX(fraction: number): number;
  getY(elevationM: number): number;
}

/** `padding` is the share of the range that is added at each end. */
export function getElevationRange(profile: number[], padding = 0): ElevationRange {
  const minM = Math.min(...profile);
  const maxM = Math.max(...profile, minM + MIN_ELEVATION_RANGE_M);
  const paddingM = (maxM - minM) * padding;
  return { minM: minM - paddingM, maxM: maxM + paddingM };
}

export function createProfileScale(frame: PlotFrame, { minM, maxM }: ElevationRange): ProfileScale {
  return {
    frame,
    getX: (fraction) => frame.left + fraction * (frame.right - frame.left),
    getY: (elevationM) =>
      frame.bottom - ((elevationM - minM) / (maxM - minM)) * (frame.bottom - frame.top),
  };
}
