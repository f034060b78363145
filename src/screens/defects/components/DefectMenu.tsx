import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../../components/controls/OverflowMenu';
import { CraftChoiceDialog } from '../../../components/craft/CraftChoiceDialog';
import { useConfirmation } from '../../../components/feedback/ConfirmProvider';
import type { DefectFormData } from '../../../domain/defects/defectViews';
import type { Defect } from '../../../types/entities';
import type { DefectEditor } from '../useDefectEditor';

interface DefectMenuProps {
  defect: Defect;
  data: DefectFormData;
  editor: DefectEditor;
}

/** The rare actions on an existing defect. */
export function DefectMenu({ defect, data, editor }: DefectMenuProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [isChoosingCraft, setIsChoosingCraft] = useState(false);
  const { runTask } = editor.formScreen;

  function moveToCraft(craftId: string): void {
    setIsChoosingCraft(false);
    void runTask(() => editor.submitForm({ targetCraftId: craftId }));
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('defects.form.deleteTitle'),
      body: t('defects.form.deleteBody', {
        title: defect.title,
        count: data.baseValues.photos.length,
      }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await runTask(() => editor.deleteAndClose(defect.id));
    }
  }

  const moveItem = {
    label: t('defects.move.action'),
    icon: 'swap-horizontal',
    onPress: () => setIsChoosingCraft(true),
  } as const;
  const deleteItem = {
    label: t('common.delete'),
    icon: 'trash-can-outline',
    onPress: confirmDelete,
  } as const;

  return (
    <>
      <OverflowMenu
        label={t('defects.form.menu')}
        items={data.otherCraft.length > 0 ? [moveItem, deleteItem] : [deleteItem]}
      />
      {isChoosingCraft && (
        <CraftChoiceDialog
          title={t('defects.move.action')}
          body={t('defects.move.body')}
          craftList={data.otherCraft}
          onChoose={moveToCraft}
          onCancel={() => setIsChoosingCraft(false)}
        />
      )}
    </>
  );
}
