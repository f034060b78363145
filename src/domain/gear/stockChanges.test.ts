import { toStoredStock } from './lots';
import { lowerLot, planStockChange } from './stockChanges';

const OLD_LOT = { quantity: 2, expiresAt: '2027-02-28' };
const NEW_LOT = { quantity: 4, expiresAt: '2030-01-31' };
const SPLIT_STOCK = toStoredStock([OLD_LOT, NEW_LOT]);

it('leaves the dates unchanged if a new quantity expresses the change', () => {
  expect(planStockChange(SPLIT_STOCK, [OLD_LOT, { ...NEW_LOT, quantity: 3 }])).toEqual({
    ...SPLIT_STOCK,
    quantity: 5,
  });
});

it('stores a first date without a lot', () => {
  const undatedStock = { quantity: 4, expiresAt: null, lots: [] };

  expect(planStockChange(undatedStock, [NEW_LOT])).toEqual({ ...NEW_LOT, lots: [] });
});

it('keeps the lot of a date that replaces another', () => {
  expect(planStockChange(SPLIT_STOCK, [NEW_LOT])).toEqual({ ...NEW_LOT, lots: [NEW_LOT] });
});

it('removes a lot that is emptied, so that a later count cannot restore it', () => {
  expect(planStockChange(SPLIT_STOCK, [OLD_LOT]).lots).toEqual([OLD_LOT]);
});

it.each([
  [OLD_LOT, 5, [{ ...OLD_LOT, quantity: 1 }, NEW_LOT]],
  [NEW_LOT, 5, [OLD_LOT, { ...NEW_LOT, quantity: 3 }]],
  [OLD_LOT, 3, [{ ...NEW_LOT, quantity: 3 }]],
  [NEW_LOT, 1, [{ ...OLD_LOT, quantity: 1 }]],
])('lowers lots of 2 and 4 from %j to a total of %i', (lot, quantity, expectedLots) => {
  expect(lowerLot([OLD_LOT, NEW_LOT], lot.expiresAt, quantity)).toEqual(expectedLots);
});
