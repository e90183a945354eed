import { createContext } from '../../../dev/replay/createContext';
import { DAY_KINDS } from '../../../dev/replay/simulation/dayKinds';
import { createLine, createOutAndBack, createTrack } from '../../../dev/replay/simulation/tracks';
import { Traveller } from '../../../dev/replay/simulation/Traveller';
import { createFix, createWalk, trackFixes } from '../../../tests/support/trackingHelpers';

const PROGRESS_TOLERANCE_M = 50;

describe.each([
  { speedMps: 1.2, intervalSec: 3 },
  { speedMps: 6, intervalSec: 1 },
])('at $speedMps m/s with a fix every $intervalSec s', ({ speedMps, intervalSec }) => {
  test.each(DAY_KINDS)('97% of the fixes are matched within 50 m: $name', (kind) => {
    const traveller = new Traveller(createTrack(kind.createPath(7)), { intervalSec });
    kind.travel(traveller, speedMps);

    const { progressErrorsM } = traveller.replayFixes();

    const matchCount = progressErrorsM.filter((errorM) => errorM <= PROGRESS_TOLERANCE_M).length;
    expect(matchCount / progressErrorsM.length).toBeGreaterThan(0.97);
  });
});

test('a traveller who turns back before the summit is matched to the return leg', () => {
  const context = createContext(createTrack(createOutAndBack(createLine(3_000))));
  const fixes = [...createWalk(0, 0, 2_000), ...createWalk(2_010, 1_990, 500)];
  expect(trackFixes(fixes, context).state.progress.match?.progressM).toBeCloseTo(5_500, 0);
});

test('progress stays where the traveller left the route', () => {
  const { state } = trackFixes([...createWalk(0, 0, 500), createFix(900, 800, 200)]);
  expect(state.progress.match?.progressM).toBeCloseTo(500, 0);
});
