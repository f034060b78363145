import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CraftRecordCounts } from '../../../domain/craft/craftOverview';
import { useDeleteCraft } from '../../../hooks/useCraft';
import { useCraftDraftCount } from '../../../hooks/useDefects';
import type { FormScreen } from '../../../hooks/useFormScreen';
import { formatList } from '../../../i18n/format';
import type { Craft } from '../../../types/entities';
import { DeleteButton } from '../../shared/DeleteButton';

const COUNT_KEYS = ['defectCount', 'photoCount', 'gearEntryCount', 'inspectionCount'] as const;

interface DeleteCraftButtonProps {
  craft: Craft;
  recordCounts: CraftRecordCounts;
  formScreen: FormScreen;
}

export function DeleteCraftButton({
  craft: { id, name },
  recordCounts,
  formScreen,
}: DeleteCraftButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteCraft = useDeleteCraft();
  const records = formatList(
    COUNT_KEYS.filter(key => recordCounts[key] > 0).map(key =>
      t(`common.${key}`, { count: recordCounts[key] }),
    ),
  );
  const draftCount = useCraftDraftCount(id);
  const consequences = [
    records && t('craft.form.deleteBody', { records }),
    draftCount > 0 && t('craft.form.deleteDraftNote', { count: draftCount }),
  ];

  async function deleteAndClose(): Promise<void> {
    await deleteCraft(id);
    formScreen.closeScreen(t('common.deleted', { name }), () =>
      navigation.dispatch(StackActions.popToTop()),
    );
  }

  return (
    <DeleteButton
      formScreen={formScreen}
      question={t('common.deleteQuestion', { name })}
      consequence={consequences.filter(Boolean).join(' ') || t('craft.form.deleteEmptyBody')}
      onDelete={deleteAndClose}
    />
  );
}
