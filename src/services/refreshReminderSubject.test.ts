import { buildCraft } from '../../test/builders';
import { createTestServices } from '../../test/testServices';
import { getVesselKey } from '../domain/craft/vessels';
import { refreshReminderSubject } from './refreshReminderSubject';

const craft = buildCraft({ vesselName: 'MV Vega' });
const vesselKey = getVesselKey(craft);

async function refreshSubject(subject) {
  return refreshReminderSubject(await createTestServices({ craft: [craft] }), subject);
}

it('keeps the subject of an existing vessel', async () => {
  const subject = { kind: 'DEFECT_DUE', vesselKey };

  expect(await refreshSubject(subject)).toEqual(subject);
});

it('follows a craft to its renamed vessel', async () => {
  const subject = await refreshSubject({ craftId: craft.id, vesselKey: 'old name' });

  expect(subject).toEqual({ craftId: craft.id, vesselKey });
});

it.each([
  ['a vessel that no longer exists', { kind: 'DEFECT_DUE', vesselKey: 'old name' }],
  ['a deleted craft', { craftId: 'deleted', vesselKey }],
])('returns an empty subject for %s', async (_description, subject) => {
  expect(await refreshSubject(subject)).toEqual({});
});
