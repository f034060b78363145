import fc from 'fast-check';
import {
  buildSheet,
  IMPORT_DAY,
  parseSheets,
  planSheets,
} from '../../../test/spreadsheets/imports';
import { AppError } from '../errors';
import { detectTables } from './detectTables';
import { parseTables } from './parseRows';

const HEADER = 'Boat|Item|Qty|Expiry';

async function parseValues(lines, sheetName) {
  return (await parseSheets([buildSheet(lines, sheetName)])).map(row => row.values);
}

async function parseProblem(line) {
  return (await parseSheets([buildSheet([HEADER, line])]))[0].problem;
}

describe('layout', () => {
  it.each([
    ['a title and empty rows', ['LSA inventory', '', 'Boat|Item|Qty', '||', 'LB1|Bailer|2']],
    ['other headers', ['LIFEBOAT|Description|Qty on board', 'LB1|Bailer|2']],
    ['another column order', ['Quantity|Craft|Equipment', '2|LB1|Bailer']],
    ['empty and extra columns', ['|Boat|Maker|Item|Qty', '|LB1|Viking|Bailer|2']],
    ['line numbers under "Item"', ['Item|Boat|Description|Qty', '1|LB1|Bailer|2']],
    ['a repeated header', ['Boat|Item|Qty', 'LB1|Bailer|2', 'Boat|Item|Qty']],
    ['an unlabelled column', ['Boat|Item|Qty|', 'LB1|Bailer|2|Required']],
    ['the craft in the title', ['LB1 inventory', 'Item|Qty', 'Bailer|2']],
    ['the craft on a row of its own', ['Boat|Item|Qty', 'LB1', '|Bailer|2']],
  ])('reads a list with %s', async (_layout, lines) => {
    expect(await parseValues(lines)).toEqual([{ craft: 'LB1', item: 'Bailer', quantity: 2 }]);
  });

  it.each([
    ['GEAR', 'Boat|Description|Qty'],
    ['DEFECTS', 'Boat|Description|Date|Remarks'],
    ['GEAR', 'Boat|Description|Qty|Status|Remarks'],
    ['DEFECTS', 'Boat|Equipment|Defect'],
    ['INSPECTIONS', 'Boat|Date|Inspector'],
    ['CRAFT', 'Name|Type|Side'],
    [null, 'Båt|Utstyr|Antall'],
  ])('detects the kind %s from %s', (expectedKind, header) => {
    expect(detectTables([buildSheet([header, 'a|b|c'])])[0].kind).toBe(expectedKind);
  });

  it.each([
    ['remarks in brackets', ['Boat|Item|Qty (required)|Qty (on board)']],
    ['a plain "Qty" beside "On board"', ['Boat|Item|Qty|On board']],
    ['a header of two rows', ['Boat|Item|Quantity|', '||Required|Actual']],
  ])('tells the required quantity from the count with %s', async (_layout, headerLines) => {
    expect(await parseValues([...headerLines, 'LB1|Oars|6|4'])).toMatchObject([
      { requiredQty: 6, quantity: 4 },
    ]);
  });

  it('reads a column of Yes and No as the status', async () => {
    const values = await parseValues(['Boat|Defect|Done', 'LB1|Leak|Yes', 'LB1|Rust|No']);

    expect(values.map(row => row.status)).toEqual(['COMPLETED', 'ACTIVE']);
  });

  it('takes the status from a sheet of closed defects', async () => {
    const rows = await parseSheets([
      buildSheet(['Boat|Defect', 'LB1|Leak'], 'Backlog'),
      buildSheet(['Boat|Defect', 'LB2|Rust'], 'Closed defects'),
    ]);

    expect(rows.map(row => row.values.status)).toEqual([undefined, 'COMPLETED']);
  });

  it('takes the craft from the heading above each group', async () => {
    const lines = ['Lifeboat No. 1', 'Item|Qty', 'Oars|2', 'Rescue boat', 'Item|Qty', 'Oars|1'];

    expect(await parseValues(lines)).toMatchObject([
      { craft: 'Lifeboat No. 1', quantity: 2 },
      { craft: 'Rescue boat', quantity: 1 },
    ]);
  });

  it('leaves the kind of list out of a craft named by its sheet', async () => {
    expect(await parseValues(['Item|Qty', 'Oars|2'], 'LB1 inventory')).toMatchObject([
      { craft: 'LB1' },
    ]);
  });

  it.each([
    ['list the same craft', ['Boat|Item', 'LB1|Oars'], '2025', '2026'],
    ['are named for a craft and for something else', ['Item|Qty', 'Oars|2'], 'LB1', 'Spares'],
  ])('keeps apart two sheets that %s', (_case, lines, firstName, secondName) => {
    expect(
      detectTables([buildSheet(lines, firstName), buildSheet(lines, secondName)]),
    ).toHaveLength(2);
  });

  it.each(['"', '-"-', '-do-', 'Ditto'])('reads %s as the cell above', async mark => {
    expect((await parseValues([HEADER, 'LB1|Bailer', `${mark}|Oars`]))[1].craft).toBe('LB1');
  });

  it('leaves out a cover sheet', async () => {
    const cover = buildSheet(['Vessel|Aurora', 'Date|2027-01-04'], 'Cover');

    expect(await parseSheets([cover, buildSheet([HEADER, 'LB1|Bailer'])])).toHaveLength(1);
  });

  it('takes the craft from the name of the sheet', async () => {
    expect(await parseValues(['Item|Qty', 'Bailer|2'], 'LB 7')).toMatchObject([{ craft: 'LB 7' }]);
  });

  it('takes no craft from a generic sheet name', () => {
    const [table] = detectTables([buildSheet(['Item|Qty', 'Bailer|2'])]);

    expect(table.columnIndexes.craft).toBeUndefined();
  });

  it('copies the craft down its group', async () => {
    const values = await parseValues([HEADER, 'LB1|Bailer', '|Whistle', 'LB2|Bailer', '|Whistle']);

    expect(values.map(row => row.craft)).toEqual(['LB1', 'LB1', 'LB2', 'LB2']);
  });

  it('reports a blank craft in a list that names it on every other row', async () => {
    const sheet = buildSheet([HEADER, 'LB1|Bailer', 'LB1|Oars', 'LB1|Whistle', '|Bailer']);

    expect((await parseSheets([sheet]))[3].problem).toMatchObject({ cause: 'BLANK' });
  });

  it('decides the date order across the sheets of one layout', async () => {
    const rows = await parseSheets([
      buildSheet(['Item|Expiry', 'Hand flares|03/04/2028'], 'LB1'),
      buildSheet(['Item|Expiry', 'Hand flares|03/31/2029'], 'LB2'),
    ]);

    expect(rows[0].values.expiresAt).toBe('2028-03-04');
  });

  it.each([
    ['the header', ['Item|Required|LB1|LB2', 'Bailer|1|1|0']],
    ['the row above the header', ['|LB1||LB2|', 'Item|Qty|Expiry|Qty|Expiry', 'Bailer|1||0|']],
    ['an unknown header', ['Equipment|Lifeboat 1|Lifeboat 2', 'Bailer|1|0']],
  ])('refuses craft as columns in %s', (_position, lines) => {
    expect(() => detectTables([buildSheet(lines)])).toThrow('reason=CRAFT_AS_COLUMNS');
  });

  it('refuses a file with headers only', () => {
    expect(() => detectTables([buildSheet([HEADER])])).toThrow('reason=NO_ROWS');
  });
});

