import { isExportOverdue } from './exportStatus';

const LOCAL_DAY = { today: '2027-03-20', timeZone: 'UTC' };

function getInstant(dayOfMonth) {
  return dayOfMonth && new Date(Date.UTC(2027, 2, dayOfMonth, 12)).toISOString();
}

it.each([
  ['a change after an export of 15 days ago', { firstDay: 1, exportDay: 5, changeDay: 6 }, true],
  ['a change after an export of 14 days ago', { firstDay: 1, exportDay: 6, changeDay: 7 }, false],
  ['no change after an old export', { firstDay: 1, exportDay: 3, changeDay: null }, false],
  ['no export of a record of 15 days ago', { firstDay: 5, exportDay: null, changeDay: 5 }, true],
  ['no export of a record of 14 days ago', { firstDay: 6, exportDay: null, changeDay: 6 }, false],
  ['a change after an export dated tomorrow', { firstDay: 1, exportDay: 21, changeDay: 20 }, false],
  [
    'a change after an export dated next year',
    { firstDay: 1, exportDay: 400, changeDay: 20 },
    true,
  ],
  [
    'no export of a record dated next year',
    { firstDay: 400, exportDay: null, changeDay: 400 },
    true,
  ],
  ['no records', { firstDay: null, exportDay: null, changeDay: null }, false],
])(
  'computes isExportOverdue for %s',
  (_description, { firstDay, exportDay, changeDay }, expectedResult) => {
    const status = {
      firstRecordAt: getInstant(firstDay),
      lastFullExportAt: getInstant(exportDay),
      lastChangeAt: getInstant(changeDay),
    };

    expect(isExportOverdue(status, LOCAL_DAY)).toBe(expectedResult);
  },
);
