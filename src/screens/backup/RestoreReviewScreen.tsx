import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/forms/FormFields';
import { Card, ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/lists/ListRow';
import { buildRestoreFormSchema } from '../../domain/backup/backupForms';
import type { RestoreSummary } from '../../domain/backup/planRestore';
import { useRestoreBackup, useRestorePreview, useStagedBackup } from '../../hooks/useBackupImport';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RestorePreview } from '../../services/backup/restoreReview';
import { FormContent } from '../shared/FormContent';
import { formatCraftNames } from './backupText';
import { BackupProgressView, PreviewView } from './components/BackupProgressView';
import { BackupSourceCard } from './components/BackupSourceCard';
import { MissingFileNotices } from './components/MissingFileNotices';
import { RestoreComparisonCard } from './components/RestoreComparisonCard';
import { RestoreDateQuestion } from './components/RestoreDateQuestion';
import { useImportScreen } from './useImportScreen';

function LocalOnlyCraftNotice({ localOnlyCraft, localCraft }: RestoreSummary): ReactNode {
  const { t } = useTranslation();
  const { isPartial } = useStagedBackup().data;
  const craftNames = formatCraftNames(localOnlyCraft, localCraft);
  if (!isPartial && !craftNames) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t(isPartial ? 'backup.restore.partialTitle' : 'backup.restore.localOnlyCraftTitle')}
      body={
        craftNames
          ? t('backup.restore.localOnlyCraftBody', { craftNames })
          : t('backup.restore.partialBody')
      }
    />
  );
}

function RestoreForm({ preview }: { preview: RestorePreview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { futureStamp } = preview;
  const replacesCraft = preview.localCraft.length > 0;
  const form = useSchemaForm(
    buildRestoreFormSchema({ confirmation: replacesCraft, dateAnswer: futureStamp !== null }),
    { confirmation: '', dateAnswer: null },
  );
  const dateAnswer = useController({ control: form.control, name: 'dateAnswer' });
  const restoreBackup = useRestoreBackup();
  const { formScreen, progress, applyImport } = useImportScreen(
    onProgress => restoreBackup(dateAnswer.field.value === 'RIGHT', onProgress),
    t('backup.restore.done'),
    replacesCraft ? StackActions.popTo('Backup') : StackActions.popToTop(),
  );

  if (progress) {
    return <BackupProgressView progress={progress} />;
  }
  return (
    <FormContent
      formScreen={formScreen}
      onSubmit={form.handleSubmit(applyImport)}
      submitLabel={t(replacesCraft ? 'backup.restore.apply' : 'backup.restore.action')}
    >
      <BackupSourceCard />
      {futureStamp && (
        <RestoreDateQuestion
          futureStamp={futureStamp}
          answer={dateAnswer.field.value}
          error={dateAnswer.fieldState.error?.message}
          onChange={dateAnswer.field.onChange}
        />
      )}
      <LocalOnlyCraftNotice {...preview} />
      {replacesCraft && (
        <ListCard>
          <LinkRow
            icon="call-merge"
            title={t('backup.restore.mergeInstead')}
            subtitle={t('backup.restore.mergeInsteadHint')}
            onPress={() => navigation.dispatch(StackActions.replace('MergeReview'))}
          />
        </ListCard>
      )}
      <RestoreComparisonCard summary={preview} />
      <MissingFileNotices />
      {replacesCraft && (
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
      )}
    </FormContent>
  );
}

export function RestoreReviewScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.restore.title')} backIcon="close">
      <PreviewView query={useRestorePreview()}>
        {preview => <RestoreForm preview={preview} />}
      </PreviewView>
    </Screen>
  );
}
