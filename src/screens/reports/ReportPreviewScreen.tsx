import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Notice } from '../../components/feedback/Notice';
import { ProgressView } from '../../components/feedback/ProgressView';
import { Screen } from '../../components/layout/Screen';
import { ContentColumn } from '../../components/layout/ScreenContent';
import { AppError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useReportFile } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { PDF_MIME_TYPE } from '../../services/pdf/pdfFile';
import type { ReportFile } from '../../services/reports/createReport';
import { SPACING } from '../../theme/tokens';
import type { ScreenProps } from '../routes';
import { PdfViewer } from '../shared/PdfViewer';

interface ReportFileProps {
  file: ReportFile;
  onRetry(): void;
}

function PhotoWarning({ file, onRetry }: ReportFileProps): ReactNode {
  const { t } = useTranslation();
  const { failedPhotoCount, missingPhotoCount } = file;
  const [title, body] = [
    failedPhotoCount > 0 && t('reports.failedPhotos', { count: failedPhotoCount }),
    missingPhotoCount > 0 && t('reports.missingPhotos', { count: missingPhotoCount }),
  ].filter(sentence => sentence !== false);
  if (!title) {
    return null;
  }
  return (
    <View style={styles.warning}>
      <ContentColumn>
        <Notice
          tone="warning"
          icon="image-off-outline"
          title={title}
          body={body}
          actions={failedPhotoCount > 0 ? [{ label: t('common.retry'), onPress: onRetry }] : []}
        />
      </ContentColumn>
    </View>
  );
}

function ReportFileView({ file, onRetry }: ReportFileProps): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { runTask, isPending } = useAction();
  const shareProps = {
    icon: 'share-variant-outline',
    label: t('common.share'),
    isBusy: isPending,
    onPress: () => runTask(() => shareSheet.shareFile(file.path, PDF_MIME_TYPE)),
  } as const;
  const errorView = (
    <EmptyState
      icon="alert-circle-outline"
      title={t('reports.previewFailed.title')}
      body={t('reports.previewFailed.body')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <Button variant="outlined" {...shareProps} />
    </EmptyState>
  );
  return (
    <>
      <PhotoWarning file={file} onRetry={onRetry} />
      <PdfViewer
        path={file.path}
        sizeBytes={file.sizeBytes}
        action={<Button {...shareProps} />}
        errorView={errorView}
      />
    </>
  );
}

export function ReportPreviewScreen({
  navigation,
  route: { params: request },
}: ScreenProps<'ReportPreview'>): ReactNode {
  const { t } = useTranslation();
  const { query, progress } = useReportFile(request);
  const { data: file, error, isFetching, refetch } = query;

  function renderError(): ReactNode {
    const reason = error instanceof AppError ? error.options.reason : undefined;
    const hasPhotos = request.includesPhotos && !request.isRecordsOnly && reason !== 'NO_PHOTOS';
    return (
      <ErrorState error={error} onRetry={reason === 'TOO_MANY_PHOTOS' ? undefined : refetch}>
        {hasPhotos && (
          <Button
            label={t('reports.withoutPhotos')}
            onPress={() => navigation.setParams({ includesPhotos: false })}
          />
        )}
        <Button
          variant={hasPhotos ? 'outlined' : 'filled'}
          label={t('reports.changeOptions')}
          onPress={navigation.goBack}
        />
      </ErrorState>
    );
  }

  function renderContent(): ReactNode {
    if (error && !isFetching) {
      return renderError();
    }
    if (file && !isFetching) {
      return <ReportFileView key={file.path} file={file} onRetry={refetch} />;
    }
    // A report of one part has no progress to show.
    const fraction = progress.fraction > 0 ? progress.fraction : undefined;
    return <ProgressView title={t(`reports.steps.${progress.step}`)} fraction={fraction} />;
  }

  return <Screen title={t('reports.previewTitle')}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  warning: { paddingVertical: SPACING.sm },
});
