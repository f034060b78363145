import { AppError } from '../domain/errors';
import { logger } from './logger';

const USER_TEXT = 'No such file: Nordic Star.pdf';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it.each([
  ['TypeError', new TypeError(USER_TEXT)],
  ['REPORT_FAILED', new AppError('REPORT_FAILED', 'Failed', { cause: new Error(USER_TEXT) })],
  ['string', USER_TEXT],
  ['object', { message: USER_TEXT }],
])('logs only the operation and "%s" in a release build', (expectedText, error) => {
  jest.replaceProperty(global, '__DEV__', false);

  logger.logError('shareReport', error);

  expect(console.error.mock.calls).toEqual([['shareReport', expectedText]]);
});

it('logs the whole error in a debug build', () => {
  const error = new Error(USER_TEXT);

  logger.logError('shareReport', error);

  expect(console.error).toHaveBeenCalledWith('shareReport', error);
});