describe('cells', () => {
  it.each([
    ['6', 6],
    ['6.0', 6],
    ['6,0', 6],
    ['1,350', 1350],
    ['1.350,00', 1350],
    ['1\u00A0350', 1350],
    ['6 pcs', 6],
    ['None', 0],
    ['N/A', undefined],
  ])('reads the quantity %s as %s', async (text, expectedQuantity) => {
    expect((await parseValues([HEADER, `LB1|Water|${text}`]))[0].quantity).toBe(expectedQuantity);
  });

  it.each(['-', 'N/A', 'n.a.'])('reads %s as no date', async text => {
    expect(await parseValues([HEADER, `LB1|Bailer||${text}`])).toEqual([
      { craft: 'LB1', item: 'Bailer' },
    ]);
  });

  it.each([
    ['LB1|Bailer|a few', 'quantity', 'NOT_NUMBER'],
    ['LB1|Bailer|2.5', 'quantity', 'OUT_OF_RANGE'],
    ['LB1|Bailer|-1', 'quantity', 'OUT_OF_RANGE'],
    ['LB1|Bailer|6.000', 'quantity', 'AMBIGUOUS_NUMBER'],
    ['LB1|Bailer|1|31/02/2028', 'expiresAt', 'NOT_DATE'],
    ['LB1||1', 'item', 'BLANK'],
    ['LB1|Water|6 boxes', 'quantity', 'NOT_NUMBER'],
    ['-|Bailer|1', 'craft', 'BLANK'],
    ['All boats|Bailer|1', 'craft', 'SEVERAL_CRAFT'],
    ['LB1 & 2|Bailer|1', 'craft', 'SEVERAL_CRAFT'],
  ])('reports %s under %s as %s', async (line, columnName, cause) => {
    expect(await parseProblem(line)).toMatchObject({ columnName, cause, source: { rowNumber: 2 } });
  });
});

