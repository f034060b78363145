import { intersection } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/content/Text';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { useMergeDecisions } from '../../hooks/useMergeDecisions';
import {
  useMarkDeletionsReviewed,
  useMergeBackup,
  useMergePreview,
} from '../../hooks/useMergeReview';
import { BackupProgressView, PreviewView } from './components/BackupProgressView';
import { BackupSourceCard } from './components/BackupSourceCard';
import type { MergeCardProps } from './components/MergeCardProps';
import { MergeChanges } from './components/MergeChanges';
import { MergeFooter } from './components/MergeFooter';
import { getBlockingMessage, MergeQuestions } from './components/MergeQuestions';
import { MissingFileNotices } from './components/MissingFileNotices';
import { useImportScreen } from './useImportScreen';

/** `isStale` is true from an answer until the comparison that includes it has finished. */
function MergeReview({ isStale, ...cardProps }: MergeCardProps & { isStale: boolean }): ReactNode {
  const { t } = useTranslation();
  const { answers } = cardProps.decisions;
  // A later answer can remove a value from the list, and its "Keep mine" with it.
  const listedKeys = cardProps.preview.replacedValues.map(({ key }) => key);
  const keptValueKeys = intersection(answers.keptValueKeys, listedKeys);
  const markDeletionsReviewed = useMarkDeletionsReviewed();
  const { formScreen, progress, applyImport } = useImportScreen(
    useMergeBackup({ ...answers, keptValueKeys }),
    t('backup.merge.done'),
  );
  const hasChanges =
    cardProps.preview.hasChanges || answers.undeletedIds.length + answers.deletedIds.length > 0;

  async function finishReview(): Promise<void> {
    await markDeletionsReviewed(cardProps.preview);
    formScreen.closeScreen();
  }

  if (progress) {
    return <BackupProgressView progress={progress} />;
  }
  return (
    <ScreenContent
      footer={
        <MergeFooter
          error={formScreen.error}
          blockingMessage={getBlockingMessage(cardProps)}
          hasChanges={hasChanges}
          isStale={isStale}
          applyLabel={t('backup.merge.apply')}
          onApply={() => formScreen.runTask(applyImport)}
          onDone={() => formScreen.runTask(finishReview)}
        />
      }
    >
      <BackupSourceCard />
      {/* Above the changes, which grow with each answer and would move the next question. */}
      <MergeQuestions {...cardProps} />
      <MergeChanges {...cardProps} />
      <MissingFileNotices />
      {hasChanges && <Caption align="center">{t('backup.merge.footnote')}</Caption>}
    </ScreenContent>
  );
}

export function MergeReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const decisions = useMergeDecisions();
  const query = useMergePreview(decisions.answers);
  return (
    <Screen title={t('backup.merge.title')} backIcon="close">
      <PreviewView query={query}>
        {preview => (
          <MergeReview preview={preview} decisions={decisions} isStale={query.isPlaceholderData} />
        )}
      </PreviewView>
    </Screen>
  );
}
