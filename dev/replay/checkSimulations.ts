import { sum } from '@/domain/numeric';

import { checkTarget, printTable } from '../bench/report';
import { DAY_KINDS, type DayKind } from './simulation/dayKinds';
import { Random } from './simulation/Random';
import { createTrack } from './simulation/tracks';
import { type Receiver, Traveller } from './simulation/Traveller';

const SPEEDS_MPS = [0.4, 0.8, 1.4, 5, 15];
const INTERVALS_SEC = [1, 3, 10];
const NOISE_MODELS: Record<string, Partial<Receiver>> = {
  none: { driftM: 0, accuracyM: 5 },
  'drift 3 m': { driftM: 3, accuracyM: 8 },
  'drift 5 m': { driftM: 5, accuracyM: 8 },
  'drift 2 m, jitter 2 m': { driftM: 2, jitterM: 2, accuracyM: 8 },
  'drift 8 m': { driftM: 8, accuracyM: 20 },
};
const PROGRESS_TOLERANCE_M = 50;
const MAX_MISMATCH_RATIO = 0.01;

interface Conditions {
  kind: DayKind;
  noise: string;
  speedMps: number;
  intervalSec: number;
}

function simulateDay(conditions: Conditions, seed: number) {
  const { kind, noise, speedMps, intervalSec } = conditions;
  const random = new Random(seed);
  const origin = { lat: random.drawUniform(-55, 70), lon: random.drawUniform(-170, 170) };
  const track = createTrack(kind.createPath(seed), origin);
  const traveller = new Traveller(track, { ...NOISE_MODELS[noise], intervalSec, seed });
  kind.travel(traveller, speedMps);

  const { truth } = traveller;
  const { distanceM, movingSec, gainM, alerts, progressErrorsM } = traveller.replayFixes();
  const mismatchCount = progressErrorsM.filter((errorM) => errorM > PROGRESS_TOLERANCE_M).length;
  const ambiguousFixCount = Math.ceil((kind.ambiguousM ?? 0) / (speedMps * intervalSec));
  return {
    ...conditions,
    distanceErrorPercent: (distanceM / truth.distanceM - 1) * 100,
    movingErrorPercent: (movingSec / truth.movingSec - 1) * 100,
    gainErrorM: gainM - truth.gainM,
    isMatched: mismatchCount - ambiguousFixCount <= MAX_MISMATCH_RATIO * progressErrorsM.length,
    alertCount: alerts.length,
  };
}

function formatRange(values: number[]): string {
  return `${Math.min(...values).toFixed(1)} to ${Math.max(...values).toFixed(1)}`;
}

const groups = Object.keys(NOISE_MODELS).flatMap((noise) =>
  SPEEDS_MPS.map((speedMps) => ({ noise, speedMps })),
);
const days = DAY_KINDS.flatMap((kind) =>
  groups.flatMap((group) => INTERVALS_SEC.map((intervalSec) => ({ ...group, kind, intervalSec }))),
).map(simulateDay);

printTable(
  'Error of the totals on simulated days of 4 to 6 km, with fixes every 1, 3 and 10 s',
  groups.map(({ noise, speedMps }) => {
    const groupDays = days.filter(
      (day) => day.noise === noise && day.speedMps === speedMps && !day.kind.skipsTotals,
    );
    return {
      noise,
      'm/s': speedMps,
      'distance %': formatRange(groupDays.map((day) => day.distanceErrorPercent)),
      'moving time %': formatRange(groupDays.map((day) => day.movingErrorPercent)),
      'gain m': formatRange(groupDays.map((day) => day.gainErrorM)),
    };
  }),
);

printTable(
  'Days on which 99% of the fixes are matched within 50 m',
  DAY_KINDS.map((kind) => {
    const kindDays = days.filter((day) => day.kind === kind);
    const alertCount = sum(kindDays.map((day) => day.alertCount));
    return {
      day: kind.name,
      matched: `${kindDays.filter((day) => day.isMatched).length} of ${kindDays.length}`,
      'false alerts': checkTarget(`${alertCount}, expected 0`, alertCount === 0),
    };
  }),
);
