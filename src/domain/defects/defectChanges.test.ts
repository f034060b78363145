import { applyDefectChanges, getDefectChanges } from './defectChanges';
import { getBlankDefectValues } from './defectForm';

function buildValues(notes) {
  return { ...getBlankDefectValues('2027-03-10'), notes };
}

function applyToNotes(storedNotes, changes) {
  return applyDefectChanges(buildValues(storedNotes), changes).notes;
}

const edit = getDefectChanges(buildValues('No start'), buildValues('Greased'));

it('replaces the notes that the edit started from', () => {
  expect(applyToNotes('No start', edit)).toBe('Greased');
});

it('keeps the changed notes when the edit cleared the earlier ones', () => {
  const changes = getDefectChanges(buildValues('No start'), buildValues(''));

  expect(applyToNotes('Spare delayed', changes)).toBe('Spare delayed');
});

describe('a draft of format 1, which lacks baseNotes', () => {
  const changes = { ...edit, baseNotes: undefined };

  it('keeps both texts', () => {
    expect(applyToNotes('Spare delayed', changes)).toBe('Greased\n\nSpare delayed');
  });

  it('does not repeat stored notes that it contains', () => {
    expect(applyToNotes('Grease', changes)).toBe('Greased');
  });
});
