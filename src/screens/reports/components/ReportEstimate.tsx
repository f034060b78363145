import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Text } from '../../../components/content/Text';
import { Column } from '../../../components/layout/Layout';
import { buildReportModel } from '../../../domain/reports/reportModel';
import { useReportSizeEstimate } from '../../../hooks/useReports';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatFileSize, joinDetails } from '../../../i18n/format';
import { getReportOutline } from '../../../services/reports/estimateReportSize';
import { useReportRequest, type ReportFormProps } from '../useReportRequest';

export function ReportEstimate({ form, data }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const outline = getReportOutline(buildReportModel(data, useReportRequest(form)));
  const { data: sizeBytes, error } = useReportSizeEstimate(outline);
  const sizeText =
    sizeBytes === undefined
      ? t('reports.estimating')
      : t('reports.estimate', { size: formatFileSize(sizeBytes) });

  return (
    <Column>
      <Text variant="label">
        {joinDetails([
          t('common.defectCount', { count: outline.defectCount }),
          t('common.photoCount', { count: outline.photoCount }),
        ])}
      </Text>
      <Caption>{error ? getErrorMessage(error).title : sizeText}</Caption>
    </Column>
  );
}
