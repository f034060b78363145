import { buildCraft, buildGearEntry, buildGearItem } from '../../../test/builders';
import {
  buildSheet,
  IMPORT_TIME,
  listCauses,
  planLines,
  planSheets,
} from '../../../test/spreadsheets/imports';
import { getShortQty } from '../gear/gearStatus';

const HEADER = 'Boat|Item|Qty|Expiry|Required|Unit';
const craft = buildCraft({ name: 'LB1', vesselName: '' });
const item = buildGearItem({ name: 'Hand flares', unit: 'pcs', hasExpiry: true });
const entry = buildGearEntry({
  craftId: craft.id,
  gearItemId: item.id,
  quantity: 6,
  requiredQty: 6,
  expiresAt: '2028-04-30',
});
const STORED = { craft: [craft], gearItems: [item], gearEntries: [entry] };

async function planEntry(lines, records = STORED) {
  return (await planLines([HEADER, ...lines], records)).records.gearEntries[0];
}

it('turns rows with different dates into lots', async () => {
  expect(
    await planEntry(['LB1|Hand flares|4|2030-03-31', 'LB1|Hand flares|2|2026-12-31']),
  ).toMatchObject({
    quantity: 6,
    expiresAt: '2026-12-31',
    lots: [
      { quantity: 2, expiresAt: '2026-12-31' },
      { quantity: 4, expiresAt: '2030-03-31' },
    ],
  });
});

it('stamps only the values that change', async () => {
  expect((await planEntry(['LB1|Hand flares|5|2028-04-30|6'])).fieldUpdatedAt).toEqual({
    ...entry.fieldUpdatedAt,
    quantity: IMPORT_TIME,
  });
});

it.each([
  ['blank cells', 'LB1|Hand flares||||'],
  ['"-" for the date', 'LB1|Hand flares|6|-'],
  ['another spelling of the item', 'LB1|HANDFLARES|6'],
  ['another spelling of the unit', 'LB1|Hand flares|6|||each'],
])('changes nothing for %s', async (_difference, line) => {
  expect((await planLines([HEADER, line], STORED)).records).toMatchObject(STORED);
});

it('keeps the count when a row has only a date', async () => {
  expect(await planEntry(['LB1|Hand flares||2031-01-31'])).toMatchObject({
    quantity: 6,
    expiresAt: '2031-01-31',
  });
});

it('leaves a new entry without a quantity uncounted', async () => {
  expect((await planEntry(['LB1|Bailer'], {})).countedAt).toBeNull();
});

it('stamps a quantity of 0 as a count', async () => {
  expect((await planEntry(['LB1|Bailer|0'], {})).fieldUpdatedAt.quantity).toBe(IMPORT_TIME);
});

it('gives no count date to a quantity without "Counted on"', async () => {
  expect(await planEntry(['LB1|Hand flares|5'])).toMatchObject({ quantity: 5, countedAt: null });
});

it('treats a quantity of 0 without "Counted on" as a known shortage', async () => {
  expect(getShortQty(await planEntry(['LB1|Bailer|0||1'], {}))).toBe(1);
});

it('takes a missing required quantity from a sister boat', async () => {
  const records = { ...STORED, gearEntries: [{ ...entry, requiredQty: 8 }] };

  const plan = await planLines([HEADER, 'LB2|Hand flares|5'], records);

  expect(plan.records.gearEntries[1].requiredQty).toBe(8);
});

it('takes a missing required quantity from the starter list', async () => {
  expect((await planEntry(['LB1|Hand flares|5'], {})).requiredQty).toBe(6);
});

it.each([
  [['LB1|Spare torch|0'], 1],
  [['LB1|Spare torch|0', 'LB2|Spare torch|2'], 2],
])('imports the 0 of a new item in %j as short by %i', async (lines, expectedQty) => {
  expect(getShortQty(await planEntry(lines, {}))).toBe(expectedQty);
});

it.each(['LB1', 'lb 1'])('keeps the stored lots when a row for %s cannot be read', async name => {
  const lines = [`${name}|Hand flares|2|31/02/2026`, 'LB1|Hand flares|4|2030-03-31'];

  expect(await planEntry(lines)).toBe(entry);
});

it.each([
  [['LB1|Hand flares|2|||boxes'], [[2, 'OTHER_UNIT']]],
  [['LB1|Hand flares|6', 'LB1|Hand flares|6'], [[3, 'DUPLICATE_ROW']]],
  [
    ['LB1|Hand flares||2026-12-31', 'LB1|Hand flares|4|2030-03-31'],
    [
      [2, 'LOT_WITHOUT_QUANTITY'],
      [3, 'INCOMPLETE_LOTS'],
    ],
  ],
  [
    ['LB1|Hand flares|9000', 'LB1|Hand flares|1000'],
    [
      [2, 'TOTAL_TOO_LARGE'],
      [3, 'TOTAL_TOO_LARGE'],
    ],
  ],
])('reports %j as %j', async (lines, expectedCauses) => {
  expect(listCauses(await planLines([HEADER, ...lines], STORED))).toEqual(expectedCauses);
});

it('imports an entry whose row on a later sheet is invalid', async () => {
  const { records } = await planSheets([
    buildSheet(['Boat|Item|Qty', 'LB1|Oars|4'], '2027'),
    buildSheet(['Boat|Item|Qty', 'LB1|Oars|a few'], '2025'),
  ]);

  expect(records.gearEntries).toMatchObject([{ quantity: 4 }]);
});

it('counts stock once when a summary sheet repeats it', async () => {
  const { records } = await planSheets([
    buildSheet(['Item|Qty', 'Bailer|1'], 'LB1'),
    buildSheet(['Boat|Item|Qty', 'LB1|Bailer|1'], 'Summary'),
  ]);

  expect(records.gearEntries).toMatchObject([{ quantity: 1 }]);
});
