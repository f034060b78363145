import { buildEntryWithItem } from '../../../test/scenarios';
import { countGearStatuses, getGearStatus } from './gearStatus';

function getStatus(fields) {
  return getGearStatus(buildEntryWithItem(fields), '2027-03-10', 30);
}

it.each([
  [{ quantity: 0, expiresAt: '2027-03-09' }, 'EXPIRED'],
  [{ quantity: 0, expiresAt: '2027-03-10' }, 'DUE'],
  [{ quantity: 5 }, 'SHORT'],
  [{ quantity: 6, requiredQty: 7 }, 'SHORT'],
  [{ quantity: 0, requiredQty: 0 }, 'OK'],
  [{ hasExpiry: true }, 'NO_DATE'],
])('of 6 required, %j is %s', (fields, expectedLevel) => {
  expect(getStatus(fields).level).toBe(expectedLevel);
});

it('counts an entry that is expired and short once for attention', () => {
  expect(countGearStatuses([getStatus({ quantity: 0, expiresAt: '2027-01-01' })])).toMatchObject({
    expiredCount: 1,
    shortCount: 1,
    attentionCount: 1,
  });
});
