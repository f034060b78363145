import type { DefectFilter } from '../../domain/defects/defectFilter';
import type { ReportRequest } from '../../domain/reports/reportModel';
import type { Period, WorkList } from '../../domain/reports/reportOptions';

export type ReportRoutes = {
  ReportOptions: {
    vesselKey: string;
    craftId?: string;
    /** Without `craftId` and `craftIds`, every craft of the vessel is selected. */
    craftIds?: string[];
    period?: Period;
    workList?: WorkList;
    defectFilter?: DefectFilter;
    includesCompleted?: boolean;
  };
  ReportPreview: ReportRequest;
};
