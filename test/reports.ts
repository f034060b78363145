import { EMPTY_DEFECT_FILTER } from '../src/domain/defects/defectFilter';
import { DEFAULT_REPORT_OPTIONS } from '../src/domain/reports/reportOptions';
import { createReport } from '../src/services/reports/createReport';
import { listIds } from '../src/utils/collections';
import { listRows, TODAY } from './testServices';

/** Creates a report of all craft and all dates, unless `requestFields` say otherwise. */
export async function createTestReport(services, requestFields = {}, control = {}) {
  const request = {
    ...DEFAULT_REPORT_OPTIONS,
    craftIds: listIds(await listRows(services, 'craft')),
    inspectorName: '',
    period: { startDate: null, endDate: TODAY },
    defectFilter: EMPTY_DEFECT_FILTER,
    ...requestFields,
  };
  return createReport(services, request, control);
}

/** Returns the HTML that the fake printer received last. */
export function getPrintedHtml(services) {
  return services.pdfPrinter.printedHtml.at(-1);
}

export function getPrintedText(services) {
  return getPrintedHtml(services)
    .replace(/<head>.*<\/head>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');
}

export function countPrintedImages(services) {
  return getPrintedHtml(services).split('<img ').length - 1;
}
