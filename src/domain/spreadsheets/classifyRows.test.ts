import { buildSheet, listCauses, parseSheets, planLines } from '../../../test/spreadsheets/imports';

const GEAR_LINES = ['Boat|Item|Qty|Maker', 'LB1|Oars|2', '|Bailer|1'];
const DEFECT_LINES = ['Boat|Defect|Reported|Status', 'LB1|Leak|2026-12-01|Open'];

async function listRecords(lines) {
  const rows = await parseSheets([buildSheet(lines)]);
  return rows
    .filter(row => !row.problem)
    .map(({ values }) => `${values.craft} ${values.item ?? values.title}`);
}

describe.each([
  ['|PYROTECHNICS', 'NAME_ONLY'],
  ['|Survival aids', 'NAME_ONLY'],
  ['LB1|PYROTECHNICS', 'NAME_ONLY'],
  ['PYROTECHNICS', 'CAPTION'],
  ['|||See the maker’s list', 'CAPTION'],
  ['|Total|3', 'CAPTION'],
  ['LB1|Total items:|3', 'CAPTION'],
  ['Total||3', 'CAPTION'],
  ['|Total: 2 items|3', 'CAPTION'],
  ['|Signature', 'CAPTION'],
  ['Checked by 3/O', 'CAPTION'],
  ['Checked by:|A. Berg|4', 'CAPTION'],
  ['|Master: ________||Date:', 'CAPTION'],
])('the row %s among gear', (line, expectedCause) => {
  const lines = [...GEAR_LINES, line, '|Whistle|1'];

  it(`is reported as ${expectedCause}`, async () => {
    expect(listCauses(await planLines(lines))).toEqual([[4, expectedCause]]);
  });

  it('leaves the other rows as they are', async () => {
    expect(await listRecords(lines)).toEqual(['LB1 Oars', 'LB1 Bailer', 'LB1 Whistle']);
  });
});

it.each([
  ['a list of names', ['LB1 inventory', 'Item|Qty', 'Oars', 'WHISTLE'], 'LB1 WHISTLE'],
  [
    'an item without an expiry date',
    ['Boat|Item|Expiry', 'LB1|Water|2028-04-03', '|Oars'],
    'LB1 Oars',
  ],
  ['an uncounted item beside its craft', [...GEAR_LINES, 'LB1|EPIRB'], 'LB1 EPIRB'],
  ['an uncounted starter item', [...GEAR_LINES, '|Compass'], 'LB1 Compass'],
  ['an uncounted starter item in capitals', [...GEAR_LINES, 'LB1|WHISTLE'], 'LB1 WHISTLE'],
  ['an uncounted item with a remark', [...GEAR_LINES, '|Compass||Plastimo'], 'LB1 Compass'],
  [
    'an uncounted item in a list in capitals',
    ['Boat|Item|Qty', 'LB1|BAILER|1', 'LB1|WHISTLE'],
    'LB1 WHISTLE',
  ],
  [
    'a title that starts like a total',
    ['Boat|Defect', 'LB1|Total loss of steering'],
    'LB1 Total loss of steering',
  ],
  [
    'a group under an unusual craft name',
    ['Boat|Item|Qty', 'Workboat', '|Oars|2'],
    'Workboat Oars',
  ],
  [
    'a group whose craft is beside a subheading',
    [...GEAR_LINES, 'LB2|SURVIVAL', '|Oars|2'],
    'LB2 Oars',
  ],
  ['a defect that starts with a rank', ['Found by|Boat|Defect', 'Master|LB1|Leak'], 'LB1 Leak'],
])('imports %s', async (_list, lines, expectedRecord) => {
  expect((await listRecords(lines)).at(-1)).toBe(expectedRecord);
});

it.each([
  ['|Hook stiff', 'Hook stiff'],
  ['LB1|ENGINE WILL NOT START', 'ENGINE WILL NOT START'],
  ['|Signature missing on service tag|2026-12-02', 'Signature missing on service tag'],
  ['LB1|Total: 3 cracks in canopy', 'Total: 3 cracks in canopy'],
  ['|Master: repaint the hull|2026-12-02|Open', 'Master: repaint the hull'],
  ['|Inspected by class, hook worn|2026-12-02|Open', 'Inspected by class, hook worn'],
])('imports the row %s among defects', async (line, expectedTitle) => {
  const records = await listRecords([...DEFECT_LINES, line, '|Rust|2026-12-03|Open']);

  expect(records).toEqual(['LB1 Leak', `LB1 ${expectedTitle}`, 'LB1 Rust']);
});

it.each(['|ENGINE', '|Checked by C/O|2026-12-02', '|Checked by C/O|Date:|Master: ___'])(
  'creates no defect from the row %s',
  async line => {
    const records = await listRecords([...DEFECT_LINES, line, '|Rust|2026-12-03|Open']);

    expect(records).toEqual(['LB1 Leak', 'LB1 Rust']);
  },
);

it.each(['1|LB1', '7', '|LB2'])(
  'does not report the row %s, which holds no text of its own',
  async line => {
    expect(listCauses(await planLines(['No.|Boat|Item|Qty', '1|LB1|Oars|2', line]))).toEqual([]);
  },
);

it.each(['', '|Signature|Date'])(
  'creates no defect from a name under the list and above "%s"',
  async line => {
    const lines = [...DEFECT_LINES, '|A. Berg, Safety Officer', line];

    expect(await listRecords(lines)).toEqual(['LB1 Leak']);
  },
);
