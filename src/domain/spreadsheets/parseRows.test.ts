import fc from 'fast-check';
import { buildSheet, parseSheets, planSheets } from '../../../test/spreadsheets/imports';
import { AppError } from '../errors';
import { detectTables } from './detectTables';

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
    ['a total', ['Boat|Item|Qty', 'LB1|Bailer|2', '|Total|2']],
    ['a remark under the list', ['Boat|Item|Qty', 'LB1|Bailer|2', 'Checked by 3/O']],
    ['the craft on a row of its own', ['Boat|Item|Qty', 'LB1', '|Bailer|2']],
  ])('reads a list with %s', async (_layout, lines) => {
    expect(await parseValues(lines)).toEqual([{ craft: 'LB1', item: 'Bailer', quantity: 2 }]);
  });

  it.each([
    ['GEAR', 'Boat|Description|Qty'],
    ['DEFECTS', 'Boat|Description|Date|Remarks'],
    ['INSPECTIONS', 'Boat|Date|Inspector'],
    ['CRAFT', 'Name|Type|Side'],
    [null, 'Båt|Utstyr|Antall'],
  ])('detects the kind %s from %s', (expectedKind, header) => {
    expect(detectTables([buildSheet([header, 'a|b|c'])])[0].kind).toBe(expectedKind);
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
  ])('reports %s under %s as %s', async (line, columnName, cause) => {
    expect(await parseProblem(line)).toMatchObject({ columnName, cause, source: { rowNumber: 2 } });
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
