import type { DefectFilter } from '../../domain/defects/defectFilter';
import type { ReportRequest } from '../../domain/reports/reportModel';

export type ReportRoutes = {
  ReportOptions: {
    vesselKey: string;
    craftId?: string;
    defectFilter?: DefectFilter;
    includesCompleted?: boolean;
  };
  ReportPreview: ReportRequest;
};
