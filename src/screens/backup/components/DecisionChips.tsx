import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import type { DeletionDecision, MergeDecisions } from '../../../hooks/useMergeDecisions';

const DECISIONS: DeletionDecision[] = ['UNDELETE', 'EXCLUDE'];

/** Gives one answer for all the deleted records in `ids`. */
export function DecisionChips({
  ids,
  decisions: { deletions, decideDeletions },
}: {
  ids: string[];
  decisions: MergeDecisions;
}): ReactNode {
  const { t } = useTranslation();
  const labelGroup = ids.length > 1 ? 'allDecisions' : 'decisions';
  return (
    <ChoiceChips
      options={DECISIONS}
      value={DECISIONS.find(decision => ids.every(id => deletions[id] === decision)) ?? null}
      getLabel={decision => t(`backup.merge.${labelGroup}.${decision}`)}
      onChange={decision => decideDeletions(ids, decision)}
    />
  );
}
