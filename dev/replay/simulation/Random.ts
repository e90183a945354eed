import { type RandomGenerator, unsafeUniformIntDistribution, mersenne } from 'pure-rand';

const RESOLUTION = 2 ** 30;

/** A seeded source of random numbers, so that every simulation repeats exactly. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** The result is greater than `min` and at most `max`. */
  drawUniform(min: number, max: number): number {
    const fraction = unsafeUniformIntDistribution(1, RESOLUTION, this.generator) / RESOLUTION;
    return min + (max - min) * fraction;
  }

  /** Uses the Box-Muller transform. */
  drawNormal(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(this.drawUniform(0, 1)));
    return standardDeviation * radius * Math.cos(this.drawUniform(0, 2 * Math.PI));
  }

  /** Advances a Gauss-Markov process from `previous` by `step` correlation lengths. */
  drawCorrelated(previous: number, standardDeviation: number, step: number): number {
    const correlation = Math.exp(-step);
    const innovation = this.drawNormal(standardDeviation * Math.sqrt(1 - correlation ** 2));
    return correlation * previous + innovation;
  }
}
