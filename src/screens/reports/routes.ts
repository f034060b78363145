import type { ReportRequest } from '../../domain/reports/reportModel';
import type { Period, WorkList } from '../../domain/reports/reportOptions';
import type { Signatures, Signer } from '../../domain/reports/signatures';

export interface ReportOptionsParams {
  vesselKey: string;
  craftId?: string;
  /** Without `craftId` and `craftIds`, every craft of the vessel is selected. */
  craftIds?: string[];
  period?: Period;
  workList?: WorkList;
  /** The signature screen returns them here, so they end when the options screen closes. */
  signatures?: Signatures;
}

export type ReportRoutes = {
  ReportOptions: ReportOptionsParams;
  ReportSignature: { signer: Signer; optionsParams: ReportOptionsParams };
  ReportPreview: ReportRequest;
};
