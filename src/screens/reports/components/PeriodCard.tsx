import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { Card } from '../../../components/layout/Card';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import {
  PERIOD_PRESETS,
  type Period,
  type PeriodPreset,
} from '../../../domain/reports/reportOptions';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { DateField } from '../../shared/DateField';
import { useReportRequest, type ReportForm } from '../useReportRequest';

export function PeriodCard({ form }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const { period } = useReportRequest(form);
  const { field: presetField } = useController({
    control: form.control,
    name: 'content.options.periodPreset',
  });
  const {
    field: customField,
    fieldState,
    formState,
  } = useController({
    control: form.control,
    name: 'content.customPeriod',
  });

  function setCustomPeriod(customPeriod: Period | null): void {
    customField.onChange(customPeriod);
    void form.trigger(customField.name);
  }

  function selectPreset(preset: PeriodPreset): void {
    presetField.onChange(preset);
    setCustomPeriod(null);
  }

  return (
    <Card title={t('reports.period')}>
      <ChoiceChips
        options={PERIOD_PRESETS}
        value={customField.value ? null : presetField.value}
        getLabel={preset => t(`reports.presets.${preset}`)}
        onChange={selectPreset}
      />
      <EqualColumns minColumnWidth={150}>
        <DateField
          // A field scrolls to its error when it mounts, so each submit shows the error again.
          key={formState.submitCount}
          label={t('reports.from')}
          value={period.startDate}
          placeholder={t('reports.noStartDate')}
          maximumDate={today}
          error={fieldState.error?.message}
          onChange={startDate => setCustomPeriod({ ...period, startDate })}
        />
        <DateField
          label={t('reports.to')}
          value={period.endDate}
          maximumDate={today}
          onChange={endDate => setCustomPeriod({ ...period, endDate })}
        />
      </EqualColumns>
      <Caption>{t('reports.periodHint')}</Caption>
    </Card>
  );
}
