import { expect, test } from '@playwright/test';
import { mkdir, readFile } from 'node:fs/promises';
import { createChromiumPdfPrinter } from '../../dev/node/pdfPrinter';
import { PDF_PAGE } from '../../src/constants/pdfPage';
import { renderDocument } from '../../src/services/pdf/blocks';
import { safeHtml } from '../../src/services/pdf/html';
import { renderSignatures } from '../../src/services/reports/renderFrame';
import { readLastPageTextOffsetPt } from './pdf';

const CONTENT_HEIGHT_PT = PDF_PAGE.heightPt - PDF_PAGE.marginPt - PDF_PAGE.bottomMarginPt;
const SIGNATURE_HEIGHT_PT = 50;

test('a signature stays on the page of its line', async () => {
  // The second page has room for the signature, but not for the line below it.
  const spacerHeightPt = 2 * CONTENT_HEIGHT_PT - SIGNATURE_HEIGHT_PT - 15;
  const html = renderDocument([
    safeHtml`<div style="height: ${spacerHeightPt}pt"></div>`,
    renderSignatures({ request: { inspectorName: '', signatures: {} } }),
  ]);
  const { outputDir } = test.info();
  await mkdir(outputDir, { recursive: true });
  const printer = createChromiumPdfPrinter(outputDir);

  const path = await printer.printHtml(html).finally(() => printer.close());

  expect(await readLastPageTextOffsetPt(await readFile(path))).toBeGreaterThan(
    PDF_PAGE.marginPt + SIGNATURE_HEIGHT_PT,
  );
});
