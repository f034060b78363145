import { formatElapsedTime, getTimerMinutes, UNUSED_ENGINE_TIMER } from './engineRun';

const STARTED_AT = '2027-03-10T12:00:00.000Z';

it.each([
  ['rounds down', '2027-03-10T12:02:59.000Z', 0, 2],
  ['adds the earlier runs', '2027-03-10T12:02:00.000Z', 60_000, 3],
  ['ignores a clock that was set back', '2027-03-10T11:00:00.000Z', 60_000, 1],
  ['stops at the limit', '2027-03-17T12:00:00.000Z', 0, 999],
])('getTimerMinutes %s', (_description, now, previousRunsMs, expectedMinutes) => {
  expect(getTimerMinutes({ startedAt: STARTED_AT, previousRunsMs }, now)).toBe(expectedMinutes);
});

it('has no minutes for an unused timer', () => {
  expect(getTimerMinutes(UNUSED_ENGINE_TIMER, STARTED_AT)).toBeNull();
});

it('formats the elapsed time as m:ss', () => {
  expect(formatElapsedTime(125_900)).toBe('2:05');
});
