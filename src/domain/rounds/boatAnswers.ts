import { z } from 'zod';
import {
  CHECK_OUTCOMES,
  type CheckItem,
  type CheckOutcome,
  type CheckResult,
  type Defect,
  type Instant,
} from '../../types/entities';
import type { InspectionEntry } from '../inspections/corrections';
import type { InspectionLogEntry } from '../inspections/dueInspections';
import { MAX_INSPECTION_NOTES_LENGTH } from '../inspections/inspectionForm';
import { joinDistinctTexts } from '../inspections/sameDayRecords';
import { listRowIds } from '../records/recordSets';
import { attachMessage, buildTextSchema } from '../text/validation';
import {
  engineMinutesSchema,
  getTimerMinutes,
  stopTimer,
  UNUSED_ENGINE_TIMER,
  type EngineTimer,
} from './engineRun';

export const MAX_SKIP_REASON_LENGTH = 500;

/** The user's answer for each check id. */
export type CheckOutcomes = Partial<Record<string, CheckOutcome>>;

/** The values of one boat's form. */
export interface BoatAnswers {
  outcomes: CheckOutcomes;
  notes: string;
  engineTimer: EngineTimer;
  /** Typed minutes. They take precedence over `engineTimer`. */
  engineMinutesText: string;
  isSkipped: boolean;
  skipReason: string;
}

type LinkedDefect = Pick<Defect, 'checkItemId' | 'status'>;

/** A check with the active defects that it found. */
export interface BoatCheck<Row extends LinkedDefect = LinkedDefect> {
  check: CheckItem;
  defects: Row[];
  /** Undefined while the check is unanswered. */
  outcome: CheckOutcome | undefined;
}

export const boatAnswersSchema: z.ZodType<BoatAnswers, BoatAnswers> = z
  .object({
    outcomes: z.record(z.string(), z.enum(CHECK_OUTCOMES).optional()),
    notes: buildTextSchema(MAX_INSPECTION_NOTES_LENGTH),
    engineTimer: z.object({ startedAt: z.string().nullable(), previousRunsMs: z.number() }),
    engineMinutesText: engineMinutesSchema.transform(minutes => String(minutes ?? '')),
    isSkipped: z.boolean(),
    skipReason: buildTextSchema(MAX_SKIP_REASON_LENGTH),
  })
  .refine(answers => !answers.isSkipped || answers.skipReason !== '', {
    path: ['skipReason'],
    ...attachMessage('inspections.form.reasonRequired'),
  });

/** No check is answered. The notes and minutes come from the record that the round will correct. */
export function createBoatAnswers(repeatedRecord?: InspectionLogEntry): BoatAnswers {
  return {
    outcomes: {},
    notes: repeatedRecord?.notes ?? '',
    engineTimer: UNUSED_ENGINE_TIMER,
    engineMinutesText: String(repeatedRecord?.engineRunMinutes ?? ''),
    isSkipped: false,
    skipReason: '',
  };
}

/** A check with an active defect is a fault, whatever `outcomes` holds. */
export function listBoatChecks<Row extends LinkedDefect>(
  checks: readonly CheckItem[],
  craftDefects: readonly Row[],
  outcomes: CheckOutcomes,
): BoatCheck<Row>[] {
  return checks.map(check => {
    const defects = craftDefects.filter(
      defect => defect.status === 'ACTIVE' && defect.checkItemId === check.id,
    );
    // A merge during the round can give the check another id.
    const answer = listRowIds(check)
      .map(id => outcomes[id])
      .find(Boolean);
    return { check, defects, outcome: defects.length > 0 ? 'FAULT' : answer };
  });
}

function listCheckResults(boatChecks: readonly BoatCheck[]): CheckResult[] {
  return boatChecks.map(({ check, outcome = 'OK' }) => ({
    checkItemId: check.id,
    name: check.name,
    result: outcome,
  }));
}

/** Returns the boat's part of its record, in which each unanswered check is OK. */
export function buildBoatResult(
  answers: BoatAnswers,
  boatChecks: readonly BoatCheck[],
  now: Instant,
): Pick<InspectionEntry, 'isSkipped' | 'notes' | 'checkResults' | 'engineRunMinutes'> {
  if (answers.isSkipped) {
    const notes = joinDistinctTexts([answers.skipReason, answers.notes], '\n');
    return { isSkipped: true, notes, checkResults: [], engineRunMinutes: null };
  }
  return {
    isSkipped: false,
    notes: answers.notes,
    checkResults: listCheckResults(boatChecks),
    engineRunMinutes:
      engineMinutesSchema.parse(answers.engineMinutesText) ??
      getTimerMinutes(answers.engineTimer, now),
  };
}

/** Returns the answers that a saved boat shows when the user goes back to it. */
export function getSavedAnswers(
  answers: BoatAnswers,
  checkResults: readonly CheckResult[],
  now: Instant,
): BoatAnswers {
  const savedOutcomes = checkResults.map(({ checkItemId, result }) => [checkItemId, result]);
  return {
    ...answers,
    outcomes: { ...answers.outcomes, ...Object.fromEntries(savedOutcomes) },
    engineTimer: stopTimer(answers.engineTimer, now),
  };
}

/** A defect has one check, so linking it to a second would clear the fault of an enabled first. */
export function selectLinkableDefects<Row extends LinkedDefect>(
  activeDefects: readonly Row[],
  checkItems: readonly CheckItem[],
): Row[] {
  return activeDefects.filter(
    defect => !checkItems.some(check => check.isEnabled && check.id === defect.checkItemId),
  );
}
