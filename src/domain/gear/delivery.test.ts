import { buildEntryWithItem } from '../../../test/scenarios';
import { planDelivery } from './delivery';
import { getGearStatus } from './gearStatus';

const OLD_LOT = { quantity: 2, expiresAt: '2028-01-31' };
const NEW_LOT = { quantity: 3, expiresAt: '2030-01-31' };

function getStatus(fields) {
  return getGearStatus(buildEntryWithItem(fields), '2027-03-10', 30);
}

it.each([
  ['REPLACE', false, [{ ...NEW_LOT, quantity: 2 }]],
  ['REPLACE', true, [{ ...NEW_LOT, quantity: 6 }]],
  ['ADD', false, [OLD_LOT, NEW_LOT]],
  ['ADD', true, [OLD_LOT, { ...NEW_LOT, quantity: 4 }]],
])('delivers to 2 of 6 with mode=%s and isFilled=%s', (mode, isFilled, expectedLots) => {
  expect(planDelivery(getStatus(OLD_LOT), { lot: NEW_LOT, mode, isFilled })).toEqual(expectedLots);
});

it('does not count expired stock towards a fill', () => {
  const status = getStatus({ quantity: 6, expiresAt: '2027-01-31' });

  expect(planDelivery(status, { lot: NEW_LOT, mode: 'ADD', isFilled: true })).toContainEqual({
    ...NEW_LOT,
    quantity: 6,
  });
});

it('adds nothing to dated stock of an unknown quantity', () => {
  const status = getStatus({ quantity: 0, countedAt: null, expiresAt: '2027-01-31' });

  expect(planDelivery(status, { lot: NEW_LOT, mode: 'ADD', isFilled: false })).toBeNull();
});
