import {
  createFigureEight,
  createLoop,
  createOutAndBack,
  createSwitchbacks,
  createWindingPath,
  type LocalPoint,
} from './tracks';
import type { Traveller } from './Traveller';

export interface DayKind {
  name: string;
  createPath(seed: number): LocalPoint[];
  travel(traveller: Traveller, speedMps: number): void;
  /** Much of the path lies between the fixes, so they do not determine the totals. */
  skipsTotals?: boolean;
  /** How far the traveller must move before the fixes determine the position. */
  ambiguousM?: number;
}

function travelWithRests(traveller: Traveller, speedMps: number): void {
  for (const fraction of [0.25, 0.5, 1]) {
    traveller.restFor(600).travelTo(fraction * traveller.route.lengthM, speedMps);
  }
}

function createSummitPath(seed: number): LocalPoint[] {
  return createOutAndBack(createWindingPath(3_000, seed));
}

export const DAY_KINDS: DayKind[] = [
  {
    name: 'point to point',
    createPath: (seed) => createWindingPath(5_000, seed),
    travel: travelWithRests,
  },
  { name: 'out and back', createPath: createSummitPath, travel: travelWithRests },
  {
    name: 'legs recorded 10 m apart',
    createPath: (seed) => createOutAndBack(createWindingPath(3_000, seed), 10),
    travel: travelWithRests,
  },
  { name: 'loop', createPath: () => createLoop(4_000), travel: travelWithRests },
  { name: 'figure eight', createPath: () => createFigureEight(700), travel: travelWithRests },
  {
    name: 'switchbacks',
    createPath: () => createSwitchbacks(20, 200, 15),
    travel: (traveller, speedMps) => travelWithRests(traveller, Math.min(speedMps, 8)),
    skipsTotals: true,
  },
  {
    name: 'backtrack on a shared leg',
    createPath: createSummitPath,
    travel: (traveller, speedMps) =>
      traveller
        .restFor(10)
        .travelTo(1_500, speedMps)
        .travelTo(1_200, speedMps)
        .travelTo(4_000, speedMps),
  },
  {
    name: 'no reception at the summit',
    createPath: createSummitPath,
    travel: (traveller, speedMps) =>
      traveller
        .travelTo(2_400, speedMps)
        .skipTo(3_300, 900 / speedMps)
        .travelTo(Infinity, speedMps),
    skipsTotals: true,
    ambiguousM: 100,
  },
  {
    name: 'start on the return leg',
    createPath: createSummitPath,
    travel: (traveller, speedMps) => traveller.skipTo(3_500).travelTo(Infinity, speedMps),
    skipsTotals: true,
    ambiguousM: 100,
  },
];
