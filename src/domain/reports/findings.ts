import type { CalendarDate, Craft } from '../../types/entities';
import { listInspections } from '../craft/craftOverview';
import { getDueStatus } from '../defects/dueStatus';
import type { GearCell } from '../gear/gearMatrix';
import type { DatedInspection } from '../inspections/dueInspections';
import type { CraftSection, ReportDefect, ReportModel } from './reportModel';

/** The worst first. */
const FINDING_KINDS = ['CRITICAL', 'LATE', 'OVERDUE', 'EXPIRED', 'SHORT', 'DUE'] as const;

export type FindingKind = (typeof FINDING_KINDS)[number];

/** Something that needs action. `date` orders the findings of one kind, the earliest first. */
export type Finding = { craft: Craft; date: CalendarDate } & (
  | { kind: 'CRITICAL' | 'LATE'; reportDefect: ReportDefect }
  | { kind: 'OVERDUE'; inspection: DatedInspection }
  | { kind: 'EXPIRED' | 'SHORT' | 'DUE'; cell: GearCell }
);

function listDefectFindings(
  reportDefect: ReportDefect,
  craft: Craft,
  today: CalendarDate,
): Finding[] {
  const { defect } = reportDefect;
  if (defect.isCritical) {
    return [{ kind: 'CRITICAL', craft, date: defect.reportedAt, reportDefect }];
  }
  const dueStatus = getDueStatus(defect, today);
  return dueStatus?.kind === 'OVERDUE'
    ? [{ kind: 'LATE', craft, date: dueStatus.dueAt, reportDefect }]
    : [];
}

/** An entry that is short as well as expired or due has two findings. */
function listGearFindings(cell: GearCell, craft: Craft, today: CalendarDate): Finding[] {
  const { level, expiresAt, shortQty } = cell.status;
  const findings: Finding[] = [];
  if (level === 'EXPIRED' || level === 'DUE') {
    findings.push({ kind: level, craft, date: expiresAt ?? today, cell });
  }
  if (shortQty > 0) {
    findings.push({ kind: 'SHORT', craft, date: today, cell });
  }
  return findings;
}

function listCraftFindings(section: CraftSection, today: CalendarDate): Finding[] {
  const { craft } = section.overview;
  return [
    ...(section.activeDefects ?? []).flatMap(defect => listDefectFindings(defect, craft, today)),
    ...listInspections(section.overview).flatMap((inspection): Finding[] =>
      inspection.state === 'OVERDUE'
        ? [{ kind: 'OVERDUE', craft, date: inspection.dueAt, inspection }]
        : [],
    ),
    ...section.gearCells.flatMap(cell => listGearFindings(cell, craft, today)),
  ];
}

/** Returns the worst finding first. */
export function listFindings({ sections, localDay }: ReportModel): Finding[] {
  return sections
    .flatMap(section => listCraftFindings(section, localDay.today))
    .sort(
      (first, second) =>
        FINDING_KINDS.indexOf(first.kind) - FINDING_KINDS.indexOf(second.kind) ||
        Date.parse(first.date) - Date.parse(second.date),
    );
}
