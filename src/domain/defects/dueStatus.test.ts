import { getDueStatus } from './dueStatus';

const today = '2027-03-10';

it.each([
  ['2027-03-09', 'OVERDUE'],
  ['2027-03-10', 'DUE'],
  ['2027-03-17', 'DUE'],
  ['2027-03-18', 'LATER'],
])('gives the date %s the status %s', (dueAt, expectedKind) => {
  expect(getDueStatus({ dueAt, completedAt: null }, today)).toMatchObject({ kind: expectedKind });
});

it('gives a completed defect no status', () => {
  const defect = { dueAt: '2027-03-01', completedAt: '2027-03-05T08:00:00.000Z' };

  expect(getDueStatus(defect, today)).toBeNull();
});
