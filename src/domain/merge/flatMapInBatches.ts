import { chunk } from 'es-toolkit';

const BATCH_SIZE = 200;

/** Like `flatMap`, but awaits `yieldIfDue`, a result of `createYielder`, before each batch. */
export async function flatMapInBatches<Item, Result>(
  items: readonly Item[],
  yieldIfDue: () => Promise<void>,
  mapItem: (item: Item) => Result | Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, BATCH_SIZE)) {
    await yieldIfDue();
    results.push(...batch.flatMap(mapItem));
  }
  await yieldIfDue();
  return results;
}
