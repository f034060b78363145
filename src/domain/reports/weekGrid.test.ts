import { buildDefect, buildInspectionRecord } from '../../../test/builders';
import { getWeekResult, listWeeks } from './weekGrid';

const TODAY = '2027-03-10';
const WEEK = { startDate: '2027-03-04', endDate: TODAY };

function buildInspection(fields) {
  return {
    ...buildInspectionRecord({ inspectedAt: '2027-03-05' }),
    reportedDefects: [],
    ...fields,
  };
}

it('counts weeks back from the end of the period until they cover its start', () => {
  expect(listWeeks({ startDate: '2027-03-03', endDate: TODAY }, '2027-01-01')).toEqual([
    { startDate: '2027-02-25', endDate: '2027-03-03' },
    WEEK,
  ]);
});

it('limits a long period to 56 weeks', () => {
  expect(listWeeks({ startDate: null, endDate: TODAY }, '1990-01-01')).toHaveLength(56);
});

it.each([
  ['DONE', 'a plain record', [{}]],
  ['DONE', 'a record of tomorrow', [{ inspectedAt: '2027-03-11' }]],
  ['DONE', 'a record that follows a skipped one', [{ isSkipped: true }, {}]],
  ['FAULT', 'a failed check', [{ checkResults: [{ result: 'FAULT' }] }]],
  ['FAULT', 'a defect reported that day', [{ reportedDefects: [buildDefect()] }]],
  ['SKIPPED', 'a skipped record', [{ isSkipped: true }]],
  ['NO_RECORD', 'a record of the week before', [{ inspectedAt: '2027-03-03' }]],
  ['NO_RECORD', 'a record after tomorrow', [{ inspectedAt: '2027-03-12' }]],
  ['NO_RECORD', 'only a launch', [{ inspectionKinds: ['LAUNCH'] }]],
])('gives %s for %s', (expectedResult, _description, fieldsList) => {
  expect(getWeekResult(fieldsList.map(buildInspection), WEEK, TODAY)).toBe(expectedResult);
});
