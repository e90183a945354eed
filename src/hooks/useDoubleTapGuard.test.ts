import { act, renderHook } from '@testing-library/react-native';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [300, true],
  [500, false],
])('%i ms after mounting, the guard is %s', async (elapsedMs, expected) => {
  const { result } = await renderHook(useDoubleTapGuard);

  await act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});
