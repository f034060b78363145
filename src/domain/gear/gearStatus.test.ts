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

it('calls a blank entry not counted, and not short', () => {
  expect(countGearStatuses([getStatus({ quantity: 0, countedAt: null })])).toMatchObject({
    notCountedCount: 1,
    shortCount: 0,
    attentionCount: 1,
  });
});

it('asks for no date when nothing is on board', () => {
  expect(getStatus({ quantity: 0, hasExpiry: true }).isDateMissing).toBe(false);
});

it('divides split stock into expired, due and in-date quantities', () => {
  const lots = [
    { quantity: 1, expiresAt: '2027-03-09' },
    { quantity: 2, expiresAt: '2027-04-09' },
    { quantity: 3, expiresAt: '2027-04-10' },
  ];

  expect(getStatus({ expiresAt: '2027-03-09', lots })).toMatchObject({
    expiredQty: 1,
    dueQty: 2,
    inDateQty: 5,
  });
});
