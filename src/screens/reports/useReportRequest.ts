import { useWatch } from 'react-hook-form';
import type { Form } from '../../components/forms/FormFields';
import { toReportRequest, type ReportFormValues } from '../../domain/reports/reportForm';
import type { ReportData, ReportRequest } from '../../domain/reports/reportModel';
import { useLocalDay } from '../../hooks/useLocalDay';

export type ReportForm = Form<ReportFormValues, ReportFormValues>;

export interface ReportFormProps {
  form: ReportForm;
  /** Undefined while it loads. The form works without it. */
  data: ReportData | undefined;
}

/** The request that `form` describes now. It omits the inspector, so typing there renders nothing. */
export function useReportRequest(form: ReportForm): ReportRequest {
  const content = useWatch({ control: form.control, name: 'content' });
  return toReportRequest({ content, inspectorName: '' }, useLocalDay().today);
}
