import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSwitchRow } from '../../../components/forms/FormFields';
import { ListCard } from '../../../components/layout/Card';
import { selectCompletedDefects, selectLogEntries } from '../../../domain/reports/reportModel';
import { useReportRequest, type ReportFormProps } from '../useReportRequest';

export function ReportSwitchesCard({ form, data }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const request = useReportRequest(form);
  // The counts say what each switch adds, also while it is off.
  const completedText = data
    ? t('reports.completedCount', { count: selectCompletedDefects(data, request).length })
    : t('reports.counting');
  const logText = data
    ? t('reports.logCount', { count: selectLogEntries(data, request).length })
    : t('reports.counting');

  return (
    <ListCard>
      <FormSwitchRow
        form={form}
        name="content.options.includesPhotos"
        icon="image-outline"
        title={t('reports.includePhotos')}
        subtitle={t('reports.includePhotosHint')}
      />
      {request.includesPhotos && (
        <FormSwitchRow
          form={form}
          name="content.options.isSmallestFile"
          icon="satellite-uplink"
          title={t('reports.smallestFile')}
          subtitle={t('reports.smallestFileHint')}
        />
      )}
      {!request.workList && (
        <FormSwitchRow
          form={form}
          name="content.options.includesCompleted"
          icon="check-circle-outline"
          title={t('reports.includeCompleted')}
          subtitle={completedText}
        />
      )}
      {!request.workList && (
        <FormSwitchRow
          form={form}
          name="content.options.includesInspectionLog"
          icon="history"
          title={t('reports.includeLog')}
          subtitle={logText}
        />
      )}
    </ListCard>
  );
}
