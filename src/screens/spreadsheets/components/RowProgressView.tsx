import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressView } from '../../../components/feedback/ProgressView';
import type { RowProgress } from '../../../domain/spreadsheets/parseRows';

interface RowProgressViewProps {
  step: 'CHECKING' | 'COMPARING' | 'SAVING';
  progress?: RowProgress;
}

export function RowProgressView({ step, progress }: RowProgressViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressView
      title={t(`spreadsheets.steps.${step}`)}
      detail={progress && t('spreadsheets.rowProgress', progress)}
      fraction={progress && progress.doneCount / progress.totalCount}
    />
  );
}
