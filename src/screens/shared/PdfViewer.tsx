import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Text } from '../../components/content/Text';
import { ErrorState } from '../../components/feedback/ErrorState';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Column } from '../../components/layout/Layout';
import { ScreenFooter, useSidePadding } from '../../components/layout/ScreenContent';
import { AppError } from '../../domain/errors';
import { useServices } from '../../hooks/useServices';
import { formatFileSize } from '../../i18n/format';
import { useColors } from '../../theme/ThemeProvider';

interface PdfViewerProps {
  path: string;
  sizeBytes: number;
  /** Shown beside the page number. */
  action?: ReactNode;
  /** Replaces the message for a file that does not open. */
  errorView?: ReactNode;
}

export function PdfViewer({ path, sizeBytes, action, errorView }: PdfViewerProps): ReactNode {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const colors = useColors();
  const sidePadding = useSidePadding(0);
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  const [error, setError] = useState<AppError | null>(null);

  if (error) {
    return errorView ?? <ErrorState error={error}>{action}</ErrorState>;
  }
  return (
    <>
      <Column isFlexible style={[sidePadding, { backgroundColor: colors.divider }]}>
        <PdfView
          path={path}
          onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
          onError={() =>
            setError(
              new AppError(
                'PDF_UNREADABLE',
                `PdfView cannot open the file: sizeBytes=${sizeBytes}`,
              ),
            )
          }
        />
      </Column>
      <ScreenFooter>
        <EqualColumns align="center">
          <Column align={action ? 'flex-start' : 'center'}>
            <Text variant="label">
              {position ? t('common.pageNumber', position) : t('common.loading')}
            </Text>
            <Caption>{formatFileSize(sizeBytes)}</Caption>
          </Column>
          {action}
        </EqualColumns>
      </ScreenFooter>
    </>
  );
}
