import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Column } from '../../../components/layout/Layout';
import type { ReportForm } from '../useReportRequest';

export function ReportKindControl({ form }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'content.isRecordsOnly' });
  return (
    <Column gap="sm">
      <SegmentedControl
        segments={[
          { value: 'FULL', label: t('reports.fullReport') },
          { value: 'RECORDS_ONLY', label: t('reports.recordsOnly') },
        ]}
        value={field.value ? 'RECORDS_ONLY' : 'FULL'}
        onChange={kind => field.onChange(kind === 'RECORDS_ONLY')}
      />
      {field.value && <Caption align="center">{t('reports.recordsOnlyHint')}</Caption>}
    </Column>
  );
}
