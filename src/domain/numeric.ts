export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Interpolates evenly spaced `samples`. `fraction` is 0 at the first one and 1 at the last. */
export function interpolateSamples(samples: number[], fraction: number): number {
  const position = clamp(fraction, 0, 1) * (samples.length - 1);
  const lower = samples[Math.floor(position)];
  const upper = samples[Math.ceil(position)];
  return lower + (upper - lower) * (position % 1);
}

/**
 * Finds the interval `[index, index + 1]` of `ascendingValues` that contains `value`, by binary
 * search. A `value` out of range is clamped. Requires at least two values.
 */
export function findInterval(
  ascendingValues: ArrayLike<number>,
  value: number,
): { index: number; fraction: number } {
  let lower = 0;
  let upper = ascendingValues.length - 1;
  while (upper - lower > 1) {
    const middle = (lower + upper) >> 1;
    if (ascendingValues[middle] <= value) lower = middle;
    else upper = middle;
  }
  const width = ascendingValues[upper] - ascendingValues[lower];
  const fraction = width > 0 ? clamp((value - ascendingValues[lower]) / width, 0, 1) : 0;
  return { index: lower, fraction };
}
