import { range } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readdirSync } from 'node:fs';
import {
  buildWorkbook,
  openContent,
  readFixture,
  readRows,
} from '../../../test/spreadsheets/imports';
import { createTestPlatform } from '../../../test/testServices';
import { listProblems } from '../../domain/spreadsheets/parseRows';
import { listExportHeaders } from './exportHeaders';

const MEGABYTE = 1024 * 1024;
const ZERO_FORMULA_XML = '<c r="C2"><f>B9*2</f><v>0</v></c>';

let services;

beforeEach(async () => {
  services = createTestPlatform();
  await services.prepareStorage();
});

async function readValues(content) {
  return (await readRows(services, content)).map(row => row.values);
}

/** A workbook with one row of gear, whose quantity is `cellXml`. */
async function buildQuantityWorkbook(cellXml, settingsXml = '') {
  const files = unzipSync(
    await buildWorkbook([
      ['Boat', 'Item', 'Qty'],
      ['LB1', 'Oars', 7],
    ]),
  );
  const replaceXml = (path, pattern, xml) => ({
    [path]: strToU8(strFromU8(files[path]).replace(pattern, xml)),
  });
  return zipSync({
    ...files,
    ...replaceXml('xl/worksheets/sheet1.xml', /<c r="C2".*?<\/c>/, cellXml),
    ...replaceXml('xl/workbook.xml', '</workbook>', `${settingsXml}</workbook>`),
  });
}

/** A workbook whose only cell is at `address`. */
async function buildSparseWorkbook(address) {
  const worksheet = `<worksheet><sheetData><row><c r="${address}"><v>1</v></c></row></sheetData></worksheet>`;
  const files = unzipSync(await buildWorkbook([['Boat']]));
  return zipSync({ ...files, 'xl/worksheets/sheet1.xml': strToU8(worksheet) });
}

it.each([
  ['commas', 'Boat,Item,Qty\nLB1,Årer,6\n'],
  ['semicolons and decimal commas', 'Boat;Item;Qty\nLB1;Årer;6,0\n'],
  ['tabs', 'Boat\tItem\tQty\nLB1\tÅrer\t6\n'],
  ['a byte-order mark', '\uFEFFBoat,Item,Qty\nLB1,Årer,6'],
  ['mixed line ends', 'Title\r\nBoat,Item,Qty\rLB1,Årer,6\n'],
  ['a title and empty lines above semicolons', 'Stock, January\n\n\n\nBoat;Item;Qty\nLB1;Årer;6\n'],
])('reads a CSV file with %s', async (_form, content) => {
  expect(await readValues(content)).toEqual([{ craft: 'LB1', item: 'Årer', quantity: 6 }]);
});

it('reads date cells, text dates and numbers of a workbook', async () => {
  expect(await readValues(readFixture('defects.xlsx'))).toMatchObject([
    { reportedAt: '2026-11-28', workOrderNo: '0012345', notes: 'Greased.\nNew cable ordered.' },
    { reportedAt: '2026-12-03', workOrderNo: '12411' },
    { reportedAt: '2026-12-19', title: '-5 °C: engine slow to start' },
  ]);
});

it.each([
  ['an error', '<c r="C2" t="e"><v>#REF!</v></c>', ''],
  ['no result', '<c r="C2"><f>B9*2</f><v /></c>', ''],
  ['a result of 0 that awaits calculation', ZERO_FORMULA_XML, '<calcPr fullCalcOnLoad="1"/>'],
])('reports a formula with %s', async (_result, cellXml, settingsXml) => {
  const [row] = await readRows(services, await buildQuantityWorkbook(cellXml, settingsXml));

  expect(row.problem).toMatchObject({ cause: 'FORMULA_ERROR', columnName: 'quantity' });
});

it('reads a calculated result of 0', async () => {
  expect(await readValues(await buildQuantityWorkbook(ZERO_FORMULA_XML))).toMatchObject([
    { quantity: 0 },
  ]);
});

it('drops the part of a cell that is struck through', async () => {
  const runsXml = '<r><rPr><strike/></rPr><t>4</t></r><r><t>6</t></r>';
  const workbook = await buildQuantityWorkbook(`<c r="C2" t="inlineStr"><is>${runsXml}</is></c>`);

  expect(await readValues(workbook)).toMatchObject([{ quantity: 6 }]);
});

it.each([
  ['typed into the template', listExportHeaders('GEAR'), { value: '"' }],
  ['inserted into an export', listExportHeaders('GEAR'), { value: '"', format: '@' }],
  ['formatted as text under other headers', ['Boat', 'Item', 'Unit'], { value: '"', format: '@' }],
])('reads a ditto mark and a placeholder in a row %s', async (_row, headers, craftCell) => {
  const workbook = await buildWorkbook([headers, ['LB1', 'Oars'], [craftCell, 'Bailer', '-']]);

  expect((await readValues(workbook))[1]).toEqual({ craft: 'LB1', item: 'Bailer' });
});

it('reads a sheet for each craft as one table', async () => {
  const { tables } = await openContent(services, readFixture('gear-sheet-per-boat.xlsx'));

  expect(tables).toMatchObject([{ kind: 'GEAR', sheets: [{ name: 'LB1' }, { name: 'LB2' }] }]);
});

