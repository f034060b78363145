import { useWatch } from 'react-hook-form';
import type { Form } from '../../components/FormFields';
import { toReportRequest, type ReportFormValues } from '../../domain/reportForm';
import type { ReportData, ReportRequest } from '../../domain/reportModel';
import { useToday } from '../../hooks/useToday';

export type ReportForm = Form<ReportFormValues, ReportFormValues>;

export interface ReportFormProps {
  form: ReportForm;
  data: ReportData;
}

/** The request that `form` describes now. It omits the inspector, so typing there renders nothing. */
export function useReportRequest(form: ReportForm): ReportRequest {
  const content = useWatch({ control: form.control, name: 'content' });
  return toReportRequest({ content, inspectorName: '' }, useToday().today);
}
