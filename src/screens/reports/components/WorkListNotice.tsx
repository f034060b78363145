import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import type { WorkList } from '../../../domain/reports/reportOptions';
import { describeDefectFilter } from '../../../i18n/defectText';
import type { Department } from '../../../types/entities';

interface WorkListNoticeProps {
  workList: WorkList;
  departments: readonly Department[];
  onRemove(): void;
}

/** Shows the selection that was carried over from the defect list. */
export function WorkListNotice({
  workList,
  departments,
  onRemove,
}: WorkListNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="filter-outline"
      title={t(`reports.workList.${workList.status}`)}
      body={describeDefectFilter(workList.filter, departments)}
      actions={[{ label: t('reports.toFullReport'), onPress: onRemove }]}
    />
  );
}
