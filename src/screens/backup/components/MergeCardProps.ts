import type { MergeDecisions } from '../../../hooks/useMergeDecisions';
import type { MergePreview } from '../../../services/backup/previewImport';

/** The props of each card of the merge review that asks a question. */
export interface MergeCardProps {
  preview: MergePreview;
  decisions: MergeDecisions;
}
