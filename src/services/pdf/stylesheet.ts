import { PDF_PAGE } from '../../constants/pdfPage';
import { LIGHT_COLORS } from '../../theme/colors';

const { text, secondaryText, divider, inset, accent, status } = LIGHT_COLORS;

// The fixed body width makes WebKit print millimetres at true size. Gradients, shadows, filters and
// `object-fit: cover` are left out, because each makes the printer rasterise and the file grow.
export const STYLESHEET = `
* { box-sizing: border-box; }
body {
  margin: 0; width: ${PDF_PAGE.widthPt - 2 * PDF_PAGE.marginPt}pt; color: ${text};
  font: 9pt/1.35 Roboto, 'Helvetica Neue', Arial, sans-serif; overflow-wrap: break-word;
  font-variant-ligatures: none; -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
h1, h2, h3, h4, p { margin: 0; }
h1 { font-size: 16pt; }
h2 { font-size: 12pt; }
h3 { font-size: 10pt; padding: 11pt 0 3pt; }
h4 { font-size: 10pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
td, th { padding: 0; text-align: left; }
.unbroken { page-break-inside: avoid; }
.secondary { color: ${secondaryText}; }
.phrase { display: inline-block; max-width: 210pt; vertical-align: top; }
.multiline { white-space: pre-wrap; }
.end { text-align: right; }
.danger { color: ${status.danger.text}; }
.warning { color: ${status.warning.text}; }
.neutral { color: ${status.neutral.text}; }
.icon { width: 8.5pt; height: 8.5pt; margin-right: 3pt; vertical-align: -1pt; }
.header { border-bottom: 2.5pt solid ${accent}; }
.header td { padding-bottom: 7pt; }
.continued { padding-top: 6pt; font-size: 7.5pt; }
.data th { padding: 3pt 5pt; font-size: 7.5pt; border-bottom: 0.75pt solid ${text}; }
.data td { padding: 2.5pt 5pt; vertical-align: top; border-bottom: 0.5pt solid ${divider}; }
.data tr { page-break-inside: avoid; }
.craft { margin-top: 14pt; padding: 4pt 8pt; background: ${inset}; border-left: 3pt solid ${accent}; }
.defect { padding: 5pt 0; border-top: 0.5pt solid ${divider}; }
.defect::after { content: ''; display: block; clear: both; }
.defect p { margin-top: 2pt; }
.photos { float: right; margin-left: 4pt; }
.photo { position: relative; float: left; margin-left: 5pt; }
.photo img, .photo svg { display: block; width: 100%; height: 100%; }
.photo svg { position: absolute; top: 0; left: 0; }
.missing { padding: 12pt; border: 0.5pt dashed ${secondaryText}; }
.signature { margin-top: 44pt; padding-top: 3pt; border-top: 0.75pt solid ${text}; }
`;
