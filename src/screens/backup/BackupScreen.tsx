import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { QueryView } from '../../components/feedback/QueryView';
import { showSuccessToast } from '../../components/feedback/Toast';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { LinkRow } from '../../components/lists/ListRow';
import {
  useBackupOverview,
  useBackupProgress,
  useExportBackup,
  useUndoImport,
} from '../../hooks/useBackup';
import { usePickBackup } from '../../hooks/useBackupImport';
import { useFormScreen } from '../../hooks/useFormScreen';
import type { BackupOverview } from '../../services/backup/backupOverview';
import type { ProgressListener } from '../../services/backup/backupProgress';
import type { ImportOperation } from '../../types/entities';
import { BackupProgressView } from './components/BackupProgressView';
import { BackupStatusCard } from './components/BackupStatusCard';
import { ExportFooter } from './components/ExportFooter';
import { ExportOptionCards } from './components/ExportOptionCards';
import { UndoNotice } from './components/UndoNotice';
import { DEFAULT_EXPORT_SELECTION } from './exportSelection';

function BackupContent({ overview }: { overview: BackupOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formScreen = useFormScreen(false);
  const { progress, trackProgress } = useBackupProgress();
  const exportBackup = useExportBackup();
  const pickBackup = usePickBackup();
  const undoImport = useUndoImport();
  const [selection, setSelection] = useState(DEFAULT_EXPORT_SELECTION);
  const { undoableImport, craftSizes, checklistCount } = overview;
  const hasRecords = craftSizes.length + checklistCount > 0;

  function startTask(task: (onProgress: ProgressListener) => Promise<void>): void {
    void formScreen.runTask(() => trackProgress(task));
  }

  function startImport(operation: ImportOperation): void {
    startTask(async onProgress => {
      if (await pickBackup(operation, onProgress)) {
        // The import can remove the selected craft.
        setSelection(DEFAULT_EXPORT_SELECTION);
        navigation.navigate(operation === 'MERGE' ? 'MergeReview' : 'RestoreReview');
      }
    });
  }

  function startUndo(operation: ImportOperation): void {
    startTask(async onProgress => {
      onProgress({ step: 'SAVING' });
      await undoImport();
      setSelection(DEFAULT_EXPORT_SELECTION);
      showSuccessToast(t(`backup.undo.done.${operation}`));
    });
  }

  if (progress) {
    return <BackupProgressView progress={progress} />;
  }
  return (
    <ScreenContent
      footer={
        hasRecords && (
          <ExportFooter
            overview={overview}
            selection={selection}
            onExport={options => startTask(onProgress => exportBackup(options, onProgress))}
          />
        )
      }
    >
      <ErrorNotice error={formScreen.error} />
      {undoableImport && (
        <UndoNotice {...undoableImport} onUndo={() => startUndo(undoableImport.operation)} />
      )}
      <BackupStatusCard overview={overview} />
      <SectionHeading title={t('backup.import.heading')} />
      <ListCard>
        <LinkRow
          icon="call-merge"
          title={t('backup.merge.action')}
          subtitle={t('backup.merge.hint')}
          onPress={() => startImport('MERGE')}
        />
        <LinkRow
          icon="backup-restore"
          title={t('backup.restore.action')}
          subtitle={t('backup.restore.hint')}
          onPress={() => startImport('RESTORE')}
        />
      </ListCard>
      {hasRecords && (
        <ExportOptionCards overview={overview} selection={selection} onChange={setSelection} />
      )}
    </ScreenContent>
  );
}

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.title')}>
      <QueryView query={useBackupOverview()}>
        {overview => <BackupContent overview={overview} />}
      </QueryView>
    </Screen>
  );
}
