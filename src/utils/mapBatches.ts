import { createYielder } from './createYielder';

/** Also keeps a statement for one batch of rows below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 200;

/** Calls `mapBatch` for consecutive slices of `items`, and lets the event loop run between calls. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[], startIndex: number) => Result | Promise<Result>,
  yieldToEventLoop = createYielder(),
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    results.push(await mapBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex));
    await yieldToEventLoop();
  }
  return results;
}
