import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../types/platform';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  selection: 'selection',
} as const;

export const haptics: Haptics = {
  triggerFeedback: kind => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
};
