import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ProgressView } from '../../components/feedback/ProgressView';
import { Screen } from '../../components/layout/Screen';
import { useAction } from '../../hooks/useAction';
import { useReportFile } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { PDF_MIME_TYPE, type PdfFile } from '../../services/pdf/pdfFile';
import type { ReportProgress } from '../../services/reports/createReport';
import type { ScreenProps } from '../routes';
import { PdfViewer } from '../shared/PdfViewer';

function ReportProgressView({ step, preparedPhotoCount, photoCount }: ReportProgress): ReactNode {
  const { t } = useTranslation();
  const title = t(`reports.steps.${step}`);
  if (preparedPhotoCount === photoCount) {
    return <ProgressView title={title} />;
  }
  return (
    <ProgressView
      title={title}
      detail={t('pdf.printedPhotoCount', { printedCount: preparedPhotoCount, count: photoCount })}
      fraction={preparedPhotoCount / photoCount}
    />
  );
}

function ReportFileView({ path, sizeBytes }: PdfFile): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { runTask, isPending } = useAction();
  const shareButton = (
    <Button
      icon="share-variant-outline"
      label={t('common.share')}
      isBusy={isPending}
      onPress={() => runTask(() => shareSheet.shareFile(path, PDF_MIME_TYPE))}
    />
  );
  return <PdfViewer path={path} sizeBytes={sizeBytes} action={shareButton} />;
}

export function ReportPreviewScreen({
  navigation,
  route: { params: request },
}: ScreenProps<'ReportPreview'>): ReactNode {
  const { t } = useTranslation();
  const { query, progress } = useReportFile(request);
  return (
    <Screen title={t('reports.previewTitle')}>
      {query.isPending && <ReportProgressView {...progress} />}
      {query.isSuccess && <ReportFileView {...query.data} />}
      {query.isError && (
        <ErrorState error={query.error} onRetry={query.refetch}>
          {request.includesPhotos && (
            <Button
              label={t('reports.withoutPhotos')}
              onPress={() => navigation.setParams({ includesPhotos: false })}
            />
          )}
        </ErrorState>
      )}
    </Screen>
  );
}
