import { buildInspectionRecord } from '../../../test/builders';
import { joinSameDayRecords } from './sameDayRecords';

function joinRecords(...fieldsList) {
  return joinSameDayRecords(
    fieldsList.map(fields =>
      buildInspectionRecord({ craftId: 'lb1', inspectedAt: '2027-03-01', ...fields }),
    ),
  );
}

it('joins the records of one craft, kind and day', () => {
  const entries = joinRecords(
    { inspectorName: 'Third Officer', notes: 'Greased', engineRunMinutes: 3 },
    { inspectorName: 'Bosun', notes: 'Greased', engineRunMinutes: 5 },
  );

  expect(entries).toMatchObject([
    { inspectorName: 'Third Officer, Bosun', notes: 'Greased', engineRunMinutes: 5 },
  ]);
});

it.each([{ craftId: 'lb2' }, { inspectedAt: '2027-03-02' }, { inspectionKinds: ['LAUNCH'] }])(
  'keeps a record with %j separate',
  fields => {
    expect(joinRecords({}, fields)).toHaveLength(2);
  },
);

it('joins two kinds through a record that has both', () => {
  const entries = joinRecords(
    { inspectionKinds: ['MONTHLY'] },
    { inspectionKinds: ['ROUTINE'] },
    { inspectionKinds: ['ROUTINE', 'MONTHLY'] },
  );

  expect(entries).toMatchObject([{ inspectionKinds: ['ROUTINE', 'MONTHLY'] }]);
});

it('keeps a fault that only one record has', () => {
  const check = { checkItemId: 'hooks', name: 'Hooks' };

  const [entry] = joinRecords(
    { checkResults: [{ ...check, result: 'OK' }] },
    { checkResults: [{ ...check, result: 'FAULT' }] },
  );

  expect(entry.checkResults).toEqual([{ ...check, result: 'FAULT' }]);
});

it('does not report a kind as done that only a skipped record has', () => {
  const entries = joinRecords({ isSkipped: true, inspectionKinds: ['ROUTINE', 'MONTHLY'] }, {});

  expect(entries).toMatchObject([{ isSkipped: false, inspectionKinds: ['ROUTINE'] }]);
});
