import { buildSheet, listCauses, planSheets } from '../../../test/spreadsheets/imports';

const DEFECT_HEADER = 'Boat|Defect|Status|Due|Date closed';
const ALL_DEFECT_INDEXES = [0, 1, 2, 3, 4];

/** Strikes through `columnIndexes` in the first row under the header. */
function planStruckRow(lines, columnIndexes) {
  const struckCells = columnIndexes.map(columnIndex => ({ rowNumber: 2, columnIndex }));
  return planSheets([{ ...buildSheet(lines), struckCells }]);
}

it.each([
  ['name', 1],
  ['quantity', 2],
  ['expiry date', 3],
])('imports only the other lots when the %s of a lot is struck through', async (_cell, index) => {
  const lines = ['Boat|Item|Qty|Expiry', 'LB1|Water|9|2026-01-31', '|Water|6|2029-01-31'];

  const { records } = await planStruckRow(lines, [index]);

  expect(records.gearEntries).toMatchObject([{ quantity: 6, expiresAt: '2029-01-31' }]);
});

it.each(['LB1|Leak|Closed', 'LB1|Leak|||2026-12-05'])(
  'imports the struck row %s as a completed defect',
  async line => {
    const { records } = await planStruckRow([DEFECT_HEADER, line], ALL_DEFECT_INDEXES);

    expect(records.defects).toMatchObject([{ title: 'Leak', status: 'COMPLETED' }]);
  },
);

it.each(['LB1|Leak|Open', 'LB1|Leak'])('skips and reports the struck row %s', async line => {
  const plan = await planStruckRow([DEFECT_HEADER, line], ALL_DEFECT_INDEXES);

  expect(listCauses(plan)).toEqual([[2, 'STRUCK_THROUGH']]);
});

it('imports a defect without its struck due date', async () => {
  const { records } = await planStruckRow([DEFECT_HEADER, 'LB1|Leak|Open|2026-12-20'], [3]);

  expect(records.defects).toMatchObject([{ title: 'Leak', dueAt: null }]);
});
