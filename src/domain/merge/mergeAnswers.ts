/** The user's answers in the merge review. An absent answer takes the choice that loses nothing. */
export interface MergeAnswers {
  /** Records that were deleted on this device and come back. */
  undeletedIds: readonly string[];
}

export const NO_ANSWERS: MergeAnswers = { undeletedIds: [] };
