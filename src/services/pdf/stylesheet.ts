import { PDF_PAGE } from '../../constants/pdfPage';
import { LIGHT_COLORS } from '../../theme/colors';

const { text, secondaryText, divider, controlBorder, inset, accent, status } = LIGHT_COLORS;

// A table that breaks keeps its first four rows together, and its last three.
// Without the padding of `.unbroken`, its top edge also shows at the bottom of the previous page.
// The signatures are an inline table, which cannot break. After a table of several pages, Chromium
// would otherwise satisfy `page-break-before: avoid` by breaking between a signature and its line.
// Anything wider than the body makes Chromium scale down every page of that part.
// The fixed body width makes WebKit print millimetres at true size. Gradients, shadows, filters and
// `object-fit: cover` are left out, because each makes the printer rasterise and the file grow.
export const STYLESHEET = `
* { box-sizing: border-box; }
body {
  margin: 0; width: ${PDF_PAGE.widthPt - 2 * PDF_PAGE.marginPt}pt; color: ${text};
  font: 8.5pt/1.3 Roboto, 'Helvetica Neue', Arial, sans-serif; overflow-wrap: break-word;
  font-variant-ligatures: none; -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
h1, h2, h3, h4, p { margin: 0; }
h1 { font-size: 16pt; }
h2 { font-size: 11.5pt; }
h3 { font-size: 9.5pt; padding: 9pt 0 3pt; }
h4 { font-size: 9.5pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
td, th { padding: 0; text-align: left; }
.block { position: relative; }
.block > a { position: absolute; top: 0; left: 0; width: 1pt; height: 1pt; }
.unbroken { page-break-inside: avoid; padding-top: 0.75pt; }
.secondary { color: ${secondaryText}; }
.phrase { display: inline-block; max-width: 210pt; vertical-align: top; }
.multiline { white-space: pre-wrap; }
.nowrap { white-space: nowrap; }
.end { text-align: right; }
.danger { color: ${status.danger.text}; }
.warning { color: ${status.warning.text}; }
.neutral { color: ${status.neutral.text}; }
.icon { width: 1em; height: 1em; margin-right: 0.3em; vertical-align: -0.14em; fill: currentColor; fill-rule: evenodd; }
.header { border-bottom: 2.5pt solid ${accent}; }
.header td { padding-bottom: 7pt; }
.subtitle { font-size: 10pt; }
.figures { display: flex; margin-top: 11pt; }
.figures div + div { margin-left: 7pt; }
.figures div { flex: 1; padding: 4pt 8pt 6pt; border: 0.75pt solid ${controlBorder}; border-radius: 4pt; }
.figures b { display: block; font-size: 16pt; }
.band { margin-top: 12pt; padding: 3.5pt 8pt; background: ${inset}; border-left: 3pt solid ${accent}; page-break-inside: avoid; page-break-after: avoid; }
.data { table-layout: auto; font-size: 8pt; }
.data thead { page-break-inside: avoid; page-break-after: avoid; }
.data tr { page-break-inside: avoid; }
.data tbody tr:nth-child(-n + 3) + tr, .data tbody tr:nth-last-child(-n + 2) { page-break-before: avoid; }
.data th { max-width: 110pt; padding: 2pt 5pt; vertical-align: bottom; font-size: 7.5pt; border-bottom: 0.75pt solid ${text}; }
.data td { max-width: 110pt; padding: 2.25pt 5pt; vertical-align: top; border-bottom: 0.5pt solid ${divider}; }
.data .title { padding: 0; border: 0; }
.data .prose { max-width: 240pt; word-break: break-word; }
.data .nowrap { max-width: none; }
.compact, .compact th { font-size: 7.5pt; }
.compact td, .compact th { padding: 1.25pt 3pt; }
.note { padding: 4pt 5pt 0; font-size: 8pt; }
.defect { padding: 4.5pt 0 3.75pt; border-top: 0.5pt solid ${divider}; }
.defect::after { content: ''; display: block; clear: both; }
.defect h4, .defect .secondary { margin-bottom: 1pt; }
.history { padding-bottom: 4.5pt; }
.photos { float: right; margin-left: 4pt; }
.photo { position: relative; float: left; margin-left: 5pt; }
.photo img, .photo svg { display: block; width: 100%; height: 100%; }
.photo svg { position: absolute; top: 0; left: 0; }
.signatures { page-break-before: avoid; }
.signatures table { display: inline-table; vertical-align: top; }
.signatures td { padding-top: 7pt; vertical-align: top; }
.signatures svg { display: block; width: 100pt; height: 50pt; }
.signatures p { padding-top: 3pt; border-top: 0.75pt solid ${text}; }
`;
