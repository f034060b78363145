import { compact, memoize, uniqBy } from 'es-toolkit';
import type { Craft, Instant, RecordSet } from '../../types/entities';
import { createYielder } from '../../utils/createYielder';
import { getVesselKey } from '../craft/vessels';
import { normalizeName } from '../text/names';
import { toInstant, toLocalDate, type LocalDay } from '../time/localTime';
import type { SheetKind } from './columns';
import type { CraftAnswers, UnknownCraft } from './craftResolver';
import {
  listProblems,
  PROGRESS_ROW_COUNT,
  type ParsedRow,
  type RowProgressListener,
} from './parseRows';
import type { CraftRow, PlanContext } from './planContext';
import { planCraft, planSchedules } from './planCraft';
import { planDefects } from './planDefects';
import { planGear } from './planGear';
import { planInspections } from './planInspections';
import { createRecordDraft } from './recordDraft';
import type { RowProblem } from './rowProblems';

export interface ImportAnswers extends CraftAnswers {
  /** Puts all rows on `PlanInput.vesselName`, whichever vessel the file names. */
  ignoresFileVessel: boolean;
}

export const DEFAULT_IMPORT_ANSWERS: ImportAnswers = {
  matchedCraftIds: {},
  oddNumberSide: 'STBD',
  ignoresFileVessel: false,
};

interface PlanInput {
  records: RecordSet;
  rows: readonly ParsedRow[];
  /** The vessel of the rows, unless the file names one. */
  vesselName: string;
  answers: ImportAnswers;
  now: Instant;
  localDay: LocalDay;
  onProgress?: RowProgressListener;
}

export interface ImportPlan {
  /** What the device holds after the import. */
  records: RecordSet;
  /** The rows that are left out, in the order of the file. */
  problems: RowProblem[];
  unknownCraft: UnknownCraft[];
  /** The vessel of the first imported row, or null if there is none. */
  vesselKey: string | null;
}

/** Returns one spelling of each vessel that `rows` name. */
export function listFileVesselNames(rows: readonly ParsedRow[]): string[] {
  return uniqBy([...new Set(compact(rows.map(row => row.values.vesselName)))], normalizeName);
}

/** A file that names one vessel anywhere, as an export does, is about that vessel throughout. */
function createVesselNameGetter({
  records,
  rows,
  vesselName,
  answers,
}: PlanInput): (row: ParsedRow) => string {
  if (answers.ignoresFileVessel) {
    return () => vesselName;
  }
  const fileVesselNames = listFileVesselNames(rows);
  const defaultName = fileVesselNames.length === 1 ? fileVesselNames[0] : vesselName;
  const getStoredSpelling = memoize((name: string) => {
    const isOnVessel = (craft: Craft): boolean => getVesselKey(craft) === normalizeName(name);
    return records.craft.find(isOnVessel)?.vesselName ?? name;
  });
  return row => getStoredSpelling(row.values.vesselName ?? defaultName);
}

function createPlanContext(input: PlanInput, problems: RowProblem[]): PlanContext {
  const { records, rows, now, localDay, onProgress } = input;
  const yieldIfDue = createYielder();
  let doneCount = 0;
  let reportedCount = 0;
  return {
    draft: createRecordDraft(records, now),
    now,
    today: localDay.today,
    // Conversions between time zones are slow, and the same dates recur.
    toInstant: memoize(date => {
      const noon = toInstant(date, '12:00', localDay.timeZone);
      return noon < now ? noon : now;
    }),
    toLocalDate: memoize(instant => toLocalDate(instant, localDay.timeZone)),
    reportProblem({ source }, columnName, cause, values) {
      const problem = { source, columnName, cause, values };
      problems.push(problem);
      return problem;
    },
    async planEach(items, planItem, countRows = () => 1) {
      for (const item of items) {
        planItem(item);
        doneCount += countRows(item);
        if (doneCount - reportedCount >= PROGRESS_ROW_COUNT) {
          reportedCount = doneCount;
          onProgress?.({ doneCount, totalCount: rows.length });
          await yieldIfDue();
        }
      }
    },
  };
}

/** Applies the rows to a copy of the records. It deletes nothing, and a blank cell changes nothing. */
export async function planImport(input: PlanInput): Promise<ImportPlan> {
  const { rows, answers } = input;
  const problems = listProblems(rows);
  const context = createPlanContext(input, problems);
  const { craftRows, unknownCraft } = await planCraft(
    context,
    rows,
    createVesselNameGetter(input),
    answers,
  );
  const listValidRows = (kind: SheetKind): CraftRow[] =>
    craftRows.filter(row => row.kind === kind && !row.problem);

  await planSchedules(context, listValidRows('CRAFT'));
  await planGear(
    context,
    craftRows.filter(row => row.kind === 'GEAR'),
  );
  await planDefects(context, listValidRows('DEFECTS'));
  await planInspections(context, listValidRows('INSPECTIONS'));

  const problemsBySource = new Map(problems.map(problem => [problem.source, problem]));
  const firstRow = craftRows.at(0);
  return {
    records: context.draft.getRecords(),
    problems: compact(rows.map(row => problemsBySource.get(row.source))),
    unknownCraft,
    vesselKey: firstRow ? getVesselKey(context.draft.getRow('craft', firstRow.craftId)) : null,
  };
}
