const teardownCallbacks = [];

/** Registers `callback` to run after the current test, once the app is unmounted. */
export function registerTeardown(callback) {
  teardownCallbacks.push(callback);
}

export function runTeardown() {
  teardownCallbacks.splice(0).forEach(callback => callback());
}
