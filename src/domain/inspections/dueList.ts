import type { Craft, InspectionKind } from '../../types/entities';
import { listInspections, type CraftOverview } from '../craft/craftOverview';
import { isDueOrOverdue, type DueInspection } from './dueInspections';

const DUE_GROUPS = ['OVERDUE', 'NEXT_WEEK', 'LATER', 'NO_RECORD'] as const;
const WEEK_DAY_COUNT = 7;

type DueGroup = (typeof DUE_GROUPS)[number];

export interface DueRow {
  craft: Craft;
  inspection: DueInspection;
}

function getDueGroup(inspection: DueInspection): DueGroup {
  if (inspection.state === 'NO_RECORD' || inspection.state === 'OVERDUE') {
    return inspection.state;
  }
  return inspection.daysUntilDue <= WEEK_DAY_COUNT ? 'NEXT_WEEK' : 'LATER';
}

function getDaysUntilDue({ inspection }: DueRow): number {
  return inspection.state === 'NO_RECORD' ? 0 : inspection.daysUntilDue;
}

/** Returns the groups that have rows, most urgent first, each in order of due date. */
export function buildDueList(
  overviews: readonly CraftOverview[],
): { group: DueGroup; rows: DueRow[] }[] {
  const rows = overviews
    .flatMap(overview =>
      listInspections(overview).map(inspection => ({ craft: overview.craft, inspection })),
    )
    .sort((first, second) => getDaysUntilDue(first) - getDaysUntilDue(second));
  return DUE_GROUPS.map(group => ({
    group,
    rows: rows.filter(({ inspection }) => getDueGroup(inspection) === group),
  })).filter(section => section.rows.length > 0);
}

/** Returns the ids of the craft on which one of `kinds` is due today or overdue. */
export function listDueCraftIds(
  overviews: readonly CraftOverview[],
  kinds: readonly InspectionKind[],
): string[] {
  return overviews
    .filter(overview =>
      listInspections(overview).some(
        inspection => kinds.includes(inspection.kind) && isDueOrOverdue(inspection),
      ),
    )
    .map(({ craft }) => craft.id);
}
