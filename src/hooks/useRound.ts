import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { listCraftOverviews } from '../database/craft/craftOverviewQueries';
import { listVesselCraft } from '../database/craft/craftRepository';
import { listCheckItems } from '../database/inspections/checkItemRepository';
import { findVesselRound, loadRoundData, loadRoundRecords } from '../database/rounds/roundQueries';
import {
  deleteRoundDraft,
  setDefectCheck,
  saveCurrentBoat,
  saveRoundDraft,
} from '../database/rounds/roundRepository';
import type { CraftOverview } from '../domain/craft/craftOverview';
import type { Round, RoundData, VesselRound } from '../domain/rounds/round';
import { summarizeRound, type RoundSummary } from '../domain/rounds/roundSummary';
import { logUnexpectedError } from '../services/logUnexpectedError';
import type { CheckItem } from '../types/entities';
import { useLocalDay } from './useLocalDay';
import { createWriteHook, useRecordQuery, useServiceMutation } from './useRecords';
import { useServices } from './useServices';

const MUTATION_OPTIONS = { affectsReminders: false };

export interface NewRoundData {
  overviews: CraftOverview[];
  checkItems: CheckItem[];
}

export interface RoundDraft {
  round: Round;
  setRound: Dispatch<SetStateAction<Round>>;
  /** The failure of the last write, or null. */
  error: unknown;
}

export function useNewRoundData(vesselKey: string): UseQueryResult<NewRoundData> {
  const localDay = useLocalDay();
  return useRecordQuery(['newRound', vesselKey, localDay], async database => ({
    overviews: await listCraftOverviews(
      database,
      await listVesselCraft(database, vesselKey),
      localDay,
    ),
    checkItems: await listCheckItems(database),
  }));
}

export function useVesselRound(vesselKey: string): UseQueryResult<VesselRound | null> {
  return useRecordQuery(['vesselRound', vesselKey], database =>
    findVesselRound(database, vesselKey),
  );
}

export function useRoundData(vesselKey: string): UseQueryResult<RoundData | null> {
  return useRecordQuery(['roundData', vesselKey], database => loadRoundData(database, vesselKey));
}

/** A query of its own, because `useRoundData` is still stale just after the last boat is saved. */
export function useRoundSummary(round: Round): UseQueryResult<RoundSummary> {
  return useRecordQuery(['roundSummary', round], async database =>
    summarizeRound(round, await loadRoundRecords(database, round)),
  );
}

/** Holds a round in state and writes each change to its draft, without refreshing any query. */
export function useRoundDraft(initialRound: Round): RoundDraft {
  const { database, logger } = useServices();
  const [round, setRound] = useState(initialRound);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    saveRoundDraft(database, round).then(
      () => setError(null),
      writeError => {
        logUnexpectedError(logger, 'saveRoundDraft', writeError);
        setError(writeError);
      },
    );
  }, [database, logger, round]);

  return { round, setRound, error };
}

/** Replaces the draft that has the id of the round. */
export function useStartRound(): (round: Round) => Promise<void> {
  return useServiceMutation(
    ({ database }, round) => saveRoundDraft(database, round),
    MUTATION_OPTIONS,
  );
}

export function useEndRound(): (roundId: string) => Promise<void> {
  return useServiceMutation(
    ({ database }, roundId) => deleteRoundDraft(database, roundId),
    MUTATION_OPTIONS,
  );
}

export const useSaveCurrentBoat = createWriteHook(saveCurrentBoat);
export const useSetDefectCheck = createWriteHook(setDefectCheck, MUTATION_OPTIONS);
