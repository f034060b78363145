import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { logger } from './logger';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const PICKED_DATE = new Date('2027-03-08T12:00:00Z');
const props = { mode: 'date', value: '2027-03-10', onConfirm: jest.fn(), onCancel: jest.fn() };
let dialogOptions;

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDateTimePicker {...props} />);
  [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;
});

it('confirms the picked day', () => {
  dialogOptions.onValueChange({}, PICKED_DATE);

  expect(props.onConfirm).toHaveBeenCalledWith('2027-03-08');
});

it('cancels when the dialog is dismissed', () => {
  dialogOptions.onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('cancels when the dialog cannot open', () => {
  jest.spyOn(logger, 'logError').mockImplementationOnce(() => {});

  dialogOptions.onError(new Error('E_NO_ACTIVITY'));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when a handler changes', () => {
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('calls the latest handler', () => {
  const onConfirm = jest.fn();
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);

  dialogOptions.onValueChange({}, PICKED_DATE);

  expect(onConfirm.mock.calls).toEqual([['2027-03-08']]);
});

it('closes the dialog on unmount', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
