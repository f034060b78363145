import { clock } from './clock';

const { DateTimeFormat } = Intl;

function setDeviceTimeZone(timeZone) {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(new DateTimeFormat('en', { timeZone }));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('returns the current instant in UTC', () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 2, 10, 12) });

  expect(clock.getNow()).toBe('2027-03-10T12:00:00.000Z');
});

it('follows a time zone change while the app runs', () => {
  setDeviceTimeZone('Europe/Oslo');
  clock.getTimeZone();

  setDeviceTimeZone('Asia/Singapore');

  expect(clock.getTimeZone()).toBe('Asia/Singapore');
});