describe('date cells beside dates left as text', () => {
  const lines = [HEADER, 'LB1|Hand flares||2028-03-04', 'LB1|Water||25/04/2028'];

  async function parseTable(tableLines, dateOrders = {}) {
    const [table] = detectTables([buildSheet(tableLines)]);
    return (await parseTables([{ ...table, dateOrders }], IMPORT_DAY))[0];
  }

  it('asks about the first date cell', async () => {
    expect((await parseTable(lines)).dateQuestions).toMatchObject([{ storedDate: '2028-03-04' }]);
  });

  it.each([
    ['DAY_FIRST', '2028-04-03'],
    ['MONTH_FIRST', '2028-03-04'],
  ])('reads the date cell for the answer %s as %s', async (order, expectedDate) => {
    const { rows } = await parseTable(lines, { expiresAt: order });

    expect(rows.map(row => row.values.expiresAt)).toEqual([expectedDate, '2028-04-25']);
  });

  it('asks nothing if a date cell has a day above 12', async () => {
    expect((await parseTable([...lines, 'LB1|Rations||2028-03-20'])).dateQuestions).toEqual([]);
  });
});

it('throws only an AppError for random cells', async () => {
  const headerArbitrary = fc.constantFrom(
    'Boat|Item|Unit|Required|Qty|Expiry',
    'Boat|Defect|Reported|Status|Dept|Completed on',
    'Boat|Date|Inspection|Check results|Skipped',
    'Boat|Type|Side|Capacity|Vessel|Monthly interval',
    '',
  );
  const cellArbitrary = fc.oneof(
    fc.constantFrom(
      '',
      '',
      'LB1',
      'lb 1',
      'Port',
      '6',
      '3/4/27',
      '2027-01-31',
      'Closed',
      'constructor',
    ),
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[0-9a-z]{0,5}([ ./-][0-9a-z]{0,4}){0,3}$/),
    fc.double(),
  );
  const sheetArbitrary = fc
    .tuple(fc.string(), headerArbitrary, fc.array(fc.array(cellArbitrary, { maxLength: 7 })))
    .map(([name, header, rows]) => ({ name, rows: [header.split('|'), ...rows] }));

  await fc.assert(
    fc.asyncProperty(fc.array(sheetArbitrary, { maxLength: 3 }), async sheets => {
      await planSheets(sheets).catch(error => expect(error).toBeInstanceOf(AppError));
    }),
    { seed: 1, numRuns: 500 },
  );
});
