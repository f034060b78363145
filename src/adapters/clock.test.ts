import { clock } from './clock';

const { DateTimeFormat } = Intl;

/** As on Android, a formatter reports any default zone but rejects an explicit one that it lacks. */
function setDeviceTimeZone(timeZone) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) =>
      options ? new DateTimeFormat(locale, options) : { resolvedOptions: () => ({ timeZone }) },
    );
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

it('keeps a zone that is a fixed offset', () => {
  setDeviceTimeZone('GMT+08:00');

  expect(clock.getTimeZone()).toBe('GMT+08:00');
});

it('uses the UTC offset for a zone that the formatter rejects', () => {
  setDeviceTimeZone('Unknown/Zone');
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(210);

  expect(clock.getTimeZone()).toBe('GMT-03:30');
});
