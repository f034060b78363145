import { listStockLots, toStoredStock } from './lots';

const OLD_LOT = { quantity: 2, expiresAt: '2027-02-28' };
const NEW_LOT = { quantity: 4, expiresAt: '2030-01-31' };

it.each([
  [6, [OLD_LOT, NEW_LOT]],
  [3, [OLD_LOT, { ...NEW_LOT, quantity: 1 }]],
  [7, [OLD_LOT, NEW_LOT, { quantity: 1, expiresAt: null }]],
  [0, []],
])('fills lots of 2 and 4 from the earliest up to a count of %i', (quantity, expectedLots) => {
  const entry = { ...toStoredStock([OLD_LOT, NEW_LOT]), quantity };

  expect(listStockLots(entry)).toEqual(expectedLots);
});

it.each([
  [
    'two dates in date order',
    [NEW_LOT, OLD_LOT],
    { quantity: 6, expiresAt: OLD_LOT.expiresAt, lots: [OLD_LOT, NEW_LOT] },
  ],
  [
    'equal dates as one date',
    [NEW_LOT, NEW_LOT],
    { quantity: 8, expiresAt: NEW_LOT.expiresAt, lots: [] },
  ],
  ['no empty lot', [{ ...OLD_LOT, quantity: 0 }, NEW_LOT], { ...NEW_LOT, lots: [] }],
  [
    'stock without a date as a surplus',
    [OLD_LOT, { quantity: 1, expiresAt: null }],
    { quantity: 3, expiresAt: OLD_LOT.expiresAt, lots: [OLD_LOT] },
  ],
  [
    'a date without a quantity',
    [{ ...OLD_LOT, quantity: 0 }],
    { ...OLD_LOT, quantity: 0, lots: [] },
  ],
])('stores %s', (_description, lots, expectedStock) => {
  expect(toStoredStock(lots)).toEqual({ ...expectedStock, countedLots: [] });
});
