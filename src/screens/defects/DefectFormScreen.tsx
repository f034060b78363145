import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { QueryView } from '../../components/feedback/QueryView';
import { FormSwitchRow, FormTextField } from '../../components/forms/FormFields';
import { Card, ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/lists/ListRow';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../domain/defects/defectForm';
import type { DefectFormData } from '../../domain/defects/defectViews';
import { hasErrorCode } from '../../domain/errors';
import { useDefectFormData } from '../../hooks/useDefects';
import { useLocalDay } from '../../hooks/useLocalDay';
import { summarizeDefectDates } from '../../i18n/defectText';
import type { ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';
import { DefectDetailsCard } from './components/DefectDetailsCard';
import { DefectMenu } from './components/DefectMenu';
import { DefectStatusCard } from './components/DefectStatusCard';
import { OtherCraftCards } from './components/OtherCraftCards';
import { PhotoField } from './components/PhotoField';
import { RestoredDraftNotice } from './components/RestoredDraftNotice';
import { TitleSuggestions } from './components/TitleSuggestions';
import { UpdatesCard } from './components/UpdatesCard';
import { useDefectEditor } from './useDefectEditor';
import { useFormPhotos } from './useFormPhotos';

const STATUS_ACTIONS = {
  ACTIVE: { labelKey: 'defects.form.markCompleted', nextStatus: 'COMPLETED' },
  COMPLETED: { labelKey: 'defects.form.reopen', nextStatus: 'ACTIVE' },
} as const;

function CloseOutLink({ defectId }: { defectId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <LinkRow
        icon="check-circle-outline"
        title={t('defects.closeOut.title')}
        subtitle={t('defects.closeOut.hint')}
        onPress={() => navigation.navigate('CloseOutForm', { defectId })}
      />
    </ListCard>
  );
}

function DefectFormContent({ data, title }: { data: DefectFormData; title: string }): ReactNode {
  const { t } = useTranslation();
  const localDay = useLocalDay();
  const { craft, defect, otherCraft, updates } = data;
  const editor = useDefectEditor(data);
  const { form, formScreen, isRestored, submitForm } = editor;
  const photoActions = useFormPhotos(form);
  const statusAction = defect && STATUS_ACTIONS[defect.status];
  const statusButton = statusAction && (
    <Button
      variant="outlined"
      label={t(statusAction.labelKey)}
      isDisabled={formScreen.isPending}
      onPress={() => formScreen.runTask(() => submitForm({ status: statusAction.nextStatus }))}
    />
  );

  return (
    <Screen
      title={title}
      backIcon="close"
      actions={defect && <DefectMenu defect={defect} data={data} editor={editor} />}
    >
      <CraftStrip
        craft={craft}
        detail={defect ? summarizeDefectDates(defect, localDay) : undefined}
      />
      <FormContent formScreen={formScreen} onSubmit={submitForm} footerAccessory={statusButton}>
        {isRestored && <RestoredDraftNotice />}
        {defect?.status === 'COMPLETED' && <CloseOutLink defectId={defect.id} />}
        <Card>
          <FormTextField
            form={form}
            name="title"
            nextName="notes"
            multiline
            label={t('defects.form.title')}
            placeholder={t('defects.form.titlePlaceholder')}
            characterLimit={MAX_TITLE_LENGTH}
            autoFocus={!defect && !isRestored}
          />
          {!defect && <TitleSuggestions form={form} />}
          <PhotoField form={form} formScreen={formScreen} photoActions={photoActions} />
          <FormSwitchRow
            form={form}
            name="isCritical"
            icon="alert-outline"
            title={t('defects.critical')}
          />
          <FormTextField
            form={form}
            name="notes"
            multiline
            submitBehavior="newline"
            label={t('common.notes')}
            placeholder={t('defects.form.notesPlaceholder')}
            characterLimit={MAX_NOTES_LENGTH}
          />
        </Card>
        {defect && (
          <UpdatesCard
            form={form}
            defectId={defect.id}
            updates={updates}
            onOpenPhoto={photoActions.openViewer}
          />
        )}
        <DefectDetailsCard form={form} data={data} />
        {!defect && otherCraft.length > 0 && (
          <OtherCraftCards form={form} otherCraft={otherCraft} />
        )}
        <DefectStatusCard form={form} defect={defect} />
      </FormContent>
    </Screen>
  );
}

export function DefectFormScreen({ route: { params } }: ScreenProps<'DefectForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useDefectFormData(params);
  const title = t(params.defectId ? 'defects.form.editTitle' : 'defects.form.newTitle');
  // The form renders its own header, because the menu acts on the form's input.
  if (query.data && !hasErrorCode(query.error, 'RECORD_NOT_FOUND')) {
    return <DefectFormContent data={query.data} title={title} />;
  }
  return (
    <Screen title={title} backIcon="close">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
