import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/content/Badge';
import type { DatedInspection, DueInspection } from '../../../domain/inspections/dueInspections';
import { describeScheduleState } from '../../../i18n/inspectionText';
import type { StatusTone } from '../../../theme/colors';

const STATE_TONES: Record<DueInspection['state'], StatusTone> = {
  OVERDUE: 'danger',
  DUE_TODAY: 'warning',
  UPCOMING: 'success',
  NO_RECORD: 'neutral',
};

interface RoutineBadgeProps {
  inspection: DatedInspection;
  wording: 'routineStates' | 'bannerStates';
}

export function RoutineBadge({
  inspection: { state, daysUntilDue },
  wording,
}: RoutineBadgeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      tone={STATE_TONES[state]}
      label={t(`inspections.${wording}.${state}`, { count: Math.abs(daysUntilDue) })}
    />
  );
}

/** Names each schedule that is overdue, due today or without a record. */
export function ScheduleBadges({ inspections }: { inspections: DueInspection[] }): ReactNode {
  return inspections.map(
    ({ kind, state }) =>
      state !== 'UPCOMING' && (
        <Badge key={kind} tone={STATE_TONES[state]} label={describeScheduleState(kind, state)} />
      ),
  );
}
