import { buildCraft, buildInspectionRecord, buildInspectionSchedule } from '../../../test/builders';
import {
  getLastInspectionDate,
  getRoutineInspection,
  listScheduledInspections,
} from './dueInspections';

describe('routine inspection', () => {
  it.each([
    ['2027-03-09', 'UPCOMING'],
    ['2027-03-10', 'DUE_TODAY'],
    ['2027-03-11', 'OVERDUE'],
  ])('due on 10 March, on %s it is %s', (today, expectedState) => {
    const data = {
      craft: buildCraft(),
      outcomes: [buildInspectionRecord({ inspectedAt: '2027-03-03' })],
    };

    expect(getRoutineInspection(data, { today, timeZone: 'UTC' }).state).toBe(expectedState);
  });

  it.each([
    ['Pacific/Pago_Pago', '2027-03-31'],
    ['Europe/Oslo', '2027-04-01'],
    ['Pacific/Kiritimati', '2027-04-02'],
  ])('without a record, runs from the local creation date in %s', (timeZone, expectedDate) => {
    const data = { craft: buildCraft({ createdAt: '2027-03-25T10:30:00.000Z' }), outcomes: [] };

    expect(getRoutineInspection(data, { today: '2027-03-26', timeZone }).dueAt).toBe(expectedDate);
  });
});

describe('a wrong clock', () => {
  const localDay = { today: '2027-03-10', timeZone: 'UTC' };

  it.each([
    ['2027-03-11', '2027-03-18'],
    ['2027-03-12', '2027-03-08'],
    ['2037-03-10', '2027-03-08'],
  ])('on 10 March, a second record dated %s gives the due date %s', (inspectedAt, expectedDate) => {
    const outcomes = [
      buildInspectionRecord({ inspectedAt: '2027-03-01' }),
      buildInspectionRecord({ inspectedAt }),
    ];

    expect(getRoutineInspection({ craft: buildCraft(), outcomes }, localDay).dueAt).toBe(
      expectedDate,
    );
  });

  it('makes a craft with a future createdAt due today', () => {
    const craft = buildCraft({ createdAt: '2037-03-10T08:00:00.000Z' });

    expect(getRoutineInspection({ craft, outcomes: [] }, localDay).state).toBe('DUE_TODAY');
  });
});

it.each([{ isSkipped: true }, { isVoided: true }, { inspectionKinds: ['LAUNCH'] }])(
  'ignores a record with %j for the last routine date',
  fields => {
    expect(getLastInspectionDate([buildInspectionRecord(fields)], 'ROUTINE')).toBeNull();
  },
);

describe('schedules', () => {
  function listInspections(scheduleFields, outcomes) {
    return listScheduledInspections(
      { craft: buildCraft(), schedules: [buildInspectionSchedule(scheduleFields)], outcomes },
      '2027-02-01',
    );
  }

  it('adds calendar months to the latest record of its kind', () => {
    const record = buildInspectionRecord({
      inspectedAt: '2027-01-31',
      inspectionKinds: ['ROUTINE', 'MONTHLY'],
    });

    expect(listInspections({ kind: 'MONTHLY', intervalMonths: 1 }, [record])).toMatchObject([
      { dueAt: '2027-02-28' },
    ]);
  });

  it('has no due date without a record', () => {
    expect(listInspections({ kind: 'ANNUAL' }, [])).toEqual([
      { kind: 'ANNUAL', state: 'NO_RECORD' },
    ]);
  });

  it('ignores a record dated after tomorrow', () => {
    const record = buildInspectionRecord({
      inspectedAt: '2037-01-31',
      inspectionKinds: ['ANNUAL'],
    });

    expect(listInspections({ kind: 'ANNUAL' }, [record])).toMatchObject([{ state: 'NO_RECORD' }]);
  });

  it('leaves out a disabled schedule', () => {
    expect(listInspections({ isEnabled: false }, [])).toEqual([]);
  });
});
