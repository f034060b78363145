export function createFakeClock(now, timeZone) {
  const clock = { now, timeZone, getNow: () => clock.now, getTimeZone: () => clock.timeZone };
  return clock;
}
