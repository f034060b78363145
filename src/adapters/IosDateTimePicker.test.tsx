import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { pressControls } from '../../test/renderApp';
import { ThemeProvider } from '../theme/ThemeProvider';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

const props = { mode: 'date', value: '2027-03-10', onConfirm: jest.fn(), onCancel: jest.fn() };

function getWheel() {
  return screen.UNSAFE_getByType(NativeDateTimePicker);
}

function selectDate(date) {
  fireEvent(getWheel(), 'valueChange', {}, new Date(`${date}T12:00:00Z`));
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<IosDateTimePicker title="Reported" {...props} />, { wrapper: ThemeProvider });
});

it('confirms the initial day, for which the wheel sends no event', async () => {
  await pressControls('Done');

  expect(props.onConfirm).toHaveBeenCalledWith('2027-03-10');
});

it('confirms the selected day', async () => {
  selectDate('2027-03-08');

  await pressControls('Done');

  expect(props.onConfirm).toHaveBeenCalledWith('2027-03-08');
});

it('discards the selected day on cancel', async () => {
  selectDate('2027-03-08');

  await pressControls('Cancel');

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

it.each([
  [272, 0.85],
  [404, 1],
])('in a width of %d, scales the wheel by %d', (width, scale) => {
  fireEvent(getWheel(), 'layout', { nativeEvent: { layout: { width } } });

  expect(getWheel()).toHaveStyle({ transform: [{ scale }] });
});
