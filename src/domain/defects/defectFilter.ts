import type { CraftSide, Defect } from '../../types/entities';
import { foldText, normalizeName } from '../text/names';

/** Selects defects in the lists and in a report that is generated from a list. */
export interface DefectFilter {
  searchText: string;
  departmentId: string | null;
  side: CraftSide | null;
  isCriticalOnly: boolean;
  isWithoutWorkOrderOnly: boolean;
}

export const EMPTY_DEFECT_FILTER: DefectFilter = {
  searchText: '',
  departmentId: null,
  side: null,
  isCriticalOnly: false,
  isWithoutWorkOrderOnly: false,
};

/** A defect with what lists, filters and reports need from its craft and department. */
export interface DefectRow extends Omit<
  Defect,
  'status' | 'notesAncestorStamps' | 'createdAt' | 'updatedAt' | 'fieldUpdatedAt'
> {
  departmentName: string | null;
  craftSide: CraftSide;
}

function matchesCriteria(defect: DefectRow, filter: DefectFilter): boolean {
  return (
    (filter.departmentId === null || defect.departmentId === filter.departmentId) &&
    (filter.side === null || defect.craftSide === filter.side) &&
    (!filter.isCriticalOnly || defect.isCritical) &&
    (!filter.isWithoutWorkOrderOnly || !defect.workOrderNo)
  );
}

function containsAllTerms(defect: DefectRow, searchTerms: readonly string[]): boolean {
  // `searchTerms` contain no white space, so `text` needs no collapsing.
  const text = foldText(
    [defect.title, defect.notes, defect.departmentName, defect.workOrderNo].join(' '),
  );
  return searchTerms.every(searchTerm => text.includes(searchTerm));
}

/** Each word of `searchText` must occur in the title, notes, department or work order number. */
export function createDefectPredicate(filter: DefectFilter): (defect: DefectRow) => boolean {
  const searchText = normalizeName(filter.searchText);
  const searchTerms = searchText.split(' ');
  return defect =>
    matchesCriteria(defect, filter) && (searchText === '' || containsAllTerms(defect, searchTerms));
}

export function isFilterActive(filter: DefectFilter): boolean {
  const criteria = { ...filter, searchText: filter.searchText.trim() };
  return Object.values(criteria).some(Boolean);
}
