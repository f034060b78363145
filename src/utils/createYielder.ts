const MAX_BLOCKING_MS = 50;

/**
 * Returns a function for a long computation to await between its steps. It lets the event loop run
 * once `MAX_BLOCKING_MS` have passed since it last did, so that the screen keeps updating.
 */
export function createYielder(): () => Promise<void> {
  let lastYieldMs = Date.now();
  return async () => {
    if (Date.now() - lastYieldMs >= MAX_BLOCKING_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
  };
}
