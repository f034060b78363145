import { buildCraft, buildDefect, buildDepartment } from '../../../test/builders';
import {
  buildSheet,
  IMPORT_DAY,
  listCauses,
  planLines,
  planSheets,
} from '../../../test/spreadsheets/imports';

const HEADER = 'Boat|Defect|Reported|Status|WO no.|Remarks|Dept|Date closed';
const craft = buildCraft({ name: 'LB1', vesselName: '' });
const defect = buildDefect({
  craftId: craft.id,
  title: 'Hook stiff',
  reportedAt: '2027-01-10',
  workOrderNo: '0012345',
  notes: 'Greased',
});
const completedDefect = { ...defect, status: 'COMPLETED', completedAt: '2027-01-20T09:00:00.000Z' };

async function planRecords(lines, defects = [defect]) {
  const departments = [buildDepartment({ name: 'Engine', sortOrder: 0 })];
  return (await planLines([HEADER, ...lines], { craft: [craft], defects, departments })).records;
}

async function planDefects(lines, defects) {
  return (await planRecords(lines, defects)).defects;
}

it.each([
  ['blank cells', 'LB1|Hook stiff'],
  ['another reported date', 'LB1|Hook stiff|2027-02-01'],
  ['another case', 'LB1|HOOK STIFF|2027-01-10'],
  ['a work order without its leading zeros', 'LB1|Hook stiff|2027-01-10||12345'],
])('changes nothing for %s', async (_difference, line) => {
  expect(await planDefects([line])).toEqual([defect]);
});

it('finds a reworded defect by its work order', async () => {
  expect(await planDefects(['LB1|Aft hook stiff|||0012345'])).toMatchObject([
    { id: defect.id, title: 'Aft hook stiff' },
  ]);
});

it('completes a defect on the date in the file', async () => {
  expect(await planDefects(['LB1|Hook stiff||||||2027-02-03'])).toMatchObject([
    { status: 'COMPLETED', completedAt: '2027-02-03T12:00:00.000Z' },
  ]);
});

it('creates a defect for a fault that returned after its repair', async () => {
  expect(await planDefects(['LB1|Hook stiff|2027-03-01|Open'], [completedDefect])).toHaveLength(2);
});

it('leaves an active defect alone for an earlier, closed one of that title', async () => {
  expect((await planDefects(['LB1|Hook stiff|2026-05-01|Closed']))[0]).toBe(defect);
});

it('records the ancestor of replaced notes', async () => {
  expect(
    (await planDefects(['LB1|Hook stiff||||Cable ordered']))[0].notesAncestorStamps,
  ).toHaveLength(1);
});

it('keeps the earlier completion in the timeline of a reopened defect', async () => {
  const { defectUpdates } = await planRecords(
    ['LB1|Hook stiff|2027-01-10|Open'],
    [completedDefect],
  );

  expect(defectUpdates).toMatchObject([
    { kind: 'COMPLETED', writtenAt: '2027-01-20' },
    { kind: 'REOPENED', writtenAt: IMPORT_DAY },
  ]);
});

it('creates only the departments that are missing', async () => {
  const { departments } = await planRecords(['LB1|Lamp|||||ENGINE', 'LB1|Plug|||||Electrical']);

  expect(departments.map(row => row.name)).toEqual(['Engine', 'Electrical']);
});

it('keeps a long description whole in the notes', async () => {
  const description = 'Cracked '.repeat(30).trim();

  const [row] = await planDefects([`LB1|${description}`], []);

  expect([row.title.length, row.notes]).toEqual([120, description]);
});

it('pairs defects of one title and date by their other values', async () => {
  const twin = { ...defect, id: 'twin', notes: 'Aft hook' };
  const lines = ['LB1|Hook stiff|2027-01-10|||Aft hook', 'LB1|Hook stiff|2027-01-10|||Greased'];

  expect(await planDefects(lines, [defect, twin])).toEqual([defect, twin]);
});

it.each([
  ['LB1|Lamp|2027-03-11', 'FUTURE_DATE'],
  ['LB1|Lamp||Maybe', 'NOT_STATUS'],
])('reports %s as %s', async (line, expectedCause) => {
  expect(listCauses(await planLines([HEADER, line]))).toEqual([[2, expectedCause]]);
});

describe('a title on two sheets', () => {
  function planYears(firstLine, secondLine) {
    return planSheets(
      [buildSheet([HEADER, firstLine], '2026'), buildSheet([HEADER, secondLine], '2027')],
      { craft: [craft] },
    );
  }

  it.each([
    ['one reported date', 'LB1|Hook stiff|2026-12-20|Open', 'LB1|Hook stiff|2026-12-20|Open', 1],
    ['no date and one status', 'LB1|Hook stiff||Open', 'LB1|HOOK STIFF||Open', 1],
    [
      'two reported dates',
      'LB1|Hook stiff|2026-05-20|Closed',
      'LB1|Hook stiff|2027-01-20|Closed',
      2,
    ],
    ['no date and two statuses', 'LB1|Hook stiff||Closed', 'LB1|Hook stiff||Open', 2],
  ])('with %s', async (_case, firstLine, secondLine, expectedCount) => {
    expect((await planYears(firstLine, secondLine)).records.defects).toHaveLength(expectedCount);
  });

  it('reports the row that it leaves out', async () => {
    const line = 'LB1|Hook stiff|2026-12-20|Open';

    expect(listCauses(await planYears(line, line))).toEqual([[2, 'ON_OTHER_SHEET']]);
  });
});
