import type { DatedInspection } from '../inspections/dueInspections';
import { listInspections, type CraftOverview } from './craftOverview';

const YEAR_MONTH_COUNT = 12;
const LONG_NOTICE_DAY_COUNT = 30;
const SHORT_NOTICE_DAY_COUNT = 7;

type CountedKind = 'CRITICAL' | 'LATE_DEFECT' | 'EXPIRED' | 'EXPIRING' | 'SHORT';

/** One thing to say about a craft. */
export type CraftState =
  | { kind: CountedKind; count: number }
  | { kind: 'OVERDUE' | 'DUE_SOON' | 'ON_TIME'; inspection: DatedInspection }
  | { kind: 'SETUP_INCOMPLETE' };

/** How many days ahead an inspection is announced. The routine one needs no preparation. */
export function getNoticeDayCount({ kind, interval }: DatedInspection): number {
  if (kind === 'ROUTINE') {
    return 0;
  }
  return interval >= YEAR_MONTH_COUNT ? LONG_NOTICE_DAY_COUNT : SHORT_NOTICE_DAY_COUNT;
}

/** Returns the inspections that have a due date, the earliest first. The routine one always has. */
export function listDatedInspections(overview: CraftOverview): DatedInspection[] {
  return listInspections(overview)
    .filter(inspection => inspection.state !== 'NO_RECORD')
    .sort((first, second) => first.daysUntilDue - second.daysUntilDue);
}

function listCountedState(kind: CountedKind, count: number): CraftState[] {
  return count > 0 ? [{ kind, count }] : [];
}

/** Returns at least one state, the worst first. ON_TIME appears only when there is no other. */
export function listCraftStates(overview: CraftOverview): CraftState[] {
  const { gearCounts, scheduledInspections } = overview;
  const inspections = listDatedInspections(overview);
  const isSetupIncomplete =
    gearCounts.notCountedCount + gearCounts.dateMissingCount > 0 ||
    scheduledInspections.some(({ state }) => state === 'NO_RECORD');
  const states: CraftState[] = [
    ...listCountedState('CRITICAL', overview.criticalDefectCount),
    ...inspections
      .filter(({ state }) => state === 'OVERDUE')
      .map(inspection => ({ kind: 'OVERDUE' as const, inspection })),
    ...listCountedState('LATE_DEFECT', overview.lateDefectCount),
    ...listCountedState('EXPIRED', gearCounts.expiredCount),
    ...inspections
      .filter(
        inspection =>
          inspection.state !== 'OVERDUE' &&
          inspection.daysUntilDue <= getNoticeDayCount(inspection),
      )
      .map(inspection => ({ kind: 'DUE_SOON' as const, inspection })),
    ...listCountedState('EXPIRING', gearCounts.dueCount),
    ...listCountedState('SHORT', gearCounts.shortCount),
    ...(isSetupIncomplete ? [{ kind: 'SETUP_INCOMPLETE' as const }] : []),
  ];
  return states.length > 0 ? states : [{ kind: 'ON_TIME', inspection: inspections[0] }];
}
