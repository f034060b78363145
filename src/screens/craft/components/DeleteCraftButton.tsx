import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/ConfirmProvider';
import { useAction } from '../../../hooks/useAction';
import { useCountCraftRecords, useDeleteCraft } from '../../../hooks/useCraft';
import type { FormScreen } from '../../../hooks/useFormScreen';
import { formatList } from '../../../i18n/format';
import type { Craft } from '../../../types/entities';

const COUNT_KEYS = ['defectCount', 'photoCount', 'gearEntryCount', 'inspectionCount'] as const;

export function DeleteCraftButton({
  craft,
  formScreen,
}: {
  craft: Craft;
  formScreen: FormScreen;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const countCraftRecords = useCountCraftRecords();
  const deleteCraft = useDeleteCraft();
  const { runTask } = useAction();

  async function confirmDelete(): Promise<void> {
    const counts = await countCraftRecords(craft.id);
    const records = formatList(
      COUNT_KEYS.filter(key => counts[key] > 0).map(key =>
        t(`common.${key}`, { count: counts[key] }),
      ),
    );
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteQuestion', { name: craft.name }),
      body: records ? t('craft.form.deleteBody', { records }) : t('craft.form.deleteEmptyBody'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await formScreen.runTask(async () => {
        await deleteCraft(craft.id);
        formScreen.closeScreen(t('craft.form.deleted', { name: craft.name }), () =>
          navigation.dispatch(StackActions.popToTop()),
        );
      });
    }
  }

  return (
    <Button
      variant="text"
      icon="trash-can-outline"
      label={t('common.delete')}
      onPress={() => runTask(confirmDelete)}
    />
  );
}
