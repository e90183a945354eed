/** A flat route is drawn over at least this range, so that small bumps do not look like hills. */
const MIN_ELEVATION_RANGE_M = 100;

export interface ElevationRange {
  minM: number;
  maxM: number;
}

/** The drawing area, in points. */
export interface PlotFrame {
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

export function getElevationRange(profile: number[]): ElevationRange {
  const minM = Math.min(...profile);
  return { minM, maxM: Math.max(...profile, minM + MIN_ELEVATION_RANGE_M) };
}

export function createProfileScale(frame: PlotFrame, { minM, maxM }: ElevationRange): ProfileScale {
  return {
    frame,
    getX: (fraction) => frame.left + fraction * (frame.right - frame.left),
    getY: (elevationM) =>
      frame.bottom - ((elevationM - minM) / (maxM - minM)) * (frame.bottom - frame.top),
  };
}

export function interpolateElevation(profile: number[], fraction: number): number {
  const position = fraction * (profile.length - 1);
  const index = Math.min(Math.floor(position), profile.length - 2);
  return profile[index] + (profile[index + 1] - profile[index]) * (position - index);
}
