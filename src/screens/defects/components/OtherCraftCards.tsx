import { useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '../../../components/controls/ToggleRows';
import { FormCraftSelector } from '../../../components/forms/FormFields';
import { useScrollIntoView } from '../../../components/forms/FormScrollView';
import { Card, ListCard } from '../../../components/layout/Card';
import type { DefectForm } from '../../../hooks/useDefectDraft';
import type { Craft } from '../../../types/entities';

interface OtherCraftCardsProps {
  form: DefectForm;
  /** The craft that can get a copy of a new defect. */
  otherCraft: Craft[];
}

export function OtherCraftCards({ form, otherCraft }: OtherCraftCardsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'isOnOtherCraft' });
  const scrollIntoView = useScrollIntoView();
  const selectorRef = useRef<View>(null);
  // A restored draft shows the selector from the start, which must not scroll the form.
  const isScrollPendingRef = useRef(false);

  function changeIsOnOtherCraft(isOnOtherCraft: boolean): void {
    isScrollPendingRef.current = isOnOtherCraft;
    field.onChange(isOnOtherCraft);
    form.setValue('otherCraftIds', [], { shouldDirty: true });
  }

  function handleSelectorLayout(): void {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      scrollIntoView(selectorRef);
    }
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="content-copy"
          title={t('defects.form.otherCraft')}
          subtitle={t('defects.form.otherCraftHint')}
          value={field.value}
          onChange={changeIsOnOtherCraft}
        />
      </ListCard>
      {field.value && (
        <View ref={selectorRef} collapsable={false} onLayout={handleSelectorLayout}>
          <Card>
            <FormCraftSelector
              form={form}
              name="otherCraftIds"
              title={t('craft.title')}
              craftList={otherCraft}
            />
          </Card>
        </View>
      )}
    </>
  );
}
