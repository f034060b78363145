import { buildDefect } from '../../../test/builders';
import { listIds } from '../../utils/collections';
import { matchRows } from '../merge/matchRows';
import { editNotes, listReplacedNotesUpdates } from './defectNotes';

const defect = editNotes(buildDefect({ notes: '' }), 'No start', '2027-03-10T08:00:00.000Z');
const earlierEdit = editNotes(defect, 'Temporary jumper fitted', '2027-03-11T08:00:00.000Z');
const laterEdit = editNotes(defect, 'Spare delayed', '2027-03-12T08:00:00.000Z');

function listUpdates(localRow, incomingRow, existingIds = []) {
  const matches = matchRows('defects', [localRow], [incomingRow]);
  return listReplacedNotesUpdates(matches, new Set(existingIds));
}

it('keeps the earlier of two concurrent texts as an update of its day', () => {
  expect(listUpdates(earlierEdit, laterEdit)).toMatchObject([
    { kind: 'REPLACED_NOTES', text: 'Temporary jumper fitted', writtenAt: '2027-03-11' },
  ]);
});

it('builds the same update on both devices', () => {
  expect(listUpdates(earlierEdit, laterEdit)).toEqual(listUpdates(laterEdit, earlierEdit));
});

it('does not repeat an existing update', () => {
  const existingIds = listIds(listUpdates(earlierEdit, laterEdit));

  expect(listUpdates(earlierEdit, laterEdit, existingIds)).toEqual([]);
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
