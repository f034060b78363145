import { isEqual } from 'es-toolkit';
import {
  SCHEDULE_KINDS,
  type CalendarDate,
  type Craft,
  type CraftType,
  type InspectionKind,
  type InspectionRecord,
  type InspectionSchedule,
  type ScheduleKind,
} from '../../types/entities';
import { addDays, addMonths, countDaysBetween } from '../time/dates';
import { toLocalDate, type LocalDay } from '../time/localTime';

export const DEFAULT_INTERVAL_MONTHS: Record<CraftType, Record<ScheduleKind, number>> = {
  LIFEBOAT: { MONTHLY: 1, LAUNCH: 3, ANNUAL: 12, FIVE_YEARLY: 60 },
  FRC: { MONTHLY: 1, LAUNCH: 1, ANNUAL: 12, FIVE_YEARLY: 60 },
};

/** The fields of an inspection record that decide due dates. */
export type InspectionOutcome = Pick<
  InspectionRecord,
  'craftId' | 'inspectedAt' | 'inspectionKinds' | 'isSkipped' | 'isVoided'
>;

/** One craft with its own schedules and inspection outcomes. */
export interface CraftInspectionData {
  craft: Craft;
  schedules: InspectionSchedule[];
  outcomes: InspectionOutcome[];
}

export interface DatedInspection {
  kind: InspectionKind;
  state: 'OVERDUE' | 'DUE_TODAY' | 'UPCOMING';
  /** In days for the routine inspection, and in months for the other kinds. */
  interval: number;
  /** Null only for the routine inspection of a craft that has no record. */
  lastInspectedAt: CalendarDate | null;
  dueAt: CalendarDate;
  /** Negative when overdue. */
  daysUntilDue: number;
}

export type DueInspection = DatedInspection | { kind: ScheduleKind; state: 'NO_RECORD' };

/** A device on the other side of the date line is one day ahead, so tomorrow is a valid date. */
export function getLatestValidDate(today: CalendarDate): CalendarDate {
  return addDays(today, 1);
}

/** True for a date that only a wrong clock can have written. */
export function isFutureDate(date: CalendarDate, today: CalendarDate): boolean {
  return date > getLatestValidDate(today);
}

export function excludeFutureRecords<Row extends Pick<InspectionRecord, 'inspectedAt'>>(
  records: readonly Row[],
  today: CalendarDate,
): Row[] {
  return records.filter(record => !isFutureDate(record.inspectedAt, today));
}

function isCountedAs(outcome: InspectionOutcome, kind: InspectionKind): boolean {
  return !outcome.isSkipped && !outcome.isVoided && outcome.inspectionKinds.includes(kind);
}

export function getLastInspectionDate(
  outcomes: readonly InspectionOutcome[],
  kind: InspectionKind,
): CalendarDate | null {
  const dates = outcomes
    .filter(outcome => isCountedAs(outcome, kind))
    .map(outcome => outcome.inspectedAt);
  return dates.sort().at(-1) ?? null;
}

function getDueState(daysUntilDue: number): DatedInspection['state'] {
  if (daysUntilDue === 0) {
    return 'DUE_TODAY';
  }
  return daysUntilDue < 0 ? 'OVERDUE' : 'UPCOMING';
}

function buildDatedInspection(
  fields: Omit<DatedInspection, 'state' | 'daysUntilDue'>,
  today: CalendarDate,
): DatedInspection {
  const daysUntilDue = countDaysBetween(today, fields.dueAt);
  return { ...fields, state: getDueState(daysUntilDue), daysUntilDue };
}

export function getRoutineInspection(
  { craft, outcomes }: CraftInspectionData,
  { today, timeZone }: LocalDay,
): DatedInspection {
  const interval = craft.inspectionIntervalDays;
  const lastInspectedAt = getLastInspectionDate(excludeFutureRecords(outcomes, today), 'ROUTINE');
  const startDate = lastInspectedAt ?? toLocalDate(craft.createdAt, timeZone);
  const dueAt = isFutureDate(startDate, today) ? today : addDays(startDate, interval);
  return buildDatedInspection({ kind: 'ROUTINE', interval, lastInspectedAt, dueAt }, today);
}

function getScheduledInspection(
  { kind, intervalMonths }: InspectionSchedule,
  outcomes: readonly InspectionOutcome[],
  today: CalendarDate,
): DueInspection {
  const lastInspectedAt = getLastInspectionDate(excludeFutureRecords(outcomes, today), kind);
  if (lastInspectedAt === null) {
    return { kind, state: 'NO_RECORD' };
  }
  const dueAt = addMonths(lastInspectedAt, intervalMonths);
  return buildDatedInspection({ kind, interval: intervalMonths, lastInspectedAt, dueAt }, today);
}

/** Returns the next inspection of each enabled schedule, in the order of `SCHEDULE_KINDS`. */
export function listScheduledInspections(
  { schedules, outcomes }: CraftInspectionData,
  today: CalendarDate,
): DueInspection[] {
  return schedules
    .filter(schedule => schedule.isEnabled)
    .sort(
      (first, second) => SCHEDULE_KINDS.indexOf(first.kind) - SCHEDULE_KINDS.indexOf(second.kind),
    )
    .map(schedule => getScheduledInspection(schedule, outcomes, today));
}

export function isDueOrOverdue(inspection: DueInspection): boolean {
  return inspection.state === 'OVERDUE' || inspection.state === 'DUE_TODAY';
}

export type InspectionLogEntry = Omit<InspectionRecord, 'updatedAt' | 'fieldUpdatedAt'>;

function listDueDates(data: CraftInspectionData, localDay: LocalDay): (CalendarDate | null)[] {
  return [
    getRoutineInspection(data, localDay),
    ...listScheduledInspections(data, localDay.today),
  ].map(inspection => (inspection.state === 'NO_RECORD' ? null : inspection.dueAt));
}

/** True if a due date of the craft would change without the record `recordId`. */
export function isSettingDueDate(
  recordId: string,
  data: Omit<CraftInspectionData, 'outcomes'> & { outcomes: InspectionLogEntry[] },
  localDay: LocalDay,
): boolean {
  const outcomes = data.outcomes.filter(record => record.id !== recordId);
  return !isEqual(listDueDates(data, localDay), listDueDates({ ...data, outcomes }, localDay));
}
