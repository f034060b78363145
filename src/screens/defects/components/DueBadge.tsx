import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import { getDueStatus } from '../../../domain/defects/dueStatus';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { describeDueStatus } from '../../../i18n/defectText';
import type { Defect } from '../../../types/entities';

const DUE_APPEARANCES = {
  OVERDUE: { tone: 'danger' },
  DUE: { tone: 'warning' },
  LATER: { tone: 'neutral', icon: 'calendar-outline' },
} as const;

/** Renders nothing for a defect without a "Fix by" status. */
export function DueBadge({ defect }: { defect: Pick<Defect, 'dueAt' | 'completedAt'> }): ReactNode {
  const status = getDueStatus(defect, useLocalDay().today);
  return status && <Badge {...DUE_APPEARANCES[status.kind]} label={describeDueStatus(status)} />;
}
