const teardownCallbacks = [];

/** Registers `callback` to run after the current test, once the app is unmounted. */
export function registerTeardown(callback) {
  teardownCallbacks.push(callback);
}

export async function runTeardown() {
  for (const callback of teardownCallbacks.splice(0)) {
    await callback();
  }
}
