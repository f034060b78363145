import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { buildUpdateDraft } from '../../domain/defects/defectChanges';
import type { UpdateFormData } from '../../domain/defects/defectViews';
import {
  buildUpdateFormSchema,
  getBlankUpdateValues,
  getCloseOutValues,
  getUpdateDateRange,
  type UpdateFormValues,
} from '../../domain/defects/updateForm';
import { useDraftFormScreen } from '../../hooks/useDefectDraft';
import { useSaveUpdate, useUpdateFormData } from '../../hooks/useDefects';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { usePreference, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';
import { RestoredDraftNotice } from './components/RestoredDraftNotice';
import { UpdateFields, type UpdateVariant } from './components/UpdateFields';

interface UpdateFormProps {
  variant: UpdateVariant;
  data: UpdateFormData;
  draftId: string;
}

function UpdateForm({ variant, data, draftId }: UpdateFormProps): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const localDay = useLocalDay();
  const authorName = usePreference('inspectorName');
  const { craft, defect, updates, photos, draftValues } = data;
  const [baseValues] = useState(() =>
    variant === 'closeOut'
      ? getCloseOutValues(data, authorName, localDay)
      : getBlankUpdateValues(authorName, localDay.today),
  );
  const [isRestored] = useState(draftValues !== undefined);
  const dateRange = getUpdateDateRange(defect, updates, baseValues, localDay.today);
  const form = useSchemaForm(buildUpdateFormSchema(dateRange), draftValues ?? baseValues);
  const formScreen = useDraftFormScreen(form, {
    draftId,
    isRestored,
    buildDraft: values => (isEqual(values, baseValues) ? null : buildUpdateDraft(defect, values)),
  });
  const saveUpdate = useSaveUpdate();

  async function saveAndClose(values: UpdateFormValues): Promise<void> {
    await formScreen.closeDraft(() => saveUpdate({ defectId: defect.id, draftId, values }));
    // A corrected close-out can carry a colleague's name, which must not become the user's.
    if (values.authorName !== baseValues.authorName) {
      preferences.setState({ inspectorName: values.authorName });
    }
    formScreen.closeScreen(t(`defects.${variant}.saved`));
  }

  return (
    <>
      <CraftStrip craft={craft} detail={defect.title} />
      <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(saveAndClose)}>
        {isRestored && <RestoredDraftNotice />}
        <UpdateFields
          variant={variant}
          form={form}
          formScreen={formScreen}
          latestDate={dateRange.latestDate}
          storedPhotoCount={photos.length}
        />
      </FormContent>
    </>
  );
}

interface UpdateScreenProps {
  variant: UpdateVariant;
  title: string;
  defectId: string;
}

function UpdateScreen({ variant, title, defectId }: UpdateScreenProps): ReactNode {
  const draftId = `${defectId}:${variant}`;
  return (
    <Screen title={title} backIcon="close">
      <QueryView query={useUpdateFormData(defectId, draftId)}>
        {data => <UpdateForm variant={variant} data={data} draftId={draftId} />}
      </QueryView>
    </Screen>
  );
}

export function DefectUpdateFormScreen({ route }: ScreenProps<'DefectUpdateForm'>): ReactNode {
  const { t } = useTranslation();
  return <UpdateScreen variant="updates" title={t('defects.updates.add')} {...route.params} />;
}

/** Records or corrects what was done, on which day, and the "after" photo. */
export function CloseOutFormScreen({ route }: ScreenProps<'CloseOutForm'>): ReactNode {
  const { t } = useTranslation();
  return <UpdateScreen variant="closeOut" title={t('defects.closeOut.title')} {...route.params} />;
}
