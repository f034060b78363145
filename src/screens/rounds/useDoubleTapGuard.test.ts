import { act, renderHook } from '@testing-library/react-native';
import { useDoubleTapGuard } from './useDoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [300, true],
  [400, false],
])('%i ms after mounting, returns %s', (elapsedMs, expectedValue) => {
  const { result } = renderHook(useDoubleTapGuard);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedValue);
});
