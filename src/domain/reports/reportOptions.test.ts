import { getPresetPeriod } from './reportOptions';

it('covers 7 days with the Week preset', () => {
  expect(getPresetPeriod('WEEK', '2027-03-10')).toEqual({
    startDate: '2027-03-04',
    endDate: '2027-03-10',
  });
});
