import { buildNativePickerOptions, formatPickerValue } from './pickerValue';

const maximumDate = '2027-03-10';

it('gives the picker noon in UTC, so that the day is the same in every time zone', () => {
  expect(buildNativePickerOptions({ mode: 'date', value: '2027-03-05', maximumDate })).toEqual({
    mode: 'date',
    value: new Date('2027-03-05T12:00:00Z'),
    maximumDate: new Date('2027-03-10T12:00:00Z'),
    timeZoneName: 'UTC',
  });
});

it.each(['00:00', '08:30', '23:59'])('keeps the time %s in a round trip', time => {
  const { value } = buildNativePickerOptions({ mode: 'time', value: time });

  expect(formatPickerValue(value, { mode: 'time' })).toBe(time);
});

it.each(['2027-03-05T00:00:00Z', '2027-03-05T23:59:59Z'])('reads the day of %s in UTC', instant => {
  expect(formatPickerValue(new Date(instant), { mode: 'date' })).toBe('2027-03-05');
});

it('clamps a later date to maximumDate', () => {
  expect(formatPickerValue(new Date('2027-03-11'), { mode: 'date', maximumDate })).toBe(
    maximumDate,
  );
});
