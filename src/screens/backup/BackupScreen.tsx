import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { QueryView } from '../../components/feedback/QueryView';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { LinkRow } from '../../components/lists/ListRow';
import { useBackupOverview } from '../../hooks/useBackup';
import type { BackupOverview } from '../../services/backup/backupOverview';
import { SpreadsheetSection } from '../spreadsheets/components/SpreadsheetSection';
import { BackupProgressView } from './components/BackupProgressView';
import { DeviceNameCard, ExportStatusCard } from './components/BackupStatusCards';
import { ExportFooter } from './components/ExportFooter';
import { ExportOptionCards } from './components/ExportOptionCards';
import { UndoNotice } from './components/UndoNotice';
import { DEFAULT_EXPORT_SELECTION } from './exportSelection';
import { useBackupActions } from './useBackupActions';

function BackupContent({ overview }: { overview: BackupOverview }): ReactNode {
  const { t } = useTranslation();
  const { undoableImport, craftSizes, checklists } = overview;
  const [selection, setSelection] = useState(DEFAULT_EXPORT_SELECTION);
  const { error, progress, startExport, startImport, startUndo } = useBackupActions({
    hasCraft: craftSizes.length > 0,
    // An import or its undo can remove the selected craft.
    onRecordsReplace: () => setSelection(DEFAULT_EXPORT_SELECTION),
  });
  const hasRecords = craftSizes.length + checklists.ALL.count > 0;

  if (progress) {
    return <BackupProgressView progress={progress} />;
  }
  return (
    <ScreenContent
      footer={
        hasRecords && (
          <ExportFooter overview={overview} selection={selection} onExport={startExport} />
        )
      }
    >
      <ErrorNotice error={error} />
      {undoableImport && (
        <UndoNotice {...undoableImport} onUndo={() => startUndo(undoableImport.operation)} />
      )}
      {hasRecords && (
        <>
          <ExportStatusCard status={overview.status} />
          <ExportOptionCards overview={overview} selection={selection} onChange={setSelection} />
        </>
      )}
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
      <SpreadsheetSection />
      <DeviceNameCard deviceName={overview.deviceName} />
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
