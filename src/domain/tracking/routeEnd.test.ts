import { createContext } from '../../../dev/replay/createContext';
import { createLoop, createTrack } from '../../../dev/replay/simulation/tracks';
import { Traveller } from '../../../dev/replay/simulation/Traveller';
import { createFix, LINE_LENGTH_M, trackFixes } from '../../../tests/support/trackingHelpers';

const LOOP = createTrack(createLoop(3_000));

function createFixesAtEnd(elapsedSeconds: number[]) {
  return elapsedSeconds.map((elapsedSec) => createFix(elapsedSec, LINE_LENGTH_M));
}

test('a loop does not end when its start is approached along its last stretch', () => {
  const { fixes } = new Traveller(LOOP).skipTo(2_800).travelTo(Infinity).restFor(60);
  expect(trackFixes(fixes, createContext(LOOP)).state.routeEnd.reachedAt).toBeNull();
});

test('a loop ends after it has been walked', () => {
  const { fixes } = new Traveller(LOOP).travelTo(Infinity);
  expect(trackFixes(fixes, createContext(LOOP)).state.routeEnd.reachedAt).not.toBeNull();
});

test('there is no reminder within 15 minutes of reaching the end', () => {
  expect(trackFixes(createFixesAtEnd([0, 899])).alerts).toEqual([]);
});

test('there is one reminder from 15 minutes after reaching the end', () => {
  const fixes = createFixesAtEnd([0, 900, 1_800, 2_700]);
  expect(trackFixes(fixes).alerts).toEqual([{ kind: 'finishReminder', t: fixes[1].t }]);
});

test('an inaccurate fix from indoors sends the reminder', () => {
  const indoorFix = createFix(900, LINE_LENGTH_M, 0, { accuracyM: 200 });
  const { alerts } = trackFixes([...createFixesAtEnd([0]), indoorFix]);
  expect(alerts).toMatchObject([{ kind: 'finishReminder' }]);
});
