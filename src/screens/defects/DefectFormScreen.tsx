import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { FormTextField } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../domain/defects/defectForm';
import type { DefectFormData } from '../../domain/defects/defectViews';
import { useDefectFormData } from '../../hooks/useDefects';
import type { ScreenProps } from '../routes';
import { DeleteButton } from '../shared/DeleteButton';
import { FormContent } from '../shared/FormContent';
import { DefectDetailsCard } from './components/DefectDetailsCard';
import { DefectOptionsCard } from './components/DefectOptionsCard';
import { PhotoField } from './components/PhotoField';
import { TitleSuggestions } from './components/TitleSuggestions';
import { useDefectEditor } from './useDefectEditor';

const STATUS_ACTIONS = {
  ACTIVE: { labelKey: 'defects.form.markCompleted', nextStatus: 'COMPLETED' },
  COMPLETED: { labelKey: 'defects.form.reopen', nextStatus: 'ACTIVE' },
} as const;

function DefectFormContent({ data }: { data: DefectFormData }): ReactNode {
  const { t } = useTranslation();
  const { craft, defect, otherCraft, baseValues } = data;
  const { form, formScreen, isRestored, writeDraft, submitForm, deleteAndClose } =
    useDefectEditor(data);
  const statusAction = defect && STATUS_ACTIONS[defect.status];
  const statusButton = statusAction && (
    <Button
      variant="outlined"
      label={t(statusAction.labelKey)}
      isDisabled={formScreen.isPending}
      onPress={() => formScreen.runTask(() => submitForm(statusAction.nextStatus))}
    />
  );

  return (
    <>
      <CraftStrip craft={craft} />
      <FormContent formScreen={formScreen} onSubmit={submitForm} footerAccessory={statusButton}>
        {isRestored && (
          <Notice
            tone="warning"
            icon="pencil-outline"
            title={t('defects.draft.restoredTitle')}
            body={t('defects.draft.restoredBody')}
          />
        )}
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
          <PhotoField form={form} formScreen={formScreen} writeDraft={writeDraft} />
          <FormTextField
            form={form}
            name="notes"
            multiline
            label={t('common.notes')}
            placeholder={t('defects.form.notesPlaceholder')}
            characterLimit={MAX_NOTES_LENGTH}
          />
        </Card>
        <DefectDetailsCard form={form} data={data} />
        <DefectOptionsCard form={form} otherCraft={defect ? [] : otherCraft} />
        {defect && (
          <DeleteButton
            formScreen={formScreen}
            question={t('defects.form.deleteTitle')}
            consequence={t('defects.form.deleteBody', {
              title: defect.title,
              count: baseValues.photos.length,
            })}
            onDelete={() => deleteAndClose(defect.id)}
          />
        )}
      </FormContent>
    </>
  );
}

export function DefectFormScreen({ route: { params } }: ScreenProps<'DefectForm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(params.defectId ? 'defects.form.editTitle' : 'defects.form.newTitle')}
      backIcon="close"
    >
      <QueryView query={useDefectFormData(params)}>
        {data => <DefectFormContent data={data} />}
      </QueryView>
    </Screen>
  );
}
