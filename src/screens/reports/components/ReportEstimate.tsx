import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Text } from '../../../components/content/Text';
import { Column } from '../../../components/layout/Layout';
import { buildReportModel, MAX_REPORT_PHOTO_COUNT } from '../../../domain/reports/reportModel';
import { useReportSizeEstimate } from '../../../hooks/useReports';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatFileSize, joinDetails } from '../../../i18n/format';
import { getReportOutline, type ReportOutline } from '../../../services/reports/estimateReportSize';
import { useReportRequest, type ReportFormProps } from '../useReportRequest';

function SizeCaption({ outline }: { outline: ReportOutline }): ReactNode {
  const { t } = useTranslation();
  const { data: range, error } = useReportSizeEstimate(outline);
  if (!range) {
    return <Caption>{error ? getErrorMessage(error).title : t('reports.estimating')}</Caption>;
  }
  const minSize = formatFileSize(range.minBytes);
  const maxSize = formatFileSize(range.maxBytes);
  return (
    <Caption>
      {minSize === maxSize
        ? t('reports.estimate', { size: minSize })
        : t('reports.estimateRange', { minSize, maxSize })}
    </Caption>
  );
}

export function ReportEstimate({ form, data }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const request = useReportRequest(form);
  if (!data) {
    return <Caption>{t('reports.estimating')}</Caption>;
  }
  const outline = getReportOutline(buildReportModel(data, request));

  return (
    <Column>
      <Text variant="label">
        {joinDetails([
          t('common.defectCount', { count: outline.defectCount }),
          // Keeps the number on the line of its noun.
          t('common.photoCount', { count: outline.photoCount }).replace(' ', '\u00a0'),
        ])}
      </Text>
      {outline.photoCount > MAX_REPORT_PHOTO_COUNT ? (
        <Text variant="captionStrong" tone="danger">
          {t('reports.tooManyPhotos', { maxCount: MAX_REPORT_PHOTO_COUNT })}
        </Text>
      ) : (
        <SizeCaption outline={outline} />
      )}
    </Column>
  );
}
