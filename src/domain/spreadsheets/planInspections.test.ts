import { buildCraft, buildInspectionRecord } from '../../../test/builders';
import { planLines } from '../../../test/spreadsheets/imports';

const craft = buildCraft({ name: 'LB1', vesselName: '' });
const record = buildInspectionRecord({ craftId: craft.id, inspectedAt: '2027-03-01' });

async function planInspections(line) {
  const stored = { craft: [craft], inspectionRecords: [record] };
  return (await planLines(['Boat|Date|Type|Inspector', line], stored)).records.inspectionRecords;
}

it('updates the record of the same craft, date and kind', async () => {
  expect(await planInspections('LB1|2027-03-01|Weekly|A. Berg')).toMatchObject([
    { id: record.id, inspectorName: 'A. Berg' },
  ]);
});

it('creates a record for other kinds on the same date', async () => {
  expect((await planInspections('LB1|2027-03-01|5-yearly + launch'))[1].inspectionKinds).toEqual([
    'LAUNCH',
    'FIVE_YEARLY',
  ]);
});
