import { buildDefect } from '../../../test/builders';
import { matchRows } from '../merge/matchRows';
import { editNotes, listReplacedNotesUpdates } from './defectNotes';

const defect = editNotes(buildDefect({ notes: '' }), 'No start', '2027-03-10T08:00:00.000Z');
const earlierEdit = editNotes(defect, 'Temporary jumper fitted', '2027-03-11T08:00:00.000Z');
const laterEdit = editNotes(defect, 'Spare delayed', '2027-03-12T08:00:00.000Z');

function listUpdates(localRow, incomingRow) {
  const matches = matchRows('defects', [localRow], [incomingRow]);
  return listReplacedNotesUpdates(matches);
}

it('keeps the earlier of two concurrent texts as an update of its day', () => {
  expect(listUpdates(earlierEdit, laterEdit)).toMatchObject([
    { kind: 'REPLACED_NOTES', text: 'Temporary jumper fitted', writtenAt: '2027-03-11' },
  ]);
});

it('builds the same update on both devices', () => {
  expect(listUpdates(earlierEdit, laterEdit)).toEqual(listUpdates(laterEdit, earlierEdit));
});

it('adds no update for a text that the later one contains', () => {
  const longerEdit = editNotes(
    defect,
    'Temporary jumper fitted, tested',
    '2027-03-12T08:00:00.000Z',
  );

  expect(listUpdates(earlierEdit, longerEdit)).toEqual([]);
});

it('gives two edits different stamps when both clocks are behind the previous stamp', () => {
  const now = '2027-03-09T08:00:00.000Z';

  expect(editNotes(defect, 'Greased', now).fieldUpdatedAt.notes).not.toBe(
    editNotes(defect, 'Renewed', now).fieldUpdatedAt.notes,
  );
});

describe('notes without notesAncestorStamps', () => {
  const createdAt = '2027-03-10T08:00:00.000Z';
  const buildVersion = (notes, stamp) => ({
    ...defect,
    createdAt,
    notes,
    notesAncestorStamps: [],
    fieldUpdatedAt: { notes: stamp },
  });
  const initialVersion = buildVersion('No start', createdAt);
  const earlierVersion = buildVersion('Temporary jumper fitted', '2027-03-11T08:00:00.000Z');
  const laterVersion = buildVersion('Spare delayed', '2027-03-12T08:00:00.000Z');

  it('adds no update for the text that the defect was created with', () => {
    expect(listUpdates(initialVersion, laterVersion)).toEqual([]);
  });

  it('keeps the earlier of two edited texts', () => {
    expect(listUpdates(earlierVersion, laterVersion)).toMatchObject([
      { text: 'Temporary jumper fitted' },
    ]);
  });

  it('keeps the losing text when both have the stamp createdAt', () => {
    expect(listUpdates(initialVersion, buildVersion('Starter jammed', createdAt))).toMatchObject([
      { text: 'No start' },
    ]);
  });
});
