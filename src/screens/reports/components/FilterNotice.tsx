import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { EMPTY_DEFECT_FILTER, isFilterActive } from '../../../domain/defects/defectFilter';
import { isWorkList } from '../../../domain/reports/reportModel';
import { describeDefectFilter } from '../../../i18n/defectText';
import type { ReportFormProps } from '../useReportRequest';

/** Shows the filter that was carried over from the defect list. */
export function FilterNotice({ form, data }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'content.defectFilter' });
  const defectFilter = field.value;
  if (!isFilterActive(defectFilter)) {
    return null;
  }

  function removeFilter(): void {
    if (defectFilter.side !== null) {
      form.setValue(
        'content.craftIds',
        data.overviews.map(({ craft }) => craft.id),
      );
    }
    field.onChange(EMPTY_DEFECT_FILTER);
  }

  return (
    <Notice
      icon="filter-outline"
      title={describeDefectFilter(defectFilter, data.departments)}
      body={isWorkList({ defectFilter }) ? t('reports.workListHint') : undefined}
      actions={[{ label: t('reports.removeFilter'), onPress: removeFilter }]}
    />
  );
}
