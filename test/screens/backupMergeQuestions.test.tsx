import { screen } from '@testing-library/react-native';
import { buildArchive } from '../backup/archives';
import { addRecord, editRecord, queueArchive, removeRecord } from '../backup/devices';
import { buildCraft, buildDefect } from '../builders';
import { launchApp, pressControls, relaunchApp } from '../renderApp';
import { createTestServices, listRows, NOW } from '../testServices';

const LATER = '2027-03-10T13:00:00.000Z';
const craft = buildCraft({ id: 'lb1' });
const defect = buildDefect({ craftId: craft.id, title: 'Hook seized', workOrderNo: 'WO-1' });
const RECORDS = { craft: [craft], defects: [defect] };

async function pickArchive(services, fields) {
  queueArchive(services, buildArchive(fields));
  await pressControls('Merge');
  await screen.findByText(/^From /);
}

async function openReview(services, fields) {
  await launchApp(services);
  await pressControls('Menu', 'Backup');
  await pickArchive(services, fields);
}

async function applyMerge() {
  await pressControls('Apply merge');
  await screen.findByText('Backup merged');
}

function editRow(row, fieldName, value, stamp = LATER) {
  return { ...row, [fieldName]: value, updatedAt: stamp, fieldUpdatedAt: { [fieldName]: stamp } };
}

let services;

beforeEach(async () => {
  services = await createTestServices(RECORDS);
});

it('names a new defect with its craft', async () => {
  const newDefect = buildDefect({ craftId: craft.id, title: 'Rudder stiff' });

  await openReview(services, { craft: [craft], defects: [newDefect] });

  expect(screen.getByText('LB1 · Rudder stiff')).toBeOnTheScreen();
});

it('keeps the local value on "Keep mine"', async () => {
  await openReview(services, { ...RECORDS, defects: [editRow(defect, 'workOrderNo', 'WO-2')] });

  await pressControls('Keep mine: LB1 · Hook seized · Work order');
  await applyMerge();

  expect(await listRows(services, 'defects')).toMatchObject([{ workOrderNo: 'WO-1' }]);
});

it('says that Notes which lose to a concurrent edit are kept', async () => {
  await editRecord(services, 'defects', defect.id, { notes: 'Temporary jumper fitted' });

  await openReview(services, { ...RECORDS, defects: [editRow(defect, 'notes', 'Spare delayed')] });

  expect(screen.getByText('Your text stays in the defect’s updates.')).toBeOnTheScreen();
});

describe('a defect that the other device deleted', () => {
  const FIELDS = { craft: [craft], deletedIds: [{ id: defect.id, tableName: 'defects' }] };

  it('is deleted on "Delete here too"', async () => {
    await openReview(services, FIELDS);

    await pressControls('Delete here too: Defect, LB1 · Hook seized');
    await applyMerge();

    expect(await listRows(services, 'defects')).toEqual([]);
  });

  it('is not listed again after Done', async () => {
    await openReview(services, FIELDS);
    await pressControls('Done');

    await pickArchive(services, FIELDS);

    expect(screen.queryByText('Deleted on the other phone')).toBeNull();
  });
});

describe('a file that spells the vessel differently', () => {
  beforeEach(() => openReview(services, { craft: [buildCraft({ vesselName: 'M/V Aurora' })] }));

  it('blocks the merge until the user has answered', () => {
    expect(screen.getByRole('button', { name: 'Apply merge' })).toBeDisabled();
  });

  it.each([
    ['Same ship as MV Aurora', 1],
    ['Another ship', 2],
  ])('applies the answer "%s"', async (answer, expectedCraftCount) => {
    await pressControls(answer);
    await applyMerge();

    expect(await listRows(services, 'craft')).toHaveLength(expectedCraftCount);
  });
});

it.each([
  ['Keep two boats', 2],
  ['Join into one', 1],
])('applies the answer "%s" for two craft with one name', async (answer, expectedCraftCount) => {
  const otherCraft = buildCraft({ name: 'LB3' });
  await editRecord(services, 'craft', craft.id, { name: 'LB3' });
  await openReview(services, { craft: [craft, otherCraft] });

  await pressControls(answer);
  await applyMerge();

  expect(await listRows(services, 'craft')).toHaveLength(expectedCraftCount);
});

it('asks about the old records of a craft that was deleted and added again', async () => {
  await removeRecord(services, 'craft', craft.id);
  await addRecord(services, 'craft', craft);

  await openReview(services, RECORDS);

  expect(screen.getByText('You deleted LB1 and added a new one')).toBeOnTheScreen();
});

it('can bring back a craft that an earlier merge left out', async () => {
  await removeRecord(services, 'craft', craft.id);
  await openReview(services, RECORDS);
  await pressControls('Leave out', 'Done');
  await pickArchive(services, RECORDS);

  await pressControls('Left out of earlier merges', 'Bring back LB1');
  await applyMerge();

  expect(await listRows(services, 'defects')).toEqual([defect]);
});

it('corrects future stamps when the user confirms the date', async () => {
  const defects = [editRow(defect, 'title', 'Hook stiff', '2037-03-10T12:00:00.000Z')];
  await openReview(services, { ...RECORDS, defects });

  await pressControls('Yes, the date is right');
  await applyMerge();

  expect(await listRows(services, 'defects')).toMatchObject([{ updatedAt: NOW }]);
});

it.each([
  ['adds a vessel that sorts earlier', [buildCraft({ name: 'LB9', vesselName: 'MV Alba' })]],
  [
    'also renames the shown vessel',
    [buildCraft({ name: 'LB9', vesselName: 'MV Alba' }), editRow(craft, 'vesselName', 'MV Vega')],
  ],
])('keeps Home on its craft when the file %s', async (_description, incomingCraft) => {
  await openReview(services, { craft: incomingCraft });
  await applyMerge();

  await relaunchApp(services);

  expect(screen.getByText('LB1')).toBeOnTheScreen();
});
