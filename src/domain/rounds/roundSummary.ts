import { sumBy } from 'es-toolkit';
import { groupByCraftId } from '../../utils/collections';
import type { InspectionLogEntry } from '../inspections/dueInspections';
import { joinSameDayRecords } from '../inspections/sameDayRecords';
import type { Round, RoundDefect, RoundRecords } from './round';

export const FINDING_KINDS = ['NEW_FAULT', 'OPEN_FAULT', 'NOT_DONE', 'SKIPPED'] as const;

export interface Finding {
  kind: (typeof FINDING_KINDS)[number];
  craftId: string;
  /** A defect's title, the name of a failed check without a defect, or the reason. */
  text: string;
  defectId?: string;
  /** True for a new fault whose defect has been completed since. */
  isCompleted?: boolean;
}

export interface RoundSummary {
  inspectedCraftIds: string[];
  /** In the order of `FINDING_KINDS`, then of the boats. */
  findings: Finding[];
  /** The active defects of the inspected craft that `findings` does not name. */
  otherDefectCount: number;
}

interface BoatSummary {
  craftId: string;
  isInspected: boolean;
  findings: Finding[];
  otherDefectCount: number;
}

function isNewDefect(defect: RoundDefect, round: Round): boolean {
  return defect.reportedAt === round.inspectedAt || defect.createdAt >= round.startedAt;
}

/** Names the new defects, each failed check, and every critical defect. */
function listFaults(
  craftId: string,
  records: readonly InspectionLogEntry[],
  craftDefects: readonly RoundDefect[],
  round: Round,
): Finding[] {
  const failedChecks = records
    .flatMap(record => record.checkResults)
    .filter(({ result }) => result === 'FAULT');
  const defects = craftDefects.filter(
    defect =>
      isNewDefect(defect, round) ||
      (defect.status === 'ACTIVE' &&
        (defect.isCritical ||
          failedChecks.some(check => check.checkItemId === defect.checkItemId))),
  );
  const checksWithoutDefect = failedChecks.filter(
    check => !defects.some(defect => defect.checkItemId === check.checkItemId),
  );
  return [
    ...defects.map((defect): Finding => ({
      kind: isNewDefect(defect, round) ? 'NEW_FAULT' : 'OPEN_FAULT',
      craftId,
      text: defect.title,
      defectId: defect.id,
      isCompleted: defect.status === 'COMPLETED',
    })),
    ...checksWithoutDefect.map(({ name }): Finding => ({ kind: 'NEW_FAULT', craftId, text: name })),
  ];
}

function summarizeBoat(
  craftId: string,
  records: readonly InspectionLogEntry[],
  craftDefects: readonly RoundDefect[],
  round: Round,
): BoatSummary {
  const doneRecords = records.filter(record => !record.isSkipped);
  const faults = listFaults(craftId, doneRecords, craftDefects, round);
  if (doneRecords.length === 0) {
    const reason: Finding =
      records.length > 0
        ? { kind: 'NOT_DONE', craftId, text: records[0].notes }
        : { kind: 'SKIPPED', craftId, text: '' };
    return { craftId, isInspected: false, findings: [...faults, reason], otherDefectCount: 0 };
  }
  const otherDefects = craftDefects.filter(
    defect => defect.status === 'ACTIVE' && !faults.some(fault => fault.defectId === defect.id),
  );
  return { craftId, isInspected: true, findings: faults, otherDefectCount: otherDefects.length };
}

/** Reads the stored records and not the answers, so the summary agrees with the log. */
export function summarizeRound(
  round: Round,
  { defects, sameDayRecords }: RoundRecords,
): RoundSummary {
  const recordsByCraftId = groupByCraftId(joinSameDayRecords(sameDayRecords));
  const defectsByCraftId = groupByCraftId(defects);
  const boats = round.boats.map(({ craftId, isSaved }) =>
    summarizeBoat(
      craftId,
      isSaved ? (recordsByCraftId.get(craftId) ?? []) : [],
      defectsByCraftId.get(craftId) ?? [],
      round,
    ),
  );
  const findings = boats.flatMap(boat => boat.findings);
  return {
    inspectedCraftIds: boats.filter(boat => boat.isInspected).map(boat => boat.craftId),
    findings: FINDING_KINDS.flatMap(kind => findings.filter(finding => finding.kind === kind)),
    otherDefectCount: sumBy(boats, boat => boat.otherDefectCount),
  };
}
