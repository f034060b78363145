import type { IconName } from '../../components/content/Icon';
import type { GearLevel } from '../../domain/gear/gearStatus';
import type { StatusTone } from '../../theme/colors';

/** The tint and the icon of each level. OK has neither. */
export const GEAR_APPEARANCE: Record<GearLevel, { tone?: StatusTone; icon?: IconName }> = {
  EXPIRED: { tone: 'danger', icon: 'alert-octagon' },
  DUE: { tone: 'warning', icon: 'clock-outline' },
  SHORT: { tone: 'neutral', icon: 'arrow-down-bold' },
  NOT_COUNTED: { tone: 'neutral', icon: 'clipboard-outline' },
  NO_DATE: { tone: 'neutral', icon: 'help-circle-outline' },
  OK: {},
};
