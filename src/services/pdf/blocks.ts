import { CRAFT_MARK_SIZE, CRAFT_MARKS } from '../../assets/craftMarks';
import { LIGHT_COLORS } from '../../theme/colors';
import { safeHtml, type Html, type HtmlContent } from './html';
import { STYLESHEET } from './stylesheet';

/** A longer table may break across pages, because moving it whole would leave a large gap. */
const MAX_UNBROKEN_ROW_COUNT = 14;

/** Each mark has its own shape, so that it reads in black and white. */
const STATUS_MARKS = {
  alert: {
    tone: 'danger',
    pathData: 'M3.5 0h5L12 3.5v5L8.5 12h-5L0 8.5v-5zM5 2.5V7h2V2.5zM5 8v1.8h2V8z',
  },
  clock: {
    tone: 'warning',
    pathData:
      'M6 0a6 6 0 0 0 0 12A6 6 0 0 0 6 0zm0 1.3a4.7 4.7 0 0 1 0 9.4a4.7 4.7 0 0 1 0-9.4zM5.3 3v3.6L8 8.2l.6-1-2.1-1.3V3z',
  },
  arrow: { tone: 'neutral', pathData: 'M4 1h4v5h3l-5 5.5L1 6h3z' },
  check: { tone: 'neutral', pathData: 'M1 6.5l1-1 2.5 2.5L10 2.5l1 1L4.5 10z' },
  square: { tone: 'neutral', pathData: 'M1 1h10v10H1zm1.5 3v5.5h7V4z' },
};

export type StatusMark = keyof typeof STATUS_MARKS;

export interface TableColumn<Row> {
  title: string;
  /** Without it, the column is as wide as its content needs. */
  widthPercent?: number;
  /** By default, a cell wraps between words. `prose` suits a column of long text. */
  layout?: 'prose' | 'nowrap';
  renderCell(row: Row): HtmlContent;
}

/** The content security policy also blocks scripts and network requests. */
export function renderDocument(body: HtmlContent): string {
  return safeHtml`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy"
      content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <style>${{ source: STYLESHEET }}</style></head><body>${body}</body></html>`.source;
}

function renderLogo(): Html {
  const paths = CRAFT_MARKS.LIFEBOAT.map(({ pathData, strokeWidth, isCutout }) => {
    const color = isCutout ? LIGHT_COLORS.card : LIGHT_COLORS.mark;
    return strokeWidth
      ? safeHtml`<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>`
      : safeHtml`<path d="${pathData}" fill="${color}"/>`;
  });
  const { width, height } = CRAFT_MARK_SIZE;
  return safeHtml`<svg width="54pt" height="32pt" viewBox="0 0 ${width} ${height}"
    stroke-linecap="round">${paths}</svg>`;
}

/** `details` are the lines at the right, of which the first is bold. */
export function renderHeader(
  title: string,
  subtitle: HtmlContent,
  [firstDetail, ...otherDetails]: HtmlContent[],
): Html {
  const otherLines = otherDetails.map(detail => safeHtml`<p>${detail}</p>`);
  return safeHtml`<table class="header"><tr>
    <td style="width: 64pt">${renderLogo()}</td>
    <td><h1>${title}</h1><p class="subtitle">${subtitle}</p></td>
    <td class="end" style="width: 175pt"><p><b>${firstDetail}</b></p>${otherLines}</td>
  </tr></table>`;
}

export function renderStatus(mark: StatusMark, label: HtmlContent): Html {
  const { tone, pathData } = STATUS_MARKS[mark];
  const icon = safeHtml`<svg class="icon" viewBox="0 0 12 12"><path d="${pathData}"/></svg>`;
  return safeHtml`<b class="${tone}">${icon}${label}</b>`;
}

export function renderHeading(title: HtmlContent): Html {
  return safeHtml`<h3>${title}</h3>`;
}

/** The grey bar that starts a section. */
export function renderBand(title: HtmlContent, detail: HtmlContent): Html {
  return safeHtml`<div class="band"><table><tr>
    <td><h2>${title}</h2></td><td class="end">${detail}</td>
  </tr></table></div>`;
}

/** Keeps `content` on one page. A heading belongs inside, or WebKit can break the page after it. */
export function renderUnbroken(content: HtmlContent): Html {
  return safeHtml`<div class="unbroken">${content}</div>`;
}

/** A heading with one sentence in place of the rows that a table would have. */
export function renderEmptyTable(title: HtmlContent, sentence: string): Html {
  return renderUnbroken([renderHeading(title), safeHtml`<p>${sentence}</p>`]);
}

interface TableOptions {
  /** Kept on the page of the table's first rows. */
  before?: HtmlContent;
  after?: HtmlContent;
  isCompact?: boolean;
}

/**
 * Chromium repeats `<thead>`, with `title`, on each page and WebKit does not, so a row must read
 * without it. Columns whose titles are all empty get no title row.
 */
export function renderTable<Row>(
  title: HtmlContent,
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
  { before = null, after = null, isCompact = false }: TableOptions = {},
): Html {
  const titleCells = columns.map(column => {
    const width = column.widthPercent ? `${column.widthPercent}%` : 'auto';
    return safeHtml`<th style="width: ${width}">${column.title}</th>`;
  });
  const titleRow = columns.some(column => column.title) && safeHtml`<tr>${titleCells}</tr>`;
  const cellTags = columns.map(({ layout }) =>
    layout ? safeHtml`<td class="${layout}">` : safeHtml`<td>`,
  );
  const renderRow = (row: Row): Html =>
    safeHtml`<tr>${columns.map(
      (column, index) => safeHtml`${cellTags[index]}${column.renderCell(row)}</td>`,
    )}</tr>`;
  const table = safeHtml`${before}<table class="data ${isCompact && 'compact'}"><thead>
    <tr><td class="title" colspan="${columns.length}">${renderHeading(title)}</td></tr>${titleRow}
  </thead>${rows.map(renderRow)}</table>${after}`;
  return rows.length <= MAX_UNBROKEN_ROW_COUNT ? renderUnbroken(table) : table;
}
