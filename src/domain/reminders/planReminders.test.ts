import { addDays } from '../time/dates';
import { planReminders } from './planReminders';

const OPTIONS = {
  reminderHour: 8,
  reminderMinute: 0,
  deliveredDates: new Map(),
  now: '2027-03-10T12:00:00.000Z',
  timeZone: 'UTC',
};

function buildGearTarget(dueAt) {
  return { kind: 'GEAR_EXPIRY', targetKey: 'entry', noticeDayCount: 30, dueAt };
}

function listDates(dueAt, options) {
  return planReminders([buildGearTarget(dueAt)], { ...OPTIONS, ...options }).days.map(
    day => day.date,
  );
}

it('reminds of gear on the warning day and on the expiry day', () => {
  expect(listDates('2027-05-01').slice(0, 2)).toEqual(['2027-04-01', '2027-05-01']);
});

function buildDelivery(date) {
  return { deliveredDates: new Map([['entry', date]]) };
}

it('repeats every 7 days from a past date, for the next four such days', () => {
  expect(listDates('2027-01-01', buildDelivery('2027-03-05'))).toEqual([
    '2027-03-12',
    '2027-03-19',
    '2027-03-26',
    '2027-04-02',
  ]);
});

it.each([
  ['2027-03-10T07:59:00.000Z', '2027-02-08', '2027-03-10'],
  ['2027-03-10T08:00:00.000Z', '2027-03-10', '2027-03-17'],
  ['2027-03-10T08:00:00.000Z', '2027-02-08', '2027-03-11'],
  ['2027-03-10T07:00:00.000Z', '2027-03-10', '2027-03-17'],
])(
  'at %s, after a delivery on %s, next reminds of a target due today on %s',
  (now, deliveredDate, expectedDate) => {
    expect(listDates('2027-03-10', { now, ...buildDelivery(deliveredDate) })[0]).toBe(expectedDate);
  },
);

it('makes up for a warning date that has passed, once', () => {
  expect(listDates('2027-03-20').slice(0, 2)).toEqual(['2027-03-11', '2027-03-20']);
});

it('does not repeat a warning that was delivered', () => {
  expect(listDates('2027-03-20', buildDelivery('2027-03-10'))[0]).toBe('2027-03-20');
});

it('puts reminders of one day in one notification', () => {
  const targets = [buildGearTarget('2027-03-11'), buildGearTarget('2027-04-10')];

  const { days } = planReminders(targets, OPTIONS);

  expect(days[0].targets).toEqual(targets);
});

it('has no overflow notification while all days fit', () => {
  expect(planReminders([buildGearTarget('2027-05-01')], OPTIONS).overflowAt).toBeNull();
});

it('omits no warning or expiry up to the last planned day', () => {
  const targets = Array.from({ length: 26 * 35 }, (_, index) =>
    buildGearTarget(addDays('2027-03-11', index)),
  );

  const { days } = planReminders(targets, OPTIONS);

  expect(days).toMatchObject(
    targets.slice(0, 48).map((target, index) => ({
      date: target.dueAt,
      targets: expect.arrayContaining([target, targets[index + 30]]),
    })),
  );
});
