import { buildDefect, buildGearEntry } from '../../../test/builders';
import { mergeRows } from './mergeRows';

const EARLIER = '2027-03-08T08:00:00.000Z';
const LATER = '2027-03-09T08:00:00.000Z';
const LOTS = [
  { quantity: 2, expiresAt: '2028-01-31' },
  { quantity: 4, expiresAt: '2030-01-31' },
];

describe.each([
  [
    'gearEntries',
    buildGearEntry(),
    { quantity: 6, countedAt: EARLIER },
    { quantity: 2, countedAt: LATER },
  ],
  [
    'gearEntries',
    buildGearEntry(),
    { expiresAt: '2029-01-31', lots: [] },
    { expiresAt: '2028-01-31', lots: LOTS },
  ],
  [
    'gearEntries',
    buildGearEntry(),
    { expiresAt: '2028-01-31', lots: LOTS },
    { expiresAt: '2028-01-31', lots: [] },
  ],
  [
    'defects',
    buildDefect(),
    { status: 'COMPLETED', completedAt: EARLIER },
    { status: 'ACTIVE', completedAt: null },
  ],
])(
  'fields of %s that share an equal stamp (case %#)',
  (tableName, row, expectedFields, otherFields) => {
    const winningRow = { ...row, ...expectedFields };
    const losingRow = { ...row, ...otherFields };

    it('are taken together from the other row', () => {
      expect(mergeRows(tableName, losingRow, winningRow)).toEqual(winningRow);
    });

    it('are kept together', () => {
      expect(mergeRows(tableName, winningRow, losingRow)).toEqual(winningRow);
    });
  },
);
