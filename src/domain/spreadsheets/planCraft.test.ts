import { buildCraft } from '../../../test/builders';
import { buildSheet, listCauses, planLines, planSheets } from '../../../test/spreadsheets/imports';

const craft = buildCraft({ name: 'LB2', side: 'PORT', vesselName: 'Aurora' });
const STORED = { craft: [craft], vesselName: 'Aurora' };
const NAMESAKES = {
  craft: [craft, buildCraft({ name: 'LB2', side: 'STBD', vesselName: 'Aurora' })],
  vesselName: 'Aurora',
};

function planBailer(craftName, options) {
  return planLines(['Boat|Item|Qty', `${craftName}|Bailer|1`], options);
}

it.each(['lb 2', 'LB-02', 'Lifeboat No. 2'])('finds LB2 under the name %s', async name => {
  expect((await planBailer(name, STORED)).records.craft).toEqual([craft]);
});

it('creates one craft for two spellings', async () => {
  const { records } = await planLines(['Boat|Item', 'LB2|Bailer', 'lb 2|Whistle']);

  expect(records.craft).toHaveLength(1);
});

it.each([
  ['LB1', { type: 'LIFEBOAT', side: 'STBD' }],
  ['LB12', { type: 'LIFEBOAT', side: 'PORT' }],
  ['Port lifeboat', { type: 'LIFEBOAT', side: 'PORT' }],
  ['FRC 1', { type: 'FRC', side: 'OTHER' }],
])('creates %s as %j', async (name, expectedFields) => {
  expect((await planBailer(name)).records.craft).toMatchObject([expectedFields]);
});

it('leaves an inferred side without a stamp', async () => {
  expect((await planBailer('LB1')).records.craft[0].fieldUpdatedAt.side).toBeUndefined();
});

it('creates a craft on the shown vessel', async () => {
  expect((await planBailer('LB3', STORED)).records.craft[1].vesselName).toBe('Aurora');
});

it('keeps the craft of two vessels apart', async () => {
  const lines = ['Vessel|Boat|Item', 'Aurora|LB2|Bailer', 'Borealis|LB2|Bailer'];

  const { records } = await planLines(lines, STORED);

  expect(records.craft.map(row => row.vesselName)).toEqual(['Aurora', 'Borealis']);
});

it('ignores the vessel in the file on request', async () => {
  const options = { ...STORED, answers: { ignoresFileVessel: true } };

  const { records } = await planLines(['Vessel|Boat|Item', 'MV Aurora|LB2|Bailer'], options);

  expect(records.craft).toEqual([craft]);
});

it('updates a craft from a list of craft', async () => {
  const { records } = await planLines(['Craft|Side|Capacity', 'LB2|Starboard|150'], STORED);

  expect(records.craft).toMatchObject([{ id: craft.id, side: 'STBD', personCapacity: 150 }]);
});

it('reads a list of craft before the sheets that precede it', async () => {
  const { records } = await planSheets([
    buildSheet(['Boat|Item|Qty', 'LB1|Fresh water|90'], 'Gear'),
    buildSheet(['Craft|Capacity', 'LB1|32'], 'Craft'),
  ]);

  expect(records.gearEntries[0].requiredQty).toBe(96);
});

it('reports a name that two craft have', async () => {
  expect(listCauses(await planBailer('LB2', NAMESAKES))).toEqual([[2, 'AMBIGUOUS_CRAFT']]);
});

it('tells craft of one name apart by a side column', async () => {
  const { records } = await planLines(['Boat|Side|Item', 'LB2|Stbd|Bailer'], NAMESAKES);

  expect(records.gearEntries[0].craftId).toBe(NAMESAKES.craft[1].id);
});

it('creates no craft for a row that cannot be read', async () => {
  expect((await planLines(['Boat|Item|Qty', 'LB1|Bailer|many'])).records.craft).toEqual([]);
});

it.each(['1', 'No. 1', 'Boat 1', 'LB1 (Stbd)'])('takes %s and LB1 for one craft', async name => {
  const { records } = await planLines(['Boat|Item', `${name}|Oars`, 'LB1|Bailer']);

  expect(records.craft).toHaveLength(1);
});

it('creates a craft for each side that a name states', async () => {
  const { records } = await planLines(['Boat|Item', 'LB1 Port|Oars', 'LB1 Stbd|Oars']);

  expect(records.craft).toMatchObject([{ side: 'PORT' }, { side: 'STBD' }]);
});

it('creates two craft for two spellings in a list of craft', async () => {
  const { records } = await planLines(['Craft|Side', '1|Port', 'LB1|Port']);

  expect(records.craft).toMatchObject([{ name: '1' }, { name: 'LB1' }]);
});

it('reports a craft name that is too long', async () => {
  expect(listCauses(await planBailer('X'.repeat(61)))).toEqual([[2, 'TOO_LONG']]);
});
