import { buildArchive } from '../../../test/backup/archives';
import {
  addRecord,
  createDevicePair,
  editRecord,
  mergeArchive,
  mergeDevice,
} from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import { buildCraft, buildDefect, buildGearItem, DEPARTMENT_IDS } from '../../../test/builders';
import { createTestServices, NOW } from '../../../test/testServices';

const RECORDS = buildFullRecords();
const [craft] = RECORDS.craft;
const [defect] = RECORDS.defects;
const [gearEntry] = RECORDS.gearEntries;

it('counts new and updated rows by table', async () => {
  const [local, remote] = await createDevicePair(RECORDS);
  await addRecord(remote, 'defects', buildDefect({ craftId: craft.id }));
  await editRecord(remote, 'defects', defect.id, { title: 'Hook stiff' });

  const { counts } = await mergeDevice({ from: remote, into: local });

  expect(counts).toEqual([{ tableName: 'defects', newCount: 1, updatedCount: 1 }]);
});

it('finds no change in a device’s own export', async () => {
  const local = await createTestServices(RECORDS);

  const { hasChanges } = await mergeDevice({ from: local, into: local });

  expect(hasChanges).toBe(false);
});

it('counts a recount of the same quantity as an update', async () => {
  const [local, remote] = await createDevicePair(RECORDS);
  await editRecord(remote, 'gearEntries', gearEntry.id, { countedAt: NOW });

  const { counts } = await mergeDevice({ from: remote, into: local });

  expect(counts).toEqual([{ tableName: 'gearEntries', newCount: 0, updatedCount: 1 }]);
});

it('lists replaced values with status and notes first', async () => {
  const [local, remote] = await createDevicePair(RECORDS);
  await editRecord(remote, 'craft', craft.id, { name: 'Boat 1' });
  await editRecord(remote, 'defects', defect.id, {
    departmentId: DEPARTMENT_IDS.Deck,
    notes: 'Greased',
    status: 'ACTIVE',
    completedAt: null,
  });

  const { replacedValues } = await mergeDevice({ from: remote, into: local });

  expect(replacedValues).toMatchObject([
    { fieldName: 'status', oldValue: 'COMPLETED', newValue: 'ACTIVE' },
    { fieldName: 'notes', oldValue: defect.notes, newValue: 'Greased' },
    { fieldName: 'departmentId', oldValue: 'Electrical', newValue: 'Deck' },
    { fieldName: 'name', oldValue: 'LB1', newValue: 'Boat 1' },
  ]);
});

it('does not list a filled blank as a replaced value', async () => {
  const [local, remote] = await createDevicePair({ craft: [{ ...craft, personCapacity: null }] });
  await editRecord(remote, 'craft', craft.id, { personCapacity: 32 });

  const { replacedValues } = await mergeDevice({ from: remote, into: local });

  expect(replacedValues).toEqual([]);
});

it.each([
  ['does not list the 0 of a blank cell as a replaced value', null, []],
  ['lists a counted 0 as a replaced value', NOW, [{ oldValue: 0, newValue: 6 }]],
])('%s', async (_description, countedAt, expectedValues) => {
  const gearEntries = [{ ...gearEntry, quantity: 0, countedAt }];
  const [local, remote] = await createDevicePair({ ...RECORDS, gearEntries });
  await editRecord(remote, 'gearEntries', gearEntry.id, { quantity: 6 });

  const { replacedValues } = await mergeDevice({ from: remote, into: local });

  expect(replacedValues).toMatchObject(expectedValues);
});

it('flags joined gear items with different units', async () => {
  const local = await createTestServices({
    gearItems: [buildGearItem({ name: 'Water', unit: 'l' })],
  });
  const archive = buildArchive({ gearItems: [buildGearItem({ name: 'Water', unit: 'sachets' })] });

  const { unitConflicts } = await mergeArchive(local, archive);

  expect(unitConflicts).toEqual([{ itemName: 'Water', keptUnit: 'sachets', otherUnit: 'l' }]);
});

it.each([
  ['mv  aurora', []],
  ['MV Borealis', ['MV Borealis']],
])('compares the vessel "%s" with this device’s', async (vesselName, expectedNames) => {
  const local = await createTestServices({ craft: [craft] });

  const preview = await mergeArchive(local, buildArchive({ craft: [buildCraft({ vesselName })] }));

  expect(preview.unknownVessels.map(({ name }) => name)).toEqual(expectedNames);
});

it.each([
  ['2027-03-11T12:00:00.000Z', null],
  ['2027-03-11T12:01:00.000Z', '2027-03-11T12:01:00.000Z'],
])('gives a file exported at %s futureStamp=%s', async (exportedAt, expectedStamp) => {
  const local = await createTestServices({ now: '2027-03-10T12:00:00.000Z' });

  const { futureStamp } = await mergeArchive(local, buildArchive({ exportedAt }));

  expect(futureStamp).toBe(expectedStamp);
});
