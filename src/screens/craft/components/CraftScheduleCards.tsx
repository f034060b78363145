import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SwitchRow } from '../../../components/controls/ToggleRows';
import { FormNumberField, type Form } from '../../../components/forms/FormFields';
import { Card, ListCard } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Layout';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import {
  intervalMonthsSchema,
  type CraftFormOutput,
  type CraftFormValues,
} from '../../../domain/craft/craftForm';
import { DEFAULT_INTERVAL_MONTHS } from '../../../domain/inspections/dueInspections';
import { SPACING } from '../../../theme/tokens';
import { SCHEDULE_KINDS } from '../../../types/entities';

interface CraftScheduleCardsProps {
  form: Form<CraftFormValues, CraftFormOutput>;
}

function ScheduleRow({ form, index }: CraftScheduleCardsProps & { index: number }): ReactNode {
  const { t } = useTranslation();
  const { kind, isEnabled, intervalMonths } = useWatch({
    control: form.control,
    name: `schedules.${index}`,
  });
  const { data: monthCount } = intervalMonthsSchema.safeParse(intervalMonths);

  function setEnabled(value: boolean): void {
    form.setValue(`schedules.${index}.isEnabled`, value, { shouldDirty: true });
    // An invalid interval in a hidden field would block Save without showing an error.
    if (monthCount === undefined) {
      const defaultMonths = DEFAULT_INTERVAL_MONTHS[form.getValues('type')][kind];
      form.setValue(`schedules.${index}.intervalMonths`, String(defaultMonths), {
        shouldValidate: true,
      });
    }
  }

  return (
    <Column style={isEnabled && styles.expandedRow}>
      <SwitchRow
        title={t(`inspections.kinds.${kind}`)}
        subtitle={monthCount ? t('inspections.everyMonths', { count: monthCount }) : undefined}
        value={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && (
        <FormNumberField
          form={form}
          name={`schedules.${index}.intervalMonths`}
          label={t('inspections.intervalMonths', { kind: t(`inspections.shortKinds.${kind}`) })}
        />
      )}
    </Column>
  );
}

export function CraftScheduleCards({ form }: CraftScheduleCardsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('craft.form.inspections')} />
      <Card>
        <FormNumberField
          form={form}
          name="inspectionIntervalDays"
          label={t('craft.form.interval')}
          hint={t('craft.form.intervalHint')}
        />
      </Card>
      <ListCard>
        {SCHEDULE_KINDS.map((kind, index) => (
          <ScheduleRow key={kind} form={form} index={index} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  expandedRow: { paddingBottom: SPACING.lg },
});
