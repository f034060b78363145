import type { CraftSide, Defect } from '../types/entities';
import { normalizeName } from './names';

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

export interface FilterableDefect extends Pick<
  Defect,
  'title' | 'notes' | 'departmentId' | 'workOrderNo' | 'isCritical'
> {
  departmentName: string | null;
  craftSide: CraftSide;
}

function matchesCriteria(defect: FilterableDefect, filter: DefectFilter): boolean {
  return (
    (filter.departmentId === null || defect.departmentId === filter.departmentId) &&
    (filter.side === null || defect.craftSide === filter.side) &&
    (!filter.isCriticalOnly || defect.isCritical) &&
    (!filter.isWithoutWorkOrderOnly || !defect.workOrderNo)
  );
}

function containsAllTerms(defect: FilterableDefect, searchTerms: readonly string[]): boolean {
  const text = normalizeName(
    [defect.title, defect.notes, defect.departmentName, defect.workOrderNo].join(' '),
  );
  return searchTerms.every(searchTerm => text.includes(searchTerm));
}

/** Each word of `searchText` must occur in the title, notes, department or work order number. */
export function filterDefects<Row extends FilterableDefect>(
  defects: readonly Row[],
  filter: DefectFilter,
): Row[] {
  const candidates = defects.filter(defect => matchesCriteria(defect, filter));
  const searchText = normalizeName(filter.searchText);
  if (searchText === '') {
    return candidates;
  }
  const searchTerms = searchText.split(' ');
  return candidates.filter(defect => containsAllTerms(defect, searchTerms));
}
