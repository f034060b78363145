import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['selection', 'selection'],
])('maps %s to %s', (kind, expectedType) => {
  haptics.triggerFeedback(kind);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType);
});
