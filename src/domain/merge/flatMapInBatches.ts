import { mapBatches } from '../../utils/mapBatches';

/** Like `flatMap`, but awaits `yieldIfDue`, a result of `createYielder`, between batches. */
export async function flatMapInBatches<Item, Result>(
  items: readonly Item[],
  yieldIfDue: () => Promise<void>,
  mapItem: (item: Item) => Result | Result[],
): Promise<Result[]> {
  return (await mapBatches(items, batch => batch.flatMap(mapItem), yieldIfDue)).flat();
}
