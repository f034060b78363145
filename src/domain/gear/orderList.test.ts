import { buildCraftList, buildEntryWithItem } from '../../../test/scenarios';
import { buildOrderList } from './orderList';

/** Each of `lineFieldsList` is one craft's entry of an item of which 6 are required. */
function listOrderQuantities(lineFieldsList) {
  const craftList = buildCraftList(lineFieldsList.length);
  const entries = lineFieldsList.map((fields, index) =>
    buildEntryWithItem({ gearItemId: 'item', craftId: craftList[index].id, ...fields }),
  );
  return buildOrderList({ craftList, entries }, '2027-03-10', 3).items.map(item => item.totalQty);
}

it.each([
  ['expired stock in full', { quantity: 4, expiresAt: '2027-01-01' }, [6]],
  ['stock that expires on the last day in full', { expiresAt: '2027-06-10' }, [6]],
  ['the shortfall of stock that expires later', { quantity: 4, expiresAt: '2027-06-11' }, [2]],
  ['up to the craft’s own required quantity', { requiredQty: 9 }, [3]],
  ['nothing for an entry that is not counted', { quantity: 0, countedAt: null }, []],
  [
    'expired stock of an unknown quantity in full',
    { quantity: 0, countedAt: null, expiresAt: '2027-01-01' },
    [6],
  ],
  ['nothing for full stock', {}, []],
])('orders %s', (_description, fields, expectedQuantities) => {
  expect(listOrderQuantities([fields])).toEqual(expectedQuantities);
});

it('does not offset a shortage with the surplus of another craft', () => {
  expect(listOrderQuantities([{ quantity: 20 }, { quantity: 1 }])).toEqual([5]);
});
