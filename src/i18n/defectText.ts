import type { DefectFilter } from '../domain/defects/defectFilter';
import type { Department } from '../types/entities';
import { t } from './i18n';

// Wording that the screens and the PDFs share.

/** Returns '' for an empty filter. */
export function describeDefectFilter(
  filter: DefectFilter,
  departments: readonly Department[],
): string {
  const searchText = filter.searchText.trim();
  const criteria = [
    departments.find(({ id }) => id === filter.departmentId)?.name,
    filter.side && t(`craft.sides.${filter.side}`),
    filter.isCriticalOnly && t('defects.critical'),
    filter.isWithoutWorkOrderOnly && t('defects.noWorkOrder'),
    searchText && t('pdf.searchText', { searchText }),
  ].filter(Boolean);
  return criteria.length > 0 ? t('pdf.filter', { criteria: criteria.join(', ') }) : '';
}
