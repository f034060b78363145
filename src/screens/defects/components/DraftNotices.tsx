import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CraftChoiceDialog } from '../../../components/craft/CraftChoiceDialog';
import { useConfirmation } from '../../../components/feedback/ConfirmProvider';
import { Notice } from '../../../components/feedback/Notice';
import type { RecoverableDraft } from '../../../domain/defects/defectViews';
import { useAction } from '../../../hooks/useAction';
import { useDiscardDraft, useRecoverableDrafts } from '../../../hooks/useDefects';
import { getCraftLabels, joinDetails } from '../../../i18n/format';
import type { Craft } from '../../../types/entities';

function DraftNotice({
  draft,
  craft,
  craftList,
}: RecoverableDraft & { craftList: Craft[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const discardDraft = useDiscardDraft();
  const { runTask } = useAction();
  const [isChoosingCraft, setIsChoosingCraft] = useState(false);
  const photoCount = draft.changes.addedPhotos.length;

  function openForm(craftId: string, defectId?: string): void {
    setIsChoosingCraft(false);
    navigation.navigate('DefectForm', { craftId, defectId, draftId: draft.id });
  }

  function continueDraft(): void {
    if (!craft) {
      setIsChoosingCraft(true);
    } else if (draft.update && draft.defectId) {
      const routeName = draft.update.kind === 'COMPLETED' ? 'CloseOutForm' : 'DefectUpdateForm';
      navigation.navigate(routeName, { defectId: draft.defectId });
    } else {
      openForm(craft.id, draft.defectId ?? undefined);
    }
  }

  async function confirmDiscard(): Promise<void> {
    if (
      await requestConfirmation({
        title: t('common.discard.title'),
        body: t('common.discard.body'),
        confirmLabel: t('common.discard.confirm'),
      })
    ) {
      await runTask(() => discardDraft(draft.id));
    }
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="pencil-outline"
        title={t(draft.update ? 'defects.draft.updateTitle' : 'defects.draft.title')}
        body={joinDetails([
          craft && (getCraftLabels(craftList).get(craft.id) ?? craft.name),
          craft?.vesselName,
          draft.title,
          photoCount > 0 && t('common.photoCount', { count: photoCount }),
        ])}
        actions={[
          { label: t('defects.draft.continue'), onPress: continueDraft },
          { label: t('common.discard.confirm'), onPress: confirmDiscard },
        ]}
      />
      {isChoosingCraft && (
        <CraftChoiceDialog
          title={t('defects.chooseCraft')}
          body={t('defects.draft.chooseCraftBody')}
          craftList={craftList}
          onChoose={openForm}
          onCancel={() => setIsChoosingCraft(false)}
        />
      )}
    </>
  );
}

/** Offers each draft of an interrupted form. */
export function DraftNotices({ craftList }: { craftList: Craft[] }): ReactNode {
  const { data: offers = [] } = useRecoverableDrafts();
  return offers.map(offer => <DraftNotice key={offer.draft.id} craftList={craftList} {...offer} />);
}
