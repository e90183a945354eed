const STEP_MULTIPLIERS = [1, 2, 2.5, 5];

/** Round values from at most `min` to at least `max`, about `intervalCount` steps apart. */
export function getAxisTicks(min: number, max: number, intervalCount: number): number[] {
  const minStep = (max - min) / intervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = STEP_MULTIPLIERS.find((value) => value * magnitude >= minStep) ?? 10;
  const step = multiplier * magnitude;
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}
