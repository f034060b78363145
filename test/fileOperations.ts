import { setImmediate } from 'node:timers/promises';

const pendingOperations = new Set();

function trackMethod(method) {
  return (...args) => {
    const operation = method(...args);
    pendingOperations.add(operation);
    return operation;
  };
}

/** Returns a copy of `service` whose method calls `waitForFileOperations` waits for. */
export function trackFileOperations(service) {
  return Object.fromEntries(
    Object.entries(service).map(([name, member]) => [
      name,
      typeof member === 'function' ? trackMethod(member) : member,
    ]),
  );
}

/**
 * Resolves when no tracked call is running. Unmounting the app does not cancel work that it has
 * queued, such as thumbnails, and that work would race with the deletion of a directory.
 */
export async function waitForFileOperations() {
  do {
    const operations = [...pendingOperations];
    pendingOperations.clear();
    await Promise.allSettled(operations);
    // Lets each caller start its next operation.
    await setImmediate();
  } while (pendingOperations.size > 0);
}
