import { compact, memoize } from 'es-toolkit';
import type { Defect } from '../../types/entities';
import { normalizeName } from '../text/names';
import { getDefectRowChanges, getWorkOrderKey, type DefectRow } from './defectRows';
import type { PairingRule } from './pairRows';
import type { PlanContext } from './planContext';

/** A fault that returns after its repair is a new defect, so the two must have been open together. */
function isSameOccurrence(context: PlanContext, row: DefectRow, defect: Defect): boolean {
  const rowEndDate = row.status === 'COMPLETED' ? (row.completedDate ?? row.reportedAt) : undefined;
  const endsBeforeDefect = rowEndDate !== undefined && rowEndDate < defect.reportedAt;
  const startsAfterDefect =
    row.reportedAt !== undefined &&
    defect.completedAt !== null &&
    row.reportedAt > context.toLocalDate(defect.completedAt);
  return !endsBeforeDefect && !startsAfterDefect;
}

function hasOtherWorkOrder(row: DefectRow, defect: Defect): boolean {
  return new Set(compact([row.workOrderNo, defect.workOrderNo].map(getWorkOrderKey))).size > 1;
}

/** A sheet has no ids, so a row finds its defect by title and date, by title, or by work order. */
export function listPairingRules(context: PlanContext): PairingRule<DefectRow, Defect>[] {
  type Keyed = DefectRow | Defect;
  const normalizeTitle = memoize(normalizeName);
  const getTitleKey = ({ craftId, title }: Keyed): string => `${craftId}/${normalizeTitle(title)}`;
  const getDatedKey = (keyed: Keyed): string => `${keyed.reportedAt}/${getTitleKey(keyed)}`;
  const getOrderKey = ({ craftId, workOrderNo }: Keyed): string | undefined =>
    getWorkOrderKey(workOrderNo)?.concat('/', craftId);
  const isUnchanged = (row: DefectRow, defect: Defect): boolean =>
    Object.keys(getDefectRowChanges(context, row, defect)).length === 0;
  const isOverlapping = (row: DefectRow, defect: Defect): boolean =>
    isSameOccurrence(context, row, defect);

  return [
    { getKey: getDatedKey, accepts: isUnchanged },
    { getKey: getDatedKey, accepts: (row, defect) => !hasOtherWorkOrder(row, defect) },
    { getKey: getDatedKey, accepts: () => true },
    { getKey: getTitleKey, accepts: (row, defect) => !row.reportedAt && isUnchanged(row, defect) },
    {
      getKey: getTitleKey,
      accepts: (row, defect) => isOverlapping(row, defect) && !hasOtherWorkOrder(row, defect),
    },
    { getKey: getOrderKey, accepts: isOverlapping },
  ];
}
