import { StackActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/content/Text';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { TextField } from '../../components/forms/TextField';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { MAX_CRAFT_NAME_LENGTH } from '../../domain/craft/craftForm';
import type { RowProgress } from '../../domain/spreadsheets/parseRows';
import { DEFAULT_IMPORT_ANSWERS } from '../../domain/spreadsheets/planImport';
import { collapseWhitespace } from '../../domain/text/names';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useServices } from '../../hooks/useServices';
import { useImportPreview, useImportSpreadsheet } from '../../hooks/useSpreadsheets';
import { useStores } from '../../hooks/useStores';
import type { ImportPreview } from '../../services/spreadsheets/importSpreadsheet';
import { MergeCountsCard } from '../backup/components/MergeCountsCard';
import { MergeFooter } from '../backup/components/MergeFooter';
import { MergeReplacedValuesCard } from '../backup/components/MergeReplacedValuesCard';
import type { ScreenProps } from '../routes';
import { CraftQuestions } from './components/CraftQuestions';
import { ProblemsNotice } from './components/ProblemsNotice';
import { RowProgressView } from './components/RowProgressView';

/** This screen and the one that maps the columns. */
const IMPORT_SCREEN_COUNT = 2;

export function SpreadsheetReviewScreen({
  navigation,
}: ScreenProps<'SpreadsheetReview'>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { spreadsheetImport } = useStores();
  // The store is cleared while this screen is still closing.
  const [rows] = useState(spreadsheetImport.getState().rows);
  const [answers, setAnswers] = useState(DEFAULT_IMPORT_ANSWERS);
  const [vesselName, setVesselName] = useState('');
  const [progress, setProgress] = useState<RowProgress>();
  const query = useImportPreview(rows, answers, setProgress);
  const importSpreadsheet = useImportSpreadsheet();
  const formScreen = useFormScreen(false);

  function returnToCaller(): void {
    navigation.dispatch(StackActions.pop(IMPORT_SCREEN_COUNT));
  }

  async function applyImport(): Promise<void> {
    setProgress(undefined);
    const newVesselName = collapseWhitespace(vesselName) || undefined;
    await importSpreadsheet({ rows, answers, newVesselName }, setProgress);
    haptics.triggerFeedback('success');
    formScreen.closeScreen(t('spreadsheets.review.done'), returnToCaller);
  }

  function renderReview(preview: ImportPreview): ReactNode {
    const { summary, problems, storedCraft, vesselKey } = preview;
    const hasChanges = summary.counts.length > 0;
    const footer = (
      <MergeFooter
        error={formScreen.error}
        blockingMessage={null}
        hasChanges={hasChanges}
        isStale={query.isPlaceholderData}
        applyLabel={t('spreadsheets.review.apply')}
        onApply={() => formScreen.runTask(applyImport)}
        onDone={returnToCaller}
      />
    );
    return (
      <ScreenContent footer={footer}>
        <ProblemsNotice problems={problems} />
        {storedCraft.length === 0 && vesselKey === '' && (
          <Card>
            <TextField
              label={t('craft.form.vesselName')}
              value={vesselName}
              maxLength={MAX_CRAFT_NAME_LENGTH}
              autoCapitalize="words"
              returnKeyType="done"
              onChangeText={setVesselName}
            />
          </Card>
        )}
        <CraftQuestions
          preview={preview}
          answers={answers}
          onChange={changes => setAnswers({ ...answers, ...changes })}
        />
        {!hasChanges && problems.length < rows.length && (
          <Notice
            tone="success"
            icon="check-circle-outline"
            title={t('spreadsheets.review.nothingNewTitle')}
            body={t('spreadsheets.review.nothingNewBody')}
          />
        )}
        <MergeCountsCard summary={summary} />
        <MergeReplacedValuesCard summary={summary} />
        {hasChanges && <Caption align="center">{t('spreadsheets.review.footnote')}</Caption>}
      </ScreenContent>
    );
  }

  return (
    <Screen title={t('spreadsheets.review.title')}>
      {query.isPending || formScreen.isPending ? (
        <RowProgressView step={query.isPending ? 'COMPARING' : 'SAVING'} progress={progress} />
      ) : (
        <QueryView query={query}>{renderReview}</QueryView>
      )}
    </Screen>
  );
}
