import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { useDoubleTapGuard } from './useDoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderGuard() {
  const events = new EventEmitter();
  const navigation = {
    isFocused: () => true,
    addListener(name, listener) {
      events.on(name, listener);
      return () => events.off(name, listener);
    },
  };
  const { result } = renderHook(useDoubleTapGuard, {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  return { result, events };
}

const EXPECTED_VALUES = [
  [300, true],
  [400, false],
];

it.each(EXPECTED_VALUES)('%i ms after mounting, returns %s', (elapsedMs, expectedValue) => {
  const { result } = renderGuard();

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedValue);
});

it.each(EXPECTED_VALUES)('%i ms after regaining focus, returns %s', (elapsedMs, expectedValue) => {
  const { result, events } = renderGuard();
  act(() => jest.advanceTimersByTime(1000));
  act(() => events.emit('blur'));
  act(() => events.emit('focus'));

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedValue);
});
