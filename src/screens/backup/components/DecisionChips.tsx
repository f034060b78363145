import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { useDeletionDecisions } from '../../../hooks/useBackupImport';
import type { DeletionDecision } from '../../../store/importReviewStore';

const DECISIONS: DeletionDecision[] = ['UNDELETE', 'EXCLUDE'];

/** Gives one answer for all the deleted records in `ids`. */
export function DecisionChips({ ids }: { ids: string[] }): ReactNode {
  const { t } = useTranslation();
  const { decisions, setDecision } = useDeletionDecisions();
  const labelGroup = ids.length > 1 ? 'allDecisions' : 'decisions';
  return (
    <ChoiceChips
      options={DECISIONS}
      value={DECISIONS.find(decision => ids.every(id => decisions[id] === decision)) ?? null}
      getLabel={decision => t(`backup.merge.${labelGroup}.${decision}`)}
      onChange={decision => setDecision(ids, decision)}
    />
  );
}
