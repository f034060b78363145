import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { CraftChoiceDialog } from '../../../components/craft/CraftChoiceDialog';
import { useIsTyping } from '../../../components/forms/keyboard';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { ScreenFooter } from '../../../components/layout/ScreenContent';
import { joinDetails } from '../../../i18n/format';
import type { Craft } from '../../../types/entities';

interface ViewChipsProps {
  attentionCount: number;
  isAttentionShown: boolean;
  onChange(isAttentionShown: boolean): void;
}

export function ViewChips({
  attentionCount,
  isAttentionShown,
  onChange,
}: ViewChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      <Chip
        label={t('gear.allItems')}
        isSelected={!isAttentionShown}
        onPress={() => onChange(false)}
      />
      <Chip
        label={joinDetails([t('gear.needsAttention'), String(attentionCount)])}
        isSelected={isAttentionShown}
        onPress={() => onChange(true)}
      />
    </ChipGroup>
  );
}

interface MatrixFooterProps {
  vesselKey: string;
  /** The craft whose detail screen shows the matrix. */
  craftId?: string;
  craftList: Craft[];
}

/** It gives its space to the results while the search field has the keyboard. */
export function MatrixFooter({ vesselKey, craftId, craftList }: MatrixFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingCraft, setIsChoosingCraft] = useState(false);
  if (useIsTyping()) {
    return null;
  }

  function openGearCount(countedCraftId: string): void {
    setIsChoosingCraft(false);
    navigation.navigate('GearCount', { craftId: countedCraftId });
  }

  return (
    <ScreenFooter>
      <EqualColumns minColumnWidth={130}>
        <Button
          variant="outlined"
          icon="cart-outline"
          label={t('gear.order.title')}
          onPress={() => navigation.navigate('OrderList', { vesselKey })}
        />
        <Button
          icon="clipboard-check-outline"
          label={t('gear.count.action')}
          onPress={() => (craftId ? openGearCount(craftId) : setIsChoosingCraft(true))}
        />
      </EqualColumns>
      {isChoosingCraft && (
        <CraftChoiceDialog
          title={t('gear.count.action')}
          craftList={craftList}
          onChoose={openGearCount}
          onCancel={() => setIsChoosingCraft(false)}
        />
      )}
    </ScreenFooter>
  );
}
