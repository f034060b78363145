import { compact, memoize, partition } from 'es-toolkit';
import { SCHEDULE_KINDS } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { MAX_CRAFT_NAME_LENGTH } from '../craft/craftForm';
import { getCraftNameKey } from './craftNames';
import { getCraftReference } from './craftReferences';
import { createCraftResolver, type CraftAnswers, type UnknownCraft } from './craftResolver';
import type { ParsedRow } from './parseRows';
import type { CraftRow, PlanContext } from './planContext';

function applyCraftListRow({ draft }: PlanContext, { craftId, values }: CraftRow): void {
  const { type, side, personCapacity, inspectionIntervalDays } = values;
  const changes = { type, side, personCapacity, inspectionIntervalDays };
  draft.updateRow('craft', draft.getRow('craft', craftId), changes);
}

/**
 * Finds or creates the craft of `rows`, and returns the rows that have one. Rows with a problem
 * create and change no craft.
 */
export async function planCraft(
  context: PlanContext,
  rows: readonly ParsedRow[],
  getVesselName: (row: ParsedRow) => string,
  answers: CraftAnswers,
): Promise<{ craftRows: CraftRow[]; unknownCraft: UnknownCraft[] }> {
  const getReferenceKey = (row: ParsedRow, name = row.values.craft): string =>
    [row.kind, name, row.values.side, row.values.type, getVesselName(row)].join('\n');
  const getNameKey = memoize(getCraftNameKey);
  const getSpellingKey = (row: ParsedRow): string =>
    getReferenceKey(row, getNameKey(row.values.craft ?? ''));
  // A list of craft comes first, because it describes the craft that the other rows only name.
  const [craftListRows, otherRows] = partition(
    rows.filter(row => !row.problem),
    row => row.kind === 'CRAFT',
  );
  const listedNames = new Set(compact(craftListRows.map(row => row.values.craft)));
  const groups = Array.from(
    groupBy([...craftListRows, ...otherRows], row => getReferenceKey(row)),
    ([key, groupRows]) => ({
      key,
      groupRows,
      reference: getCraftReference(groupRows[0], getVesselName(groupRows[0]), listedNames),
    }),
  );
  const references = groups.map(group => group.reference);
  const { resolveCraftId, listUnknownCraft } = createCraftResolver(context, references, answers);
  const craftIdsByKey = new Map<string, string | undefined>();
  // A row with a problem can spell its craft in a way that no valid row does.
  const craftIdsBySpellingKey = new Map<string, string | undefined>();

  await context.planEach(
    groups,
    ({ key, groupRows, reference }) => {
      if (reference.name.length > MAX_CRAFT_NAME_LENGTH) {
        const values = { maxLength: MAX_CRAFT_NAME_LENGTH };
        groupRows.forEach(row => context.reportProblem(row, 'craft', 'TOO_LONG', values));
        return;
      }
      const craftId = resolveCraftId(reference);
      craftIdsByKey.set(key, craftId);
      craftIdsBySpellingKey.set(getSpellingKey(groupRows[0]), craftId);
      for (const row of groupRows) {
        if (craftId === undefined) {
          context.reportProblem(row, 'craft', 'AMBIGUOUS_CRAFT', { text: reference.name });
        } else if (row.kind === 'CRAFT') {
          applyCraftListRow(context, { ...row, craftId });
        }
      }
    },
    () => 0,
  );

  const craftRows = rows.flatMap(row => {
    const craftId = row.problem
      ? craftIdsBySpellingKey.get(getSpellingKey(row))
      : craftIdsByKey.get(getReferenceKey(row));
    return craftId === undefined ? [] : [{ ...row, craftId }];
  });
  return { craftRows, unknownCraft: listUnknownCraft() };
}

/** An interval in a list of craft switches that schedule on. */
export function planSchedules(context: PlanContext, rows: readonly CraftRow[]): Promise<void> {
  const { draft } = context;
  const schedules = new Map(
    draft.listRows('inspectionSchedules').map(row => [`${row.craftId}/${row.kind}`, row]),
  );
  return context.planEach(rows, ({ craftId, values }) => {
    for (const kind of SCHEDULE_KINDS) {
      const intervalMonths = values[kind];
      if (intervalMonths !== undefined) {
        const key = `${craftId}/${kind}`;
        const schedule = schedules.get(key);
        const fields = { craftId, kind, intervalMonths, isEnabled: true };
        schedules.set(
          key,
          schedule
            ? draft.updateRow('inspectionSchedules', schedule, fields)
            : draft.createRow('inspectionSchedules', fields),
        );
      }
    }
  });
}
