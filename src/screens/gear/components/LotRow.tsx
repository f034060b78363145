import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldFrame } from '../../../components/forms/Field';
import type { Form } from '../../../components/forms/FormFields';
import { Stepper } from '../../../components/forms/Stepper';
import { Row } from '../../../components/layout/Layout';
import type { GearEntryFormValues, GearEntryInput } from '../../../domain/gear/entryForm';
import { SPACING } from '../../../theme/tokens';
import { DateInput } from '../../shared/DateField';

const MIN_DATE_WIDTH = 164;

export type GearEntryForm = Form<GearEntryFormValues, GearEntryInput>;

interface LotRowProps {
  form: GearEntryForm;
  index: number;
  /** Whether the date has a clear button. */
  isClearable: boolean;
}

/** The quantity and the expiry date of the lot at `index`. */
export function LotRow({ form, index, isClearable }: LotRowProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: quantityState,
  } = useController({ control: form.control, name: `lots.${index}.quantity` });
  const { field: dateField, fieldState: dateState } = useController({
    control: form.control,
    name: `lots.${index}.expiresAt`,
  });
  const number = index + 1;

  return (
    <FieldFrame
      isFocused={isFocused || undefined}
      error={quantityState.error?.message ?? dateState.error?.message}
    >
      <Row isWrapping style={styles.row}>
        <Stepper
          inputRef={ref}
          label={index === 0 ? t('gear.quantity') : t('gear.entryForm.lotQuantity', { number })}
          value={value}
          onChange={onChange}
          onFocusChange={setIsFocused}
          hasError={quantityState.invalid}
        />
        <View style={[styles.date, { flexBasis: MIN_DATE_WIDTH * fontScale }]}>
          <DateInput
            label={index === 0 ? t('gear.earliestExpiry') : t('gear.entryForm.lotDate', { number })}
            placeholder={t('gear.entryForm.datePlaceholder')}
            value={dateField.value}
            onChange={dateField.onChange}
            onClear={isClearable ? () => dateField.onChange(null) : undefined}
            hasError={dateState.invalid}
          />
        </View>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Where the date wraps, it stays closer to its quantity than to the next lot.
  row: { rowGap: SPACING.xs },
  date: { flexGrow: 1, flexShrink: 1 },
});