describe('a workbook saved by LibreOffice', () => {
  it('reads a date of the 1904 date system', async () => {
    expect(await readValues(readFixture('date-system-1904.xlsx'))).toMatchObject([
      { expiresAt: '2028-04-03' },
    ]);
  });

  it.each([
    ['a typed month as its last day', { item: 'Hand flares', expiresAt: '2028-04-30' }],
    ['a full date shown as a month as stored', { item: 'Smoke signals', expiresAt: '2028-04-15' }],
    ['a first of the month as stored', { item: 'Rations', expiresAt: '2028-04-01' }],
    ['a number with the zeros that it shows', { workOrderNo: '0012345' }],
  ])('reads %s', async (_cell, expectedValues) => {
    expect(await readValues(readFixture('number-formats.xlsx'))).toContainEqual(
      expect.objectContaining(expectedValues),
    );
  });

  it('reports a percentage instead of reading 100% as 1', async () => {
    const rows = await readRows(services, readFixture('number-formats.xlsx'));

    expect(rows[3].problem).toMatchObject({ cause: 'NOT_NUMBER', values: { text: '100%' } });
  });

  it('leaves out a hidden sheet', async () => {
    expect(await readValues(readFixture('hidden-sheet.xlsx'))).toMatchObject([{ quantity: 6 }]);
  });

  it('reports the rows whose only text is merged across the columns', async () => {
    const rows = await readRows(services, readFixture('merged-cells.xlsx'));

    expect(listProblems(rows)).toMatchObject([
      { cause: 'CAPTION', values: { text: 'PYROTECHNICS' } },
      { cause: 'CAPTION', values: { text: 'Checked by: 3/O' } },
    ]);
  });

  it('reports a row that is struck through', async () => {
    const rows = await readRows(services, readFixture('struck-and-hidden-rows.xlsx'));

    expect(listProblems(rows)).toMatchObject([
      { cause: 'STRUCK_THROUGH', source: { rowNumber: 3 } },
    ]);
  });

  it('reads the new date after a struck date in the same cell', async () => {
    expect(await readValues(readFixture('corrected-date.xlsx'))).toMatchObject([
      { expiresAt: '2029-01-31' },
    ]);
  });

  it('reads a hidden row', async () => {
    expect(await readValues(readFixture('struck-and-hidden-rows.xlsx'))).toContainEqual({
      craft: 'LB1',
      item: 'Whistle',
      quantity: 1,
    });
  });

  it('reads merged cells as they are shown', async () => {
    const rows = await readRows(services, readFixture('merged-cells.xlsx'));

    expect(rows.filter(row => !row.problem).map(row => row.values)).toMatchObject([
      { item: 'Hand flares', requiredQty: 6, quantity: 4, expiresAt: '2028-04-03' },
      { item: 'Hand flares', requiredQty: 6, quantity: 1, expiresAt: '2027-06-30' },
      { item: 'Rations', requiredQty: 30, quantity: 28, expiresAt: '2029-01-31' },
      { item: 'Water', requiredQty: 90, quantity: 90, expiresAt: '2029-01-31' },
    ]);
  });
});

describe('a workbook that takes several batches', () => {
  const rows = [['Boat', 'Item', 'Qty'], ...range(6000).map(index => ['LB1', 'Oars', index])];

  it('keeps each row at its index', async () => {
    const { tables } = await openContent(services, await buildWorkbook(rows));

    expect(tables[0].sheets[0].rows).toEqual(rows);
  });

  it('reports its progress', async () => {
    const onProgress = jest.fn();

    await openContent(services, await buildWorkbook(rows), 'list.xlsx', onProgress);

    expect(onProgress.mock.lastCall[0]).toBeGreaterThan(0.5);
  });
});

it.each([
  ['XLS', () => readFixture('defects.xls')],
  ['LOCKED', () => readFixture('locked.xlsx')],
  ['ODS', () => readFixture('defects.ods')],
  ['NOT_SPREADSHEET', () => zipSync({ 'backup.json': strToU8('{}') })],
  ['DAMAGED', () => readFixture('defects.xlsx').subarray(0, 900)],
  ['NOT_UTF8', () => Buffer.from('Boat;Item\nLB1;Årer', 'latin1')],
  ['NOT_UTF8', () => Buffer.from('Boat;Item\nLB1;Oars', 'utf16le')],
  ['UNMATCHED_QUOTE', () => 'Boat,Item\nLB1,"Oars\nLB2,Oars\n'],
  ['NO_ROWS', () => ''],
  ['FILE_TOO_LARGE', () => Buffer.alloc(5 * MEGABYTE + 1)],
  [
    'UNPACKED_TOO_LARGE',
    () => zipSync({ 'xl/workbook.xml': new Uint8Array(51 * MEGABYTE) }, { level: 1 }),
  ],
  ['TOO_MANY_ROWS', () => `Boat,Item\n${'LB1,Oars\n'.repeat(20_001)}`],
  ['TOO_MANY_ROWS', () => buildSparseWorkbook('A1048576')],
  ['TOO_MANY_COLUMNS', () => buildSparseWorkbook('XFD2')],
])('refuses a file with the reason %s', async (reason, buildContent) => {
  await expect(openContent(services, await buildContent())).rejects.toMatchObject({
    code: 'SPREADSHEET_INVALID',
    options: { reason },
  });
});

it('accepts 20,000 rows', async () => {
  const { tables } = await openContent(services, `Boat,Item\n${'LB1,Oars\n'.repeat(20_000)}`);

  expect(tables).toHaveLength(1);
});

it('deletes the temporary file after a refusal', async () => {
  const fileNames = readdirSync(services.fileSystem.cacheDirectory);

  await expect(openContent(services, readFixture('defects.xls'))).rejects.toThrow();

  expect(readdirSync(services.fileSystem.cacheDirectory)).toEqual(fileNames);
});
