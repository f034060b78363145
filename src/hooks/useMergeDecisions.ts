import { useState } from 'react';
import type { BackupAnswers } from '../services/merge/planBackupMerge';
import { toggleItem } from '../utils/collections';

export type DeletionDecision = 'UNDELETE' | 'EXCLUDE';

/** What the user has chosen so far. Unlike `BackupAnswers`, it tells "no" from "not answered". */
interface MergeDecisionState {
  /** By the id of a record that was deleted on this device. */
  deletions: Partial<Record<string, DeletionDecision>>;
  /** By the key of a vessel in the file: the key of the same local vessel, or null for none. */
  vessels: ReadonlyMap<string, string | null>;
  isDateConfirmed: boolean | null;
  isUnnamedJoinConfirmed: boolean;
  deletedIds: readonly string[];
  keptValueKeys: readonly string[];
  joinedCollisionIds: readonly string[];
}

type ListName = 'deletedIds' | 'keptValueKeys' | 'joinedCollisionIds';

export interface MergeDecisions extends MergeDecisionState {
  answers: BackupAnswers;
  updateDecisions(changes: Partial<MergeDecisionState>): void;
  decideDeletions(ids: readonly string[], decision: DeletionDecision): void;
  toggleListItem(listName: ListName, item: string): void;
}

const INITIAL_STATE: MergeDecisionState = {
  deletions: {},
  vessels: new Map(),
  isDateConfirmed: null,
  isUnnamedJoinConfirmed: false,
  deletedIds: [],
  keptValueKeys: [],
  joinedCollisionIds: [],
};

function toAnswers(state: MergeDecisionState): BackupAnswers {
  const { deletions, vessels, deletedIds, keptValueKeys, joinedCollisionIds } = state;
  return {
    deletedIds,
    keptValueKeys,
    joinedCollisionIds,
    undeletedIds: Object.keys(deletions).filter(id => deletions[id] === 'UNDELETE'),
    sameVesselKeys: new Map(
      [...vessels].flatMap(([key, localKey]) =>
        localKey === null ? [] : [[key, localKey] as const],
      ),
    ),
    isDateConfirmed: state.isDateConfirmed === true,
  };
}

export function useMergeDecisions(): MergeDecisions {
  const [state, setState] = useState(INITIAL_STATE);
  return {
    ...state,
    answers: toAnswers(state),
    updateDecisions: changes => setState(current => ({ ...current, ...changes })),
    decideDeletions: (ids, decision) =>
      setState(current => ({
        ...current,
        deletions: { ...current.deletions, ...Object.fromEntries(ids.map(id => [id, decision])) },
      })),
    toggleListItem: (listName, item) =>
      setState(current => ({ ...current, [listName]: toggleItem(current[listName], item) })),
  };
}
