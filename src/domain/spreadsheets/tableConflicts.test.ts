import { buildSheet, IMPORT_DAY } from '../../../test/spreadsheets/imports';
import { detectTables } from './detectTables';
import { parseTables } from './parseRows';
import { listRowsByPriority, listTableConflicts } from './tableConflicts';

const GEAR_HEADER = 'Boat|Item|Qty';
const DEFECT_HEADER = 'Boat|Defect|Reported|Status';

/** Each of `lines` is the only row of a sheet. The sheets are named from 2025 on. */
function parseYears(header, lines) {
  const sheets = lines.map((line, index) => buildSheet([header, line], String(2025 + index)));
  return parseTables(detectTables(sheets), IMPORT_DAY);
}

it.each([
  ['GEAR', GEAR_HEADER, ['LB1|Oars|4', 'lb 1|OARS|6', 'LB1|Bailer|1']],
  ['DEFECTS', DEFECT_HEADER, ['LB1|Leak|2025-12-20|Open', 'LB1|Leak|2025-12-20|Closed']],
])('finds the %s tables that disagree', async (kind, header, lines) => {
  expect(listTableConflicts(await parseYears(header, lines))).toEqual([
    { kind, tableIndexes: [0, 1] },
  ]);
});

it.each([
  ['equal values', GEAR_HEADER, ['LB1|Oars|4', 'lb 1|OARS|4']],
  ['other items', GEAR_HEADER, ['LB1|Oars|4', 'LB1|Bailer|1']],
  [
    'a fault that returned',
    DEFECT_HEADER,
    ['LB1|Leak|2025-02-20|Closed', 'LB1|Leak|2026-12-20|Open'],
  ],
])('finds no conflict for %s', async (_case, header, lines) => {
  expect(listTableConflicts(await parseYears(header, lines))).toEqual([]);
});

it('orders the rows from the current table outwards', async () => {
  const tables = await parseYears(GEAR_HEADER, ['LB1|Oars|4', 'LB1|Oars|5', 'LB1|Oars|6']);

  const rows = listRowsByPriority(tables, { GEAR: 2 });

  expect(rows.map(row => row.source.sheetName)).toEqual(['2027', '2026', '2025']);
});
