import type { CraftSide, Defect } from '../../types/entities';
import { createSearchPredicate, type SearchableDefect } from './defectSearch';

/** Selects defects in the lists and in a report that is generated from a list. */
export interface DefectFilter {
  searchText: string;
  departmentId: string | null;
  side: CraftSide | null;
  isCriticalOnly: boolean;
  isWithoutWorkOrderOnly: boolean;
  isWithDueDateOnly: boolean;
}

export const EMPTY_DEFECT_FILTER: DefectFilter = {
  searchText: '',
  departmentId: null,
  side: null,
  isCriticalOnly: false,
  isWithoutWorkOrderOnly: false,
  isWithDueDateOnly: false,
};

/** A defect with what lists, filters and reports need from its craft and department. */
export interface DefectRow
  extends
    SearchableDefect,
    Omit<Defect, 'status' | 'notesAncestorStamps' | 'createdAt' | 'updatedAt' | 'fieldUpdatedAt'> {
  craftSide: CraftSide;
}

function matchesCriteria(defect: DefectRow, filter: DefectFilter): boolean {
  return (
    (filter.departmentId === null || defect.departmentId === filter.departmentId) &&
    (filter.side === null || defect.craftSide === filter.side) &&
    (!filter.isCriticalOnly || defect.isCritical) &&
    (!filter.isWithoutWorkOrderOnly || !defect.workOrderNo) &&
    (!filter.isWithDueDateOnly || defect.dueAt !== null)
  );
}

export function createDefectPredicate(filter: DefectFilter): (defect: DefectRow) => boolean {
  const matchesSearch = createSearchPredicate(filter.searchText);
  return defect => matchesCriteria(defect, filter) && matchesSearch(defect);
}

export function isFilterActive(filter: DefectFilter): boolean {
  const criteria = { ...filter, searchText: filter.searchText.trim() };
  return Object.values(criteria).some(Boolean);
}
