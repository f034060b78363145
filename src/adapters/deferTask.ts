/** Longer than Home takes to load and render on a slow device. */
const DELAY_MS = 2000;

export function deferTask(task: () => unknown): () => void {
  const timeoutId = setTimeout(task, DELAY_MS);
  return () => clearTimeout(timeoutId);
}
