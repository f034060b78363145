import type { CheckItem, Craft, Defect, Instant } from '../../types/entities';
import { countWhere } from '../../utils/collections';
import type { InspectionLogEntry } from '../inspections/dueInspections';
import type { InspectionSetup } from '../inspections/inspectionForm';
import { listRowIds } from '../records/recordSets';
import type { BoatAnswers } from './boatAnswers';

export interface RoundBoat {
  craftId: string;
  /** Null until the user changes an answer. */
  answers: BoatAnswers | null;
  /** True once the boat has been written to the inspection log. */
  isSaved: boolean;
  /** True if `answers` have changed since the start of the round or the boat's last save. */
  hasUnsavedChanges: boolean;
}

/** A round in progress. It is a draft of this device: only the records that it writes are merged. */
export interface Round extends Omit<InspectionSetup, 'craftIds'> {
  id: string;
  startedAt: Instant;
  boats: RoundBoat[];
  /** Equals `boats.length` on the summary. */
  currentIndex: number;
}

export type RoundDefect = Pick<
  Defect,
  'id' | 'craftId' | 'title' | 'isCritical' | 'status' | 'reportedAt' | 'createdAt' | 'checkItemId'
>;

/** A round with the craft of its vessel. */
export interface VesselRound {
  round: Round;
  craftList: Craft[];
}

/** The stored rows that concern the craft of a round. */
export interface RoundRecords {
  /** The active defects, and those that were found and completed during the round. */
  defects: RoundDefect[];
  sameDayRecords: InspectionLogEntry[];
}

/** Everything that the boats of a round show. */
export interface RoundData extends VesselRound, RoundRecords {
  checkItems: CheckItem[];
}

export function createRound(
  id: string,
  { craftIds, ...setup }: InspectionSetup,
  startedAt: Instant,
): Round {
  const boats = craftIds.map(craftId => ({
    craftId,
    answers: null,
    isSaved: false,
    hasUnsavedChanges: false,
  }));
  return { ...setup, id, startedAt, boats, currentIndex: 0 };
}

/** Follows the ids that a merge changed, and drops the boats that are not in `craftList`. */
export function resolveRoundCraft(round: Round, craftList: readonly Craft[]): Round {
  const resolvedIds = round.boats.map(
    boat => craftList.find(craft => listRowIds(craft).includes(boat.craftId))?.id,
  );
  return {
    ...round,
    boats: round.boats.flatMap((boat, index) => {
      const craftId = resolvedIds[index];
      return craftId ? [{ ...boat, craftId }] : [];
    }),
    currentIndex: countWhere(resolvedIds.slice(0, round.currentIndex), Boolean),
  };
}

export function listRoundCraftIds(round: Round): string[] {
  return round.boats.map(boat => boat.craftId);
}

export function countSavedBoats(round: Round): number {
  return countWhere(round.boats, boat => boat.isSaved);
}

export function isRoundComplete(round: Round): boolean {
  return round.boats.every(boat => boat.isSaved && !boat.hasUnsavedChanges);
}

export function updateCurrentBoat(round: Round, changes: Partial<RoundBoat>): Round {
  const boats = round.boats.map((boat, index) =>
    index === round.currentIndex ? { ...boat, ...changes } : boat,
  );
  return { ...round, boats };
}

/** Returns the index of the next unsaved boat, or `boats.length` if there is none. */
export function getNextIndex({ boats, currentIndex }: Round): number {
  const nextIndex = boats.findIndex((boat, index) => index > currentIndex && !boat.isSaved);
  return nextIndex === -1 ? boats.length : nextIndex;
}

export function finishCurrentBoat(round: Round, answers: BoatAnswers): Round {
  return {
    ...updateCurrentBoat(round, { answers, isSaved: true, hasUnsavedChanges: false }),
    currentIndex: getNextIndex(round),
  };
}
