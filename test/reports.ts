import { DEFAULT_REPORT_OPTIONS } from '../src/domain/reports/reportOptions';
import { createReport } from '../src/services/reports/createReport';
import { listIds } from '../src/utils/collections';
import { createTestServices, listRows, TODAY } from './testServices';

/** Creates a report of all craft and all dates, unless `requestFields` say otherwise. */
export async function createTestReport(services, requestFields = {}, control = {}) {
  const request = {
    ...DEFAULT_REPORT_OPTIONS,
    craftIds: listIds(await listRows(services, 'craft')),
    inspectorName: '',
    period: { startDate: null, endDate: TODAY },
    isRecordsOnly: false,
    workList: null,
    signatures: {},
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
    .replace(/<\/?(b|span)\b[^>]*>/g, '')
    .replace(/<head>.*<\/head>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');
}

/** Returns the text of a report of `records`. */
export async function printText(records, requestFields) {
  const services = await createTestServices(records);
  await createTestReport(services, requestFields);
  return getPrintedText(services);
}

export function countImages(html) {
  return html.split('<img ').length - 1;
}

export function countPrintedImages(services) {
  return countImages(getPrintedHtml(services));
}
