import { toCoordinates } from '../../../dev/replay/simulation/tracks';
import { createFix, createLineContext, trackFixes } from '../../../tests/support/trackingHelpers';

function countAlerts(accommodationM: number, positionsM: number[], nearStayAlert = true) {
  const accommodation = toCoordinates(accommodationM, 0);
  const context = createLineContext({ accommodation, settings: { nearStayAlert } });
  const fixes = positionsM.map((eastM, index) => createFix(index * 300, eastM));
  return trackFixes(fixes, context).alerts.length;
}

test('a fix just beyond 300 m does not alert', () => {
  expect(countAlerts(3_000, [2_699])).toBe(0);
});

test('a fix just within 300 m alerts', () => {
  expect(countAlerts(3_000, [2_701])).toBe(1);
});

test('leaving and returning does not alert again', () => {
  expect(countAlerts(3_000, [2_750, 2_300, 2_750])).toBe(1);
});

test('the setting switches the alert off', () => {
  expect(countAlerts(3_000, [2_750], false)).toBe(0);
});

describe('on a day that starts at the accommodation', () => {
  test('a return from less than 400 m away does not alert', () => {
    expect(countAlerts(0, [0, 399, 250])).toBe(0);
  });

  test('a return from 400 m away alerts', () => {
    expect(countAlerts(0, [0, 401, 250])).toBe(1);
  });

  test('a session whose first fix is over 100 m from the start alerts at once', () => {
    expect(countAlerts(0, [250])).toBe(1);
  });
});
