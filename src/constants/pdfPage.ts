/** A4, in points. The bottom margin leaves room for the stamped footer. */
export const PDF_PAGE = {
  widthPt: 595,
  heightPt: 842,
  marginPt: 34,
  bottomMarginPt: 48,
} as const;

/**
 * `PDF_PAGE` for Chromium-based printers. On iOS the `@page` rule rescales the page. The second rule
 * skips the screen layout that the web view otherwise computes before the print layout.
 */
export const PDF_PAGE_STYLE = `<style>
@page { size: A4; margin: ${PDF_PAGE.marginPt}pt ${PDF_PAGE.marginPt}pt ${PDF_PAGE.bottomMarginPt}pt; }
@media screen { body { display: none; } }
</style>`;
