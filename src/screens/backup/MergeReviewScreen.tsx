import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/content/Text';
import { CheckboxRow } from '../../components/controls/ToggleRows';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { useDeletionDecisions, useMergeBackup, useMergePreview } from '../../hooks/useBackupImport';
import type { MergePreview } from '../../services/backup/previewImport';
import { formatCraftNames } from './backupText';
import { BackupProgressView, PreviewView } from './components/BackupProgressView';
import { BackupSourceCard } from './components/BackupSourceCard';
import { DeletedCraftCards } from './components/DeletedCraftCards';
import { MergeCountsCard } from './components/MergeCountsCard';
import { MergeFooter } from './components/MergeFooter';
import { MergeListCard } from './components/MergeListCard';
import { MergeWarnings } from './components/MergeWarnings';
import { MissingFileNotices } from './components/MissingFileNotices';
import { useImportScreen } from './useImportScreen';

function MergeReview({ preview }: { preview: MergePreview }): ReactNode {
  const { t } = useTranslation();
  const { formScreen, progress, applyImport } = useImportScreen(
    useMergeBackup(),
    t('backup.merge.done'),
  );
  const { decisions, undeletedIds } = useDeletionDecisions();
  const [isJoinConfirmed, setIsJoinConfirmed] = useState(false);
  const { craftList, deletedCraft, unnamedVesselCraft } = preview;
  // After a decision, `preview` is stale until the next comparison has finished.
  const hasChanges = preview.hasChanges || undeletedIds.length > 0;
  const needsJoinConfirmation = unnamedVesselCraft.length > 0;

  function getBlockingMessage(): string | null {
    if (needsJoinConfirmation && !isJoinConfirmed) {
      return t('backup.merge.sameCraftRequired');
    }
    const undecided = deletedCraft.find(({ craft }) => !decisions[craft.id]);
    return undecided
      ? t('backup.merge.decisionRequired', { name: formatCraftNames([undecided.craft], craftList) })
      : null;
  }

  if (progress) {
    return <BackupProgressView progress={progress} />;
  }
  return (
    <ScreenContent
      footer={
        <MergeFooter
          error={formScreen.error}
          blockingMessage={getBlockingMessage()}
          hasChanges={hasChanges}
          onApply={() => formScreen.runTask(applyImport)}
        />
      }
    >
      <BackupSourceCard />
      <MergeWarnings preview={preview} />
      {needsJoinConfirmation && (
        <ListCard>
          <CheckboxRow
            title={t('backup.merge.sameCraft')}
            subtitle={t('backup.merge.sameCraftHint', {
              craftNames: formatCraftNames(unnamedVesselCraft, craftList),
            })}
            value={isJoinConfirmed}
            onChange={setIsJoinConfirmed}
          />
        </ListCard>
      )}
      {/* Above the counts, which grow with each answer and would move the next question. */}
      <DeletedCraftCards summary={preview} />
      <MergeCountsCard preview={preview} />
      <MergeListCard listName="replacedValues" summary={preview} />
      <MergeListCard listName="deletedRecords" summary={preview} />
      <MergeListCard listName="joinedRecords" summary={preview} />
      <MissingFileNotices />
      {hasChanges && <Caption align="center">{t('backup.merge.footnote')}</Caption>}
    </ScreenContent>
  );
}

export function MergeReviewScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.merge.title')} backIcon="close">
      <PreviewView query={useMergePreview()}>
        {preview => <MergeReview preview={preview} />}
      </PreviewView>
    </Screen>
  );
}
