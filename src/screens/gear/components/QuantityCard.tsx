import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Field } from '../../../components/forms/Field';
import { FormNumberField, type Form } from '../../../components/forms/FormFields';
import { Stepper } from '../../../components/forms/Stepper';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Layout';
import type { GearEntryFormValues, GearEntryInput } from '../../../domain/gear/gearForms';
import type { GearItem } from '../../../types/entities';

export function QuantityCard({
  form,
  item,
}: {
  form: Form<GearEntryFormValues, GearEntryInput>;
  item: GearItem;
}): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'quantity' });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Card title={item.name}>
      <Field
        label={t('gear.quantity')}
        counter={item.unit}
        isFocused={isFocused}
        error={fieldState.error?.message}
      >
        <Row>
          <Stepper
            inputRef={ref}
            onFocusChange={setIsFocused}
            label={t('gear.quantity')}
            value={value}
            onChange={onChange}
            hasError={fieldState.invalid}
          />
          <Button
            variant="outlined"
            label={t('gear.full')}
            onPress={() => onChange(form.getValues('requiredQty'))}
          />
        </Row>
      </Field>
      <FormNumberField
        form={form}
        name="requiredQty"
        label={t('gear.requiredQty')}
        hint={t('gear.entryForm.requiredHint')}
      />
    </Card>
  );
}
