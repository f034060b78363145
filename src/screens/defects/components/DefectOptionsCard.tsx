import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/controls/ToggleRows';
import { CraftSelector } from '../../../components/craft/CraftSelector';
import { FormSwitchRow } from '../../../components/forms/FormFields';
import { Card, ListCard } from '../../../components/layout/Card';
import type { DefectForm } from '../../../hooks/useDefectDraft';
import type { Craft } from '../../../types/entities';

interface DefectOptionsCardProps {
  form: DefectForm;
  /** The craft that can get a copy of the defect. */
  otherCraft: Craft[];
}

export function DefectOptionsCard({ form, otherCraft }: DefectOptionsCardProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'otherCraftIds' });
  const [isCopyEnabled, setIsCopyEnabled] = useState(field.value.length > 0);

  function changeCopyEnabled(isEnabled: boolean): void {
    setIsCopyEnabled(isEnabled);
    field.onChange([]);
  }

  return (
    <>
      <ListCard>
        <FormSwitchRow
          form={form}
          name="isCritical"
          icon="alert-outline"
          title={t('defects.critical')}
          subtitle={t('defects.form.criticalHint')}
        />
        {otherCraft.length > 0 && (
          <SwitchRow
            icon="content-copy"
            title={t('defects.form.otherCraft')}
            subtitle={t('defects.form.otherCraftHint')}
            value={isCopyEnabled}
            onChange={changeCopyEnabled}
          />
        )}
      </ListCard>
      {isCopyEnabled && (
        <Card>
          <CraftSelector
            title={t('craft.title')}
            craftList={otherCraft}
            selectedIds={field.value}
            onChange={ids => field.onChange(ids)}
          />
        </Card>
      )}
    </>
  );
}
