import { memoize } from 'es-toolkit';
import type { GearItem } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { getVesselKey } from '../craft/vessels';
import { BLANK_STOCK } from '../gear/lots';
import { suggestRequiredQty } from '../gear/requiredQty';
import { findStarterItem, findStarterKey } from '../gear/starterGear';
import { normalizeName } from '../text/names';
import type { ColumnValues } from './columns';
import { checkLots, excludeRepeatedRows, getStockChanges } from './gearStock';
import type { CraftRow, PlanContext } from './planContext';
import { getUnitKey } from './units';

function findValue<Name extends keyof ColumnValues>(
  rows: readonly CraftRow[],
  columnName: Name,
): ColumnValues[Name] | undefined {
  return rows.find(({ values }) => values[columnName] !== undefined)?.values[columnName];
}

/** Returns a function that maps a name to its natural key, or to that of a stored item spelt alike. */
function createItemKeyGetter(storedItems: readonly GearItem[]): (name: string) => string {
  const removeSpacing = (key: string): string => key.replace(/[ -]/g, '');
  const storedKeys = new Set(storedItems.map(({ name }) => normalizeName(name)));
  const keysBySpelling = new Map([...storedKeys].map(key => [removeSpacing(key), key]));
  return memoize(name => {
    const key = normalizeName(name);
    return storedKeys.has(key) ? key : (keysBySpelling.get(removeSpacing(key)) ?? key);
  });
}

/** Units are never converted, so a row in another unit than `itemUnit` gets a problem. */
function checkUnit(context: PlanContext, row: CraftRow, itemUnit: string): CraftRow {
  const { unit = itemUnit } = row.values;
  if (row.problem || unit === itemUnit || getUnitKey(unit) === getUnitKey(itemUnit)) {
    return row;
  }
  const problem = context.reportProblem(row, 'unit', 'OTHER_UNIT', { text: unit, unit: itemUnit });
  return { ...row, problem };
}

function saveItem(
  { draft, now }: PlanContext,
  storedItem: GearItem | undefined,
  unit: string,
  rows: readonly CraftRow[],
): GearItem {
  const hasExpiry =
    findValue(rows, 'hasExpiry') ?? (findValue(rows, 'expiresAt') ? true : undefined);
  if (storedItem) {
    return draft.updateRow('gearItems', storedItem, { unit, hasExpiry });
  }
  const name = findValue(rows, 'item') ?? '';
  const starterKey = findStarterKey({ name, unit });
  // A quantity of 0 is a shortage, so it cannot stand in for the required quantity.
  const stockQty = rows.find(({ values }) => values.quantity)?.values.quantity;
  return draft.createRow('gearItems', {
    name,
    unit,
    requiredQty: findValue(rows, 'requiredQty') ?? stockQty ?? 1,
    hasExpiry: hasExpiry ?? findStarterItem(starterKey)?.hasExpiry ?? false,
    starterKey,
    createdAt: now,
  });
}

/** `rows` includes those with a problem, because each one withholds the other lots of its entry. */
export function planGear(context: PlanContext, rows: readonly CraftRow[]): Promise<void> {
  const { draft } = context;
  const storedItems = draft.listRows('gearItems');
  const storedEntries = draft.listRows('gearEntries');
  const itemsByKey = new Map(storedItems.map(item => [normalizeName(item.name), item]));
  const entriesByKey = new Map(storedEntries.map(row => [`${row.gearItemId}/${row.craftId}`, row]));
  const entriesByItemId = groupBy(storedEntries, entry => entry.gearItemId);
  const getItemKey = createItemKeyGetter(storedItems);

  /** The required quantity of a new entry whose rows state none. */
  function getDefaultRequiredQty(item: GearItem, craftId: string, fallbackQty: number): number {
    const craft = draft.getRow('craft', craftId);
    const vesselKey = getVesselKey(craft);
    const entries = (entriesByItemId.get(item.id) ?? []).filter(
      entry => getVesselKey(draft.getRow('craft', entry.craftId)) === vesselKey,
    );
    const craftList = entries.map(entry => draft.getRow('craft', entry.craftId));
    const prefilledItem = { starterKey: item.starterKey, requiredQty: fallbackQty };
    return suggestRequiredQty({ item: prefilledItem, craft, craftList, entries }) ?? fallbackQty;
  }

  function saveEntry(item: GearItem, entryRows: readonly CraftRow[]): void {
    const { craftId } = entryRows[0];
    const requiredQty = findValue(entryRows, 'requiredQty');
    const entry = entriesByKey.get(`${item.id}/${craftId}`);
    const stock = getStockChanges(context, entry ?? BLANK_STOCK, entryRows);
    if (entry) {
      draft.updateRow('gearEntries', entry, { ...stock, requiredQty });
      return;
    }
    const fallbackQty = entriesByItemId.has(item.id)
      ? item.requiredQty
      : stock.quantity || item.requiredQty;
    const prefilledValues = {
      ...(stock.quantity === undefined && { quantity: 0 }),
      ...(requiredQty === undefined && {
        requiredQty: getDefaultRequiredQty(item, craftId, fallbackQty),
      }),
    };
    const fields = { gearItemId: item.id, craftId, ...BLANK_STOCK, ...stock };
    draft.createRow(
      'gearEntries',
      { ...fields, requiredQty: requiredQty ?? fallbackQty, ...prefilledValues },
      prefilledValues,
    );
  }

  function planItem([itemKey, itemRows]: [string, CraftRow[]]): void {
    const storedItem = itemsByKey.get(itemKey);
    // The user cannot see an item that no craft carries, so its unit does not bind the file.
    const storedUnit = storedItem && entriesByItemId.has(storedItem.id) ? storedItem.unit : '';
    const unit = storedUnit || (findValue(itemRows, 'unit') ?? storedItem?.unit ?? '');
    const rowsByEntry = [...groupBy(itemRows, row => row.craftId).values()]
      .map(entryRows =>
        excludeRepeatedRows(context, entryRows).map(row => checkUnit(context, row, unit)),
      )
      .filter(entryRows => checkLots(context, entryRows));
    if (rowsByEntry.length > 0) {
      const item = saveItem(context, storedItem, unit, rowsByEntry.flat());
      rowsByEntry.forEach(entryRows => saveEntry(item, entryRows));
    }
  }

  const rowsByItemKey = groupBy(rows, ({ values }) => getItemKey(values.item ?? ''));
  return context.planEach(rowsByItemKey, planItem, ([, itemRows]) => itemRows.length);
}
