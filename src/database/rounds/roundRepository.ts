import { selectCraftChecks } from '../../domain/inspections/checkItems';
import {
  buildBoatResult,
  getSavedAnswers,
  listBoatChecks,
  type BoatAnswers,
} from '../../domain/rounds/boatAnswers';
import { finishCurrentBoat, type Round } from '../../domain/rounds/round';
import { listCheckItems } from '../inspections/checkItemRepository';
import { listSameDayRecords, writeInspection } from '../inspections/inspectionRepository';
import { getRecord, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';
import { listRoundDefects } from './roundQueries';

// A draft is not a record: it is never exported, and writing it keeps the undo snapshot.

export async function saveRoundDraft(database: Database, round: Round): Promise<void> {
  await database
    .replaceInto('roundDrafts')
    .values({ id: round.id, contentJson: JSON.stringify(round) })
    .execute();
}

export async function deleteRoundDraft(database: Database, roundId: string): Promise<void> {
  await database.deleteFrom('roundDrafts').where('id', '=', roundId).execute();
}

/**
 * Writes the record of the current boat, and returns the round at its next boat. The defects are
 * read inside the transaction, so a screen with stale data cannot clear a fault.
 */
export async function saveCurrentBoat(
  context: WriteContext,
  round: Round,
  answers: BoatAnswers,
): Promise<Round> {
  const { transaction, now } = context;
  const { inspectedAt, inspectionKinds, inspectorName } = round;
  const craft = await getRecord(transaction, 'craft', round.boats[round.currentIndex].craftId);
  const checks = selectCraftChecks(await listCheckItems(transaction), inspectionKinds, craft.type);
  const defects = await listRoundDefects(transaction, round, [craft.id]);
  const result = buildBoatResult(answers, listBoatChecks(checks, defects, answers.outcomes), now);

  await writeInspection(
    context,
    { craftId: craft.id, inspectedAt, inspectionKinds, inspectorName, ...result },
    await listSameDayRecords(transaction, { ...round, craftIds: [craft.id] }),
  );
  const nextRound = finishCurrentBoat(round, getSavedAnswers(answers, result.checkResults, now));
  await saveRoundDraft(transaction, nextRound);
  return nextRound;
}

/** A null `checkItemId` unlinks the defect. */
export function setDefectCheck(
  context: WriteContext,
  defectId: string,
  checkItemId: string | null,
): Promise<void> {
  return updateRecord(context, 'defects', defectId, { checkItemId });
}
