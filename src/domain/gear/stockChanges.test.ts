import fc from 'fast-check';
import { listStockLots, toStoredStock } from './lots';
import { lowerLot, planAddedLots, planCount, planStockChange } from './stockChanges';

const OLD_LOT = { quantity: 2, expiresAt: '2027-02-28' };
const NEW_LOT = { quantity: 4, expiresAt: '2030-01-31' };
const SPLIT_STOCK = toStoredStock([OLD_LOT, NEW_LOT]);
const UNDATED_STOCK = toStoredStock([{ quantity: 4, expiresAt: null }]);

function listLotsAfterCounts(stock, ...counts) {
  return listStockLots(
    counts.reduce((entry, count) => ({ ...entry, ...planCount(entry, ...count) }), stock),
  );
}

it('leaves the dates unchanged if a count expresses the change', () => {
  const lots = [OLD_LOT, { ...NEW_LOT, quantity: 3 }];

  expect(planStockChange(SPLIT_STOCK, lots)).toEqual({
    ...SPLIT_STOCK,
    quantity: 5,
    countedLots: lots,
  });
});

it('leaves the count unchanged if the dates express the change', () => {
  expect(planStockChange(UNDATED_STOCK, [NEW_LOT])).toEqual({
    ...UNDATED_STOCK,
    expiresAt: NEW_LOT.expiresAt,
    lots: [NEW_LOT],
  });
});

it('keeps the lot of a date that replaces another', () => {
  expect(planStockChange(SPLIT_STOCK, [NEW_LOT])).toMatchObject({ ...NEW_LOT, lots: [NEW_LOT] });
});

it('does not restore an emptied lot with a later count', () => {
  expect(listLotsAfterCounts(planStockChange(SPLIT_STOCK, [OLD_LOT]), [3])).toEqual([
    OLD_LOT,
    { quantity: 1, expiresAt: null },
  ]);
});

it('gives the only date to a higher count', () => {
  expect(listLotsAfterCounts(planStockChange(UNDATED_STOCK, [NEW_LOT]), [6])).toEqual([
    { ...NEW_LOT, quantity: 6 },
  ]);
});

it('restores the lots when a mistyped count of 0 is corrected', () => {
  expect(listLotsAfterCounts(SPLIT_STOCK, [0], [6])).toEqual([OLD_LOT, NEW_LOT]);
});

it('keeps the chosen lot lowered when the count is confirmed', () => {
  expect(listLotsAfterCounts(SPLIT_STOCK, [4, OLD_LOT], [4])).toEqual([NEW_LOT]);
});

it.each([
  ['a changed lot', [{ ...OLD_LOT, quantity: 1 }, NEW_LOT]],
  ['more of the stored date', [{ ...OLD_LOT, quantity: 3 }]],
  ['a replaced lot', [NEW_LOT]],
])('does not plan %s as added lots', (_description, lots) => {
  expect(planAddedLots(toStoredStock([OLD_LOT]), lots)).toBeNull();
});

it('holds the entered stock after any sequence of form edits and counts', () => {
  const lot = fc.record({
    quantity: fc.integer({ min: 1, max: 4 }),
    expiresAt: fc.constantFrom(null, OLD_LOT.expiresAt, NEW_LOT.expiresAt, '2031-01-31'),
  });
  const edit = fc.record({ countedQty: fc.nat(8), lots: fc.array(lot, { maxLength: 3 }) });
  const applyEdit = (stock, { countedQty, lots }) => {
    const entry = { ...stock, ...planCount(stock, countedQty, listStockLots(stock)[0]) };
    return { ...entry, ...(planAddedLots(entry, lots) ?? planStockChange(entry, lots)) };
  };

  fc.assert(
    fc.property(fc.array(edit, { minLength: 1 }), edits => {
      const stockLots = listStockLots(edits.reduce(applyEdit, UNDATED_STOCK));
      expect(toStoredStock(stockLots)).toEqual(toStoredStock(edits.at(-1).lots));
    }),
    { seed: 13, numRuns: 300 },
  );
});

it.each([
  [OLD_LOT, 5, [{ ...OLD_LOT, quantity: 1 }, NEW_LOT]],
  [NEW_LOT, 5, [OLD_LOT, { ...NEW_LOT, quantity: 3 }]],
  [OLD_LOT, 3, [{ ...NEW_LOT, quantity: 3 }]],
  [NEW_LOT, 1, [{ ...OLD_LOT, quantity: 1 }]],
])('lowers lots of 2 and 4 from %j to a total of %i', (lot, quantity, expectedLots) => {
  expect(lowerLot([OLD_LOT, NEW_LOT], lot.expiresAt, quantity)).toEqual(expectedLots);
});
