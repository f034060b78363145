import type { Instant } from '../../types/entities';
import type { DeviceData } from '../records/recordSets';

/** The user's answers in the merge review. Without an answer, nothing is joined or removed. */
export interface MergeAnswers {
  /** Records that were deleted on this device and come back. */
  undeletedIds: readonly string[];
  /** Records that were deleted on the other device and are deleted here too. */
  deletedIds: readonly string[];
  /** The `key` of each `ReplacedValue` whose local value stays. */
  keptValueKeys: readonly string[];
  /** The `id` of each `NameCollision` whose craft are one craft. */
  joinedCollisionIds: readonly string[];
  /** Maps the key of a vessel in the file to the key of the local vessel that it is. */
  sameVesselKeys: ReadonlyMap<string, string>;
}

export const NO_ANSWERS: MergeAnswers = {
  undeletedIds: [],
  deletedIds: [],
  keptValueKeys: [],
  joinedCollisionIds: [],
  sameVesselKeys: new Map(),
};

export interface MergeInput extends MergeAnswers {
  localData: DeviceData;
  incomingData: DeviceData;
  /** Stamps the edits that answers make. */
  now: Instant;
  /** Decides whether two instants are on the same day. */
  timeZone: string;
}
