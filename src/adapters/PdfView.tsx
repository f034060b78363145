import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';
import { useColors } from '../theme/ThemeProvider';
import type { PdfViewProps } from '../types/platform';
import { toFileUri } from './fileUri';

const FIT_WIDTH = 0;

export function PdfView({ path, onPageChange, onError }: PdfViewProps): ReactNode {
  const colors = useColors();
  return (
    <Pdf
      source={{ uri: toFileUri(path) }}
      fitPolicy={FIT_WIDTH}
      // The default indicator is a download percentage.
      renderActivityIndicator={() => <ActivityIndicator color={colors.accent} />}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={() => onError()}
      style={{ flex: 1, backgroundColor: colors.inset }}
    />
  );
}
