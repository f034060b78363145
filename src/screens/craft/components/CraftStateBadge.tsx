import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import type { IconName } from '../../../components/content/Icon';
import type { CraftState } from '../../../domain/craft/craftStates';
import { t } from '../../../i18n/i18n';
import { getKindLabel } from '../../../i18n/inspectionText';
import type { StatusTone } from '../../../theme/colors';
import type { Craft } from '../../../types/entities';

const APPEARANCES: Record<CraftState['kind'], { tone: StatusTone; icon?: IconName }> = {
  CRITICAL: { tone: 'danger', icon: 'alert' },
  OVERDUE: { tone: 'danger' },
  LATE_DEFECT: { tone: 'danger' },
  EXPIRED: { tone: 'danger' },
  DUE_SOON: { tone: 'warning' },
  EXPIRING: { tone: 'warning' },
  SHORT: { tone: 'neutral', icon: 'arrow-down-bold' },
  SETUP_INCOMPLETE: { tone: 'neutral' },
  ON_TIME: { tone: 'success' },
};

interface CraftStateBadgeProps {
  state: CraftState;
  craft: Craft;
  /** The banner has no "Next inspection" label, so its wording names the routine inspection. */
  wording?: 'routineStates' | 'bannerStates';
}

function describeState({ state, craft, wording = 'routineStates' }: CraftStateBadgeProps): string {
  if ('count' in state) {
    return t(`home.states.${state.kind}`, { count: state.count });
  }
  if (state.kind === 'SETUP_INCOMPLETE') {
    return t('home.states.SETUP_INCOMPLETE');
  }
  const { kind, state: dueState, daysUntilDue } = state.inspection;
  const count = Math.abs(daysUntilDue);
  return kind === 'ROUTINE'
    ? t(`home.${wording}.${dueState}`, { count })
    : t(`home.scheduleStates.${dueState}`, { count, kind: getKindLabel(kind, [craft]) });
}

export function CraftStateBadge(props: CraftStateBadgeProps): ReactNode {
  return <Badge {...APPEARANCES[props.state.kind]} label={describeState(props)} />;
}
