import { partition, uniq } from 'es-toolkit';
import {
  INSPECTION_KINDS,
  type CheckOutcome,
  type CheckResult,
  type InspectionRecord,
} from '../../types/entities';
import { groupBy } from '../../utils/collections';
import type { InspectionLogEntry } from './dueInspections';

/**
 * One inspection, which several devices may have recorded. Its own fields combine the records that
 * were done, or all records if none was.
 */
export interface JoinedLogEntry extends InspectionLogEntry {
  /** Every record of the inspection, skipped ones included. */
  records: InspectionLogEntry[];
}

const OUTCOME_PRECEDENCE: Record<CheckOutcome, number> = { NOT_APPLICABLE: 0, OK: 1, FAULT: 2 };

type WithKinds = Pick<InspectionRecord, 'inspectionKinds'>;

export function hasCommonKind(first: WithKinds, second: WithKinds): boolean {
  return first.inspectionKinds.some(kind => second.inspectionKinds.includes(kind));
}

/** Puts records in one group when they share a kind, directly or through a third record. */
function groupByCommonKind(records: readonly InspectionLogEntry[]): InspectionLogEntry[][] {
  let groups: InspectionLogEntry[][] = [];
  for (const record of records) {
    const [matchingGroups, otherGroups] = partition(groups, group =>
      group.some(member => hasCommonKind(member, record)),
    );
    groups = [...otherGroups, [...matchingGroups.flat(), record]];
  }
  return groups;
}

/** Keeps one result for each check. A fault on any device stays a fault. */
function joinCheckResults(results: readonly CheckResult[]): CheckResult[] {
  return Array.from(groupBy(results, result => result.checkItemId).values(), duplicates =>
    duplicates.reduce((kept, other) =>
      OUTCOME_PRECEDENCE[other.result] > OUTCOME_PRECEDENCE[kept.result] ? other : kept,
    ),
  );
}

export function joinDistinctTexts(texts: readonly string[], separator: string): string {
  return uniq(texts.filter(Boolean)).join(separator);
}

function joinRecords(records: InspectionLogEntry[]): JoinedLogEntry {
  if (records.length === 1) {
    return { ...records[0], records };
  }
  const doneRecords = records.filter(record => !record.isSkipped);
  const sources = doneRecords.length > 0 ? doneRecords : records;
  const engineRuns = sources.flatMap(record => record.engineRunMinutes ?? []);
  return {
    ...sources[0],
    inspectionKinds: INSPECTION_KINDS.filter(kind =>
      sources.some(record => record.inspectionKinds.includes(kind)),
    ),
    inspectorName: joinDistinctTexts(
      sources.map(record => record.inspectorName),
      ', ',
    ),
    notes: joinDistinctTexts(
      sources.map(record => record.notes),
      '\n',
    ),
    checkResults: joinCheckResults(sources.flatMap(record => record.checkResults)),
    engineRunMinutes: engineRuns.length > 0 ? Math.max(...engineRuns) : null,
    records,
  };
}

/** Joins the records of one craft, day and kind. Days keep the order that they have in `records`. */
export function joinSameDayRecords(records: readonly InspectionLogEntry[]): JoinedLogEntry[] {
  const recordsByCraftDay = groupBy(records, record => `${record.craftId}/${record.inspectedAt}`);
  return Array.from(recordsByCraftDay.values()).flatMap(groupByCommonKind).map(joinRecords);
}
