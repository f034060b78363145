import type { IconName } from '../../components/content/Icon';
import type { StatusTone } from '../../theme/colors';
import type { CheckOutcome } from '../../types/entities';

export const OUTCOME_APPEARANCE: Record<CheckOutcome, { tone: StatusTone; icon: IconName }> = {
  OK: { tone: 'success', icon: 'check' },
  FAULT: { tone: 'danger', icon: 'alert-octagon' },
  NOT_APPLICABLE: { tone: 'neutral', icon: 'minus' },
};
