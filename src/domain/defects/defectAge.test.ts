import { getDefectAgeDays } from './defectAge';

it('counts whole days across a daylight saving change', () => {
  const localDay = { today: '2027-03-29', timeZone: 'Europe/Oslo' };

  expect(getDefectAgeDays({ reportedAt: '2027-03-27', completedAt: null }, localDay)).toBe(2);
});

it('is never negative', () => {
  const localDay = { today: '2027-03-09', timeZone: 'Pacific/Pago_Pago' };

  expect(getDefectAgeDays({ reportedAt: '2027-03-10', completedAt: null }, localDay)).toBe(0);
});

it.each([
  ['Pacific/Pago_Pago', 3],
  ['Pacific/Kiritimati', 5],
])('stops at the local completion date in %s', (timeZone, expectedAgeDays) => {
  const defect = { reportedAt: '2027-03-01', completedAt: '2027-03-05T10:30:00.000Z' };

  expect(getDefectAgeDays(defect, { today: '2027-06-01', timeZone })).toBe(expectedAgeDays);
});
