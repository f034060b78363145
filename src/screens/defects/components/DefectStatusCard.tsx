import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { Field } from '../../../components/forms/Field';
import { Card } from '../../../components/layout/Card';
import { getCompletedDate } from '../../../domain/defects/defectAge';
import { formatDate } from '../../../domain/time/dates';
import type { DefectForm } from '../../../hooks/useDefectDraft';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { describeDefectAge } from '../../../i18n/defectText';
import { joinDetails } from '../../../i18n/format';
import { DEFECT_STATUSES, type Defect } from '../../../types/entities';

function DefectDates({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const localDay = useLocalDay();
  const completedDate = getCompletedDate(defect, localDay.timeZone);
  return (
    <Caption>
      {joinDetails([
        t('defects.reportedOn', { date: formatDate(defect.reportedAt) }),
        completedDate && t('defects.completedOn', { date: formatDate(completedDate) }),
        describeDefectAge(defect, localDay),
      ])}
    </Caption>
  );
}

interface DefectStatusCardProps {
  form: DefectForm;
  defect: Defect | null;
}

export function DefectStatusCard({ form, defect }: DefectStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'status' });
  return (
    <Card>
      <Field label={t('defects.form.status')}>
        <ChoiceChips
          options={DEFECT_STATUSES}
          value={field.value}
          getLabel={status => t(`defects.statuses.${status}`)}
          onChange={status => field.onChange(status)}
        />
      </Field>
      {defect && <DefectDates defect={defect} />}
    </Card>
  );
}
