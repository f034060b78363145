import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { LinkRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { restoreFormSchema } from '../../domain/backup/backupForms';
import type { RestoreSummary } from '../../domain/backup/planRestore';
import { useRestoreBackup, useRestorePreview, useStagedBackup } from '../../hooks/useBackupImport';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormContent } from '../shared/FormContent';
import { formatCraftNames } from './backupText';
import { BackupProgressView, PreviewView } from './components/BackupProgressView';
import { BackupSourceCard } from './components/BackupSourceCard';
import { MissingFileNotices } from './components/MissingFileNotices';
import { RestoreComparisonCard } from './components/RestoreComparisonCard';
import { useImportScreen } from './useImportScreen';

function LostCraftNotice({ lostCraft, localCraft }: RestoreSummary): ReactNode {
  const { t } = useTranslation();
  const { isPartial } = useStagedBackup().data;
  const craftNames = formatCraftNames(lostCraft, localCraft);
  if (!isPartial && !craftNames) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t(isPartial ? 'backup.restore.partialTitle' : 'backup.restore.lostCraftTitle')}
      body={
        craftNames
          ? t('backup.restore.lostCraftBody', { craftNames })
          : t('backup.restore.partialBody')
      }
    />
  );
}

function RestoreForm({ summary }: { summary: RestoreSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(restoreFormSchema, { confirmation: '' });
  const { formScreen, progress, applyImport } = useImportScreen(
    useRestoreBackup(),
    t('backup.restore.done'),
  );

  if (progress) {
    return <BackupProgressView progress={progress} />;
  }
  return (
    <FormContent
      formScreen={formScreen}
      onSubmit={form.handleSubmit(applyImport)}
      submitLabel={t('backup.restore.apply')}
    >
      <BackupSourceCard />
      <LostCraftNotice {...summary} />
      {summary.localCraft.length > 0 && (
        <ListCard>
          <LinkRow
            icon="call-merge"
            title={t('backup.restore.mergeInstead')}
            subtitle={t('backup.restore.mergeInsteadHint')}
            onPress={() => navigation.dispatch(StackActions.replace('MergeReview'))}
          />
        </ListCard>
      )}
      <RestoreComparisonCard summary={summary} />
      <MissingFileNotices />
      <Card>
        <FormTextField
          form={form}
          name="confirmation"
          label={t('backup.restore.wordLabel')}
          hint={t('backup.undo.body')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
    </FormContent>
  );
}

export function RestoreReviewScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.restore.title')} backIcon="close">
      <PreviewView query={useRestorePreview()}>
        {summary => <RestoreForm summary={summary} />}
      </PreviewView>
    </Screen>
  );
}
